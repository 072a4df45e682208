import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DELAY_MS = 350;
const DURATION_MS = 900;

/** Steps through the integers from `from` to `to`. It is `to` at once under reduced motion or when not enabled. */
export function useCountUp(from: number, to: number, isEnabled: boolean): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [count, setCount] = useState(from);
  const animatedCount = useSharedValue(from);

  useEffect(() => {
    if (!isAnimated) return;
    animatedCount.set(withDelay(DELAY_MS, withTiming(to, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })));
  }, [animatedCount, isAnimated, to]);
  useAnimatedReaction(
    () => Math.round(animatedCount.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setCount, current);
    },
  );
  return isAnimated ? count : to;
}
