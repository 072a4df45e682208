import type { PropsWithChildren, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Column, Row } from './layout';
import { RADII, useTheme } from './theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = RADII.tag }: SkeletonBlockProps): ReactNode {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.surfaceRaised }} />;
}

/** Announces its placeholder children as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: 16 }, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

const LEADING_SHAPES = {
  avatar: { width: 44, height: 44, radius: RADII.pill },
  tile: { width: 56, height: 56, radius: RADII.control },
};

interface SkeletonRowsProps {
  rowCount?: number;
  /** The shape at the start of each row. */
  leading?: keyof typeof LEADING_SHAPES;
}

/** Placeholders of ListRows, for use inside a Skeleton. */
export function SkeletonRows({ rowCount = 6, leading = 'avatar' }: SkeletonRowsProps): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap={12}>
      <SkeletonBlock {...LEADING_SHAPES[leading]} />
      <Column flex={1} gap={8}>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="70%" height={12} />
      </Column>
    </Row>
  ));
}

export function ListSkeleton(props: SkeletonRowsProps): ReactNode {
  return (
    <Skeleton>
      <SkeletonRows {...props} />
    </Skeleton>
  );
}

/** A tag, a title, a card and a list. */
export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="30%" height={26} />
      <SkeletonBlock width="70%" height={38} />
      <SkeletonBlock height={118} radius={RADII.card} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const FIELD_LABEL_WIDTHS = [72, 48, 88, 64, 104];

/** Labelled fields. */
export function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {FIELD_LABEL_WIDTHS.map((labelWidth) => (
        <Column key={labelWidth} gap={10}>
          <SkeletonBlock width={labelWidth} height={12} />
          <SkeletonBlock height={54} radius={RADII.control} />
        </Column>
      ))}
    </Skeleton>
  );
}
