import type { RatingOverview } from '@streetball/core/contract/ratings';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatRecord } from './rating-texts';

interface Statistic {
  value: string | number;
  label: string;
}

/** "W4", "L2", or a dash before the first match. */
function formatStreak({ streak }: RatingOverview): string {
  return streak ? `${streak.outcome === 'win' ? 'W' : 'L'}${streak.matchCount}` : '–';
}

/** The record and streak of a player or team, followed by `statistics`. */
export function StatisticsCard({
  overview,
  statistics,
}: {
  overview: RatingOverview;
  statistics: Statistic[];
}): ReactNode {
  const columns = [
    { value: formatRecord(overview), label: 'record' },
    { value: formatStreak(overview), label: 'streak' },
    ...statistics,
  ];
  return (
    <Card>
      <Row gap={4} justify="space-around" wrap>
        {columns.map(({ value, label }) => (
          <Column key={label} accessible aria-label={`${label}: ${value}`} align="center" style={{ flexGrow: 1 }}>
            <Text variant="number" size={28}>
              {value}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
