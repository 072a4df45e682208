import type { RatingOverview } from '@streetball/core/contract/ratings';
import { ESTABLISHED_MATCH_COUNT } from '@streetball/core/rules/rating';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { RatingChart } from './rating-chart';

/** The rating, rank and chart of a profile or a team page. */
export function RatingCard({ overview }: { overview: RatingOverview }): ReactNode {
  const { kind, rating, rank, ratingHistory, isProvisional, winCount, lossCount } = overview;
  const remainingMatchCount = ESTABLISHED_MATCH_COUNT - winCount - lossCount;
  return (
    <Card gap={4}>
      <Row wrap justify="space-between">
        <Column>
          <Text variant="label">{kind === 'team' ? '3v3 rating' : '1v1 rating'}</Text>
          <Text variant="number" size={40}>
            {rating}
          </Text>
        </Column>
        <Tag label={rank === null ? 'Unranked' : `#${rank} overall`} />
      </Row>
      <RatingChart ratings={ratingHistory} height={ratingHistory.length > 0 ? 88 : 32} />
      {isProvisional && (
        <Text variant="caption">Provisional for {formatCount(remainingMatchCount, 'more match', 'more matches')}</Text>
      )}
    </Card>
  );
}
