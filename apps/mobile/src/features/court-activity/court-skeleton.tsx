import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { RADII, TOUCH_TARGET_SIZE } from '../../ui/theme';

export function CourtSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={10} style={{ paddingTop: 28, paddingBottom: 16 }}>
        <SkeletonBlock width="60%" height={34} />
        <SkeletonBlock width="75%" height={12} />
      </Column>
      <Row>
        <SkeletonBlock width="42%" height={52} radius={RADII.control} />
        <SkeletonBlock width="36%" height={52} radius={RADII.control} />
        <SkeletonBlock width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE} radius={RADII.pill} />
      </Row>
      <SkeletonBlock height={96} radius={RADII.card} />
      <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={RADII.control} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
