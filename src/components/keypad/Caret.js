import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

const CARET_WIDTH = 2;

const BLINK_ANIMATION = {
  animationName: { '0%': { opacity: 1 }, '50%': { opacity: 1 }, '60%': { opacity: 0 }, '90%': { opacity: 0 } },
  animationDuration: 1100,
  animationIterationCount: 'infinite',
};

/** A blinking bar centered on x. Remount it to restart the blink from its visible phase. */
export default function Caret({ x, top, height }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const style = {
    position: 'absolute',
    left: x - CARET_WIDTH / 2,
    top,
    width: CARET_WIDTH,
    height,
    borderRadius: CARET_WIDTH / 2,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  };
  return <Animated.View testID="caret" style={[style, !isMotionReduced && BLINK_ANIMATION]} />;
}
