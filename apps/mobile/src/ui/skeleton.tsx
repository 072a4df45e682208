import type { PropsWithChildren, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Column, Row } from './layout';
import { RADII, useTheme } from './theme';

export function SkeletonBlock({
  width,
  height,
  radius = RADII.tag,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactNode {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.surfaceRaised }} />;
}

/** Announces its placeholder children as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={16}>
      {children}
    </Column>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap={12}>
      <SkeletonBlock width={48} height={48} radius={RADII.control} />
      <Column flex={1} gap={8}>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="70%" height={12} />
      </Column>
    </Row>
  ));
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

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
