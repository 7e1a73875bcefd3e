import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import getColor from '../../styles/getColor';

const HEIGHT = 8;

const Track = styled.View`
  height: ${HEIGHT}px;
  border-radius: ${HEIGHT / 2}px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.track};
`;

/** fraction is in [0, 1]. The bar is decorative: the text beside it states the value. */
export default function ProgressBar({ fraction, tone = 'primary', style }) {
  const theme = useTheme();
  const duration = theme.durations.medium;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${fraction * 100}%`, { duration }) }));
  const fillStyle = { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: getColor(theme, tone) };

  return (
    <Track aria-hidden style={style}>
      <Animated.View style={[fillStyle, widthStyle]} />
    </Track>
  );
}
