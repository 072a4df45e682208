import type { Competitor } from '@streetball/core/contract/ratings';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { getNameLineLimit } from '../../ui/line-limit';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { RecentForm } from './recent-form';

function RatingValue({ competitor: { rating, isProvisional } }: { competitor: Competitor }): ReactNode {
  return (
    <Row gap={6} align="baseline">
      {isProvisional && (
        <Text variant="label" size={10} aria-label="Provisional rating">
          New
        </Text>
      )}
      <Text variant="number">{rating}</Text>
    </Row>
  );
}

/** With large text or in a narrow window, the rating and the recent form move below the name. */
export function CompetitorRow({ competitor, subtitle }: { competitor: Competitor; subtitle: string }): ReactNode {
  const { id, kind, name, recentForm } = competitor;
  const isNarrow = useIsNarrowWindow();
  const isStacked = useIsLargeText() || isNarrow;
  const rating = (
    <>
      <RatingValue competitor={competitor} />
      <RecentForm outcomes={recentForm} />
    </>
  );
  return (
    <Row gap={12} align={isStacked ? 'flex-start' : 'center'}>
      <Avatar id={id} name={name} kind={kind} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={getNameLineLimit(name, 2)}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
        {isStacked && <Row justify="space-between">{rating}</Row>}
      </Column>
      {!isStacked && (
        <Column align="flex-end" gap={2}>
          {rating}
        </Column>
      )}
    </Row>
  );
}
