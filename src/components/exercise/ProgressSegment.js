import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

/** One item's segment of a session's progress. It fills with tone's color once it has a tone. */
export default function ProgressSegment({ tone }) {
  const theme = useTheme();
  const duration = theme.durations.medium;
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(tone ? 1 : 0, { duration }) }] }));

  return (
    <Track>
      <Animated.View
        style={[{ flex: 1, transformOrigin: 'left', backgroundColor: theme.tones[tone]?.color }, fillStyle]}
      />
    </Track>
  );
}

const Track = styled.View(({ theme }) => ({
  flex: 1,
  height: 8,
  borderRadius: theme.radii.pill,
  overflow: 'hidden',
  backgroundColor: theme.colors.border,
}));
