import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';

const CARD_COUNT = 3;

type CompetitorCardsSkeletonProps = PropsWithChildren<{ kind?: 'player' | 'team' }>;

/** The shape of a list of team or offer cards. Children are placeholders above the list. */
export function CompetitorCardsSkeleton({ kind = 'player', children }: CompetitorCardsSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} gap={12}>
          <Row gap={12}>
            <SkeletonBlock width={44} height={44} radius={kind === 'team' ? RADII.control : RADII.pill} />
            <Column flex={1} gap={6}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="70%" height={12} />
            </Column>
            <SkeletonBlock width={44} height={20} />
          </Row>
          <SkeletonBlock width="60%" height={24} />
        </Card>
      ))}
    </Skeleton>
  );
}
