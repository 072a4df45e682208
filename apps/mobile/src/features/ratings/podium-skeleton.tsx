import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';

const STEP_HEIGHTS = [80, 104, 64];

export function PodiumSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row align="flex-end" style={{ paddingTop: 24 }}>
        {STEP_HEIGHTS.map((height) => (
          <Column key={height} flex={1} gap={24} align="center">
            <SkeletonBlock width={56} height={56} radius={RADII.pill} />
            <SkeletonBlock width="100%" height={height} radius={RADII.control} />
          </Column>
        ))}
      </Row>
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}
