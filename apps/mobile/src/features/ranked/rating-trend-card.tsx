import type { RatingOverview } from '@streetball/core/contract/ratings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RatingChart } from '../ratings/rating-chart';
import { formatRecord } from '../ratings/rating-texts';

function TrendText({ overview }: { overview: RatingOverview }): ReactNode {
  const { trend, winCount, lossCount } = overview;
  if (winCount + lossCount === 0) return <Text variant="caption">No ranked games yet</Text>;
  if (trend === 0) return <Text variant="caption">Level this month · {formatRecord(overview)}</Text>;
  return (
    <Text variant="caption">
      <Text variant="captionStrong" color={trend > 0 ? 'success' : 'danger'}>
        {trend > 0 ? '▲' : '▼'} {Math.abs(trend)}
      </Text>{' '}
      this month · {formatRecord(overview)}
    </Text>
  );
}

export function RatingTrendCard({ overview }: { overview: RatingOverview }): ReactNode {
  return (
    <Card onPress={() => router.navigate('/profile')}>
      <Row gap={16} align="flex-end">
        <Column style={{ flexShrink: 1 }}>
          <Text variant="label">Your 1v1 rating</Text>
          <Text variant="number" size={54}>
            {overview.rating}
          </Text>
          <TrendText overview={overview} />
        </Column>
        {overview.ratingHistory.length > 0 && (
          <Column flex={1} style={{ minWidth: 72 }}>
            <RatingChart ratings={overview.ratingHistory} height={76} />
          </Column>
        )}
      </Row>
    </Card>
  );
}
