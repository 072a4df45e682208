import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';

function PlayerRowSkeleton(): ReactNode {
  return (
    <Row justify="space-around" gap={0} style={{ paddingBottom: 20 }}>
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonBlock key={index} width={52} height={52} radius={RADII.pill} />
      ))}
    </Row>
  );
}

export function RunSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="30%" height={26} />
      <SkeletonBlock width="65%" height={38} />
      <SkeletonBlock height={118} radius={RADII.card} />
      <SkeletonBlock width="25%" height={24} />
      <PlayerRowSkeleton />
      <PlayerRowSkeleton />
    </Skeleton>
  );
}
