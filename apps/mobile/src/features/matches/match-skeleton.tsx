import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';

function SideSkeleton(): ReactNode {
  return (
    <Column gap={10} align="center">
      <SkeletonBlock width={64} height={64} radius={RADII.pill} />
      <SkeletonBlock width={80} height={14} />
    </Column>
  );
}

export function MatchSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={10} align="center">
        <SkeletonBlock width="30%" height={26} />
        <SkeletonBlock width="55%" height={36} />
        <SkeletonBlock width="35%" height={12} />
      </Column>
      <Row justify="space-around">
        <SideSkeleton />
        <SideSkeleton />
      </Row>
      <SkeletonBlock height={150} radius={RADII.card} />
      <SkeletonBlock height={118} radius={RADII.card} />
    </Skeleton>
  );
}
