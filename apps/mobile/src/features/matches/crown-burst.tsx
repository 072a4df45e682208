import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const RAY_COUNT = 14;
const RAY_LENGTH = 300;
const PARTICLE_COUNT = 28;

function getRayPoint(turnFraction: number): string {
  const angle = 2 * Math.PI * turnFraction;
  return `${RAY_LENGTH * (1 + Math.cos(angle))} ${RAY_LENGTH * (1 + Math.sin(angle))}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M${RAY_LENGTH} ${RAY_LENGTH}L${getRayPoint(index / RAY_COUNT)}L${getRayPoint((index + 0.5) / RAY_COUNT)}Z`,
).join('');

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  // The remainders spread the distances and spins without randomness, so that a re-render moves nothing.
  const distance = 110 + ((index * 37) % 80);
  const spinDegrees = 120 + ((index * 53) % 360);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${spinDegrees * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, { backgroundColor: index % 3 ? colors.gold : colors.accent }, style]} />
  );
}

/** Rays and confetti around the centre of the parent. At `progress` 1 only the rays remain. */
export function CrownBurst({ progress }: { progress: SharedValue<number> }): ReactNode {
  const { scheme, colors } = useTheme();
  // The light theme's gold is a text colour, which turns grey when it is translucent.
  const rayColor = scheme === 'dark' ? colors.gold : colors.accent;
  const raysStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }, { rotate: `${40 * progress.get()}deg` }],
  }));
  return (
    <>
      <Animated.View style={[styles.rays, raysStyle]}>
        <Svg width={2 * RAY_LENGTH} height={2 * RAY_LENGTH}>
          <Defs>
            <RadialGradient id="rayFade" gradientUnits="userSpaceOnUse" cx={RAY_LENGTH} cy={RAY_LENGTH} r={RAY_LENGTH}>
              <Stop offset={0} stopColor={rayColor} stopOpacity={0.4} />
              <Stop offset={1} stopColor={rayColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS_PATH} fill="url(#rayFade)" />
        </Svg>
      </Animated.View>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', width: 2 * RAY_LENGTH, height: 2 * RAY_LENGTH },
  particle: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
