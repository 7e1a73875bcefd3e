import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

const Track = styled.View`
  flex: 1;
  height: 8px;
  border-radius: 4px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** One item's segment of a session's progress. It fills with tone's color once it has a tone. */
export default function ProgressSegment({ tone }) {
  const { durations, tones } = useTheme();
  const duration = durations.medium;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(tone ? 1 : 0, { duration }) }] }));
  const fillStyle = { flex: 1, transformOrigin: 'left', backgroundColor: tones[tone]?.color };

  return (
    <Track>
      <Animated.View style={[fillStyle, scaleStyle]} />
    </Track>
  );
}
