import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';

export function OfferSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={34} />
      <Row>
        <SkeletonBlock width={88} height={26} />
        <SkeletonBlock width={88} height={26} />
      </Row>
      <SkeletonBlock height={118} radius={RADII.card} />
      <SkeletonBlock width="35%" height={14} />
      <SkeletonBlock height={118} radius={RADII.card} />
    </Skeleton>
  );
}
