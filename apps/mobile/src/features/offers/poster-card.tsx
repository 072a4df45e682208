import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { Competitor, HeadToHead } from '@streetball/core/contract/ratings';
import { getMatchupOutlook } from '@streetball/core/rules/offers';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CompetitorLink } from './competitor-link';
import { LineupRow } from './lineup-row';
import { OUTLOOK_TEXTS } from './offer-texts';
import { RatingStakes } from './rating-stakes';

interface PosterCardProps {
  offer: Offer;
  /** The side with which the viewer would meet the poster. */
  viewerSide?: { competitor: Competitor; headToHead: HeadToHead };
}

export function PosterCard({ offer: { poster, format, lineup }, viewerSide }: PosterCardProps): ReactNode {
  return (
    <Card gap={12}>
      <CompetitorLink competitor={poster} headToHead={viewerSide?.headToHead} />
      {format === '3v3' && <LineupRow lineup={lineup} />}
      {viewerSide && (
        <>
          <Divider />
          <Row justify="space-between" wrap>
            <Text variant="captionStrong">
              {OUTLOOK_TEXTS[getMatchupOutlook(viewerSide.competitor.rating, poster.rating)]}
            </Text>
            <RatingStakes rating={viewerSide.competitor.rating} opponentRating={poster.rating} />
          </Row>
        </>
      )}
    </Card>
  );
}
