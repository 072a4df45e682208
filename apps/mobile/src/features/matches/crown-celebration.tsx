import type { CourtSummary } from '@streetball/core/contract/courts';
import type { CourtStanding } from '@streetball/core/contract/ratings';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/platform';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { CrownBurst } from './crown-burst';

const HEADLINE = 'You took the crown';
const DROP_DISTANCE = 160;
/** The time at which the falling crown first reaches the avatar. */
const BURST_DELAY_MS = 220;
const BURST_DURATION_MS = 1400;

interface CrownCelebrationProps {
  court: CourtSummary;
  standing: CourtStanding;
  onClose: () => void;
}

/** Fills the screen. Under reduced motion it shows the last frame at once; the haptic still plays. */
export function CrownCelebration({ court, standing: { player, points }, onClose }: CrownCelebrationProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const insets = useSafeAreaInsets();
  const initialProgress = useReducedMotion() ? 1 : 0;
  const dropProgress = useSharedValue(initialProgress);
  const burstProgress = useSharedValue(initialProgress);

  // Once, with the first frame, whatever restarts the animation.
  useLayoutEffect(() => {
    haptics.playFeedback('celebration');
    AccessibilityInfo.announceForAccessibility(HEADLINE);
  }, [haptics]);

  useEffect(() => {
    dropProgress.set(withSpring(1, { mass: 1, stiffness: 140, damping: 13 }));
    burstProgress.set(
      withDelay(BURST_DELAY_MS, withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) })),
    );
  }, [burstProgress, dropProgress]);

  const crownStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * dropProgress.get()),
    transform: [
      { translateY: (dropProgress.get() - 1) * DROP_DISTANCE },
      { rotate: `${(dropProgress.get() - 1) * 40}deg` },
    ],
  }));

  return (
    <Column
      flex={1}
      style={{
        overflow: 'hidden',
        padding: SCREEN_MARGIN,
        paddingTop: insets.top,
        paddingBottom: insets.bottom + 12,
        backgroundColor: colors.goldSurface,
      }}
    >
      <Column flex={1} justify="center" gap={28}>
        <Column aria-hidden align="center" justify="center" style={{ pointerEvents: 'none' }}>
          <CrownBurst progress={burstProgress} />
          <Animated.View style={[{ marginBottom: -16, zIndex: 1 }, crownStyle]}>
            <Icon icon={CrownIcon} color="gold" size={84} weight="fill" />
          </Animated.View>
          <View style={{ padding: 5, borderWidth: 4, borderRadius: RADII.pill, borderColor: colors.gold }}>
            <Avatar id={player.id} name={player.displayName} size={116} />
          </View>
        </Column>
        <Column gap={8}>
          <Text variant="title" size={56} color="gold" align="center">
            {HEADLINE}
          </Text>
          <Text variant="bodyStrong" size={17} align="center">
            #1 at {court.name} with {points} points
          </Text>
        </Column>
      </Column>
      <Button label="See the result" onPress={onClose} />
    </Column>
  );
}
