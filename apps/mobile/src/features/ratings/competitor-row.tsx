import type { Competitor } from '@streetball/core/contract/ratings';
import type { ReactNode } from 'react';
import { Avatar, AvatarLink } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RecentForm } from './recent-form';

interface CompetitorRowProps {
  competitor: Competitor;
  subtitle: string;
  /** Turn it off inside a pressable card. */
  isLinked?: boolean;
}

export function CompetitorRow({ competitor, subtitle, isLinked = true }: CompetitorRowProps): ReactNode {
  const { id, kind, name, rating, isProvisional, recentForm } = competitor;
  const CompetitorAvatar = isLinked ? AvatarLink : Avatar;
  return (
    <Row gap={12}>
      <CompetitorAvatar id={id} name={name} kind={kind} />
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
