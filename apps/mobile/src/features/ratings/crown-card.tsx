import type { CourtStanding } from '@streetball/core/contract/ratings';
import { router } from 'expo-router';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { HonoredAvatar } from './honored-avatar';

export function CrownCard({ crownHolder }: { crownHolder: CourtStanding | null }): ReactNode {
  const profile = useProfile();
  if (!crownHolder) {
    return (
      <Notice
        tone="gold"
        icon={CrownIcon}
        title="The crown is up for grabs"
        message="The first ranked win here takes it."
      />
    );
  }

  const { player, points } = crownHolder;
  return (
    <Card tone="gold" style={{ paddingTop: 4, paddingBottom: 10 }} onPress={() => router.push(`/players/${player.id}`)}>
      <Row gap={12}>
        <HonoredAvatar icon={CrownIcon} id={player.id} name={player.displayName} size={48} />
        <Column flex={1} style={{ paddingTop: 10 }}>
          <Text variant="label" color="gold">
            {player.id === profile.id ? 'You hold the crown' : 'Holds the crown'}
          </Text>
          <Text variant="heading" role="none" numberOfLines={1}>
            {player.displayName}
          </Text>
        </Column>
        <Column align="flex-end" style={{ paddingTop: 8 }}>
          <Text variant="number" size={34} color="gold">
            {points}
          </Text>
          <Text variant="caption">points</Text>
        </Column>
      </Row>
    </Card>
  );
}
