import type { Competitor } from '@streetball/core/contract/ratings';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RecentForm } from './recent-form';

export function CompetitorRow({ competitor, subtitle }: { competitor: Competitor; subtitle: string }): ReactNode {
  const { id, kind, name, rating, isProvisional, recentForm } = competitor;
  return (
    <Row gap={12}>
      <Avatar id={id} name={name} kind={kind} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </Column>
      <Column align="flex-end" gap={2}>
        <Row gap={6} align="baseline">
          {isProvisional && (
            <Text variant="label" size={10} aria-label="Provisional rating">
              New
            </Text>
          )}
          <Text variant="number">{rating}</Text>
        </Row>
        <RecentForm outcomes={recentForm} />
      </Column>
    </Row>
  );
}
