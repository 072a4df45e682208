import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Its accessible name is `aria-label`, or else its text. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 60 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 140 }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
