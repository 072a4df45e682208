import type { LineupState } from '@streetball/core/contract/offer-schemas';
import type { ReactNode } from 'react';
import { AvatarStack } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function joinNames(players: LineupState['players']): string {
  return players.map((player) => player.displayName).join(', ');
}

/** The named players, and the rest of the roster beneath them. */
export function LineupRow({ lineup: { players, roster } }: { lineup: LineupState }): ReactNode {
  const benchPlayers = roster.filter((member) => !players.some((player) => player.id === member.id));
  return (
    <Row gap={10}>
      <AvatarStack players={players} />
      <Column flex={1}>
        <Text variant="caption" color="text" numberOfLines={3}>
          {joinNames(players) || 'No one named'}
        </Text>
        {benchPlayers.length > 0 && <Text variant="caption">Bench: {joinNames(benchPlayers)}</Text>}
      </Column>
    </Row>
  );
}
