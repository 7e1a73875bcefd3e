import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.45;

/** A Pressable that dims and shrinks while pressed. label is required: it is the accessible name. */
export default function Touchable({ label, role = 'button', isDimmed = false, style, ...pressableProps }) {
  const { durations } = useTheme();
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.25 * pressProgress.get()),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.short }))}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
