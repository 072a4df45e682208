import type { Match } from '@streetball/core/contract/matches';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import type { ReactNode } from 'react';
import { AvatarLink } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { getPerspective, type MatchSide } from './match-perspective';

function Lineup({ side: { competitor, players } }: { side: MatchSide }): ReactNode {
  return (
    <Column gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: useIsLargeText() ? '100%' : 0 }}>
      <Text variant="label" numberOfLines={1}>
        {competitor.name}
      </Text>
      {players.map(({ id, displayName }) => (
        <Row key={id}>
          <AvatarLink id={id} name={displayName} size={32} />
          <Text numberOfLines={2}>{displayName}</Text>
        </Row>
      ))}
      {players.length < LINEUP_SIZE && (
        <Text variant="captionStrong" color="accentText">
          {formatCount(LINEUP_SIZE - players.length, 'player')} short
        </Text>
      )}
    </Column>
  );
}

export function MatchLineups({ match }: { match: Match }): ReactNode {
  const { own, opponent } = getPerspective(match);
  return (
    <Card>
      <Row wrap align="flex-start" gap={12}>
        <Lineup side={own} />
        <Lineup side={opponent} />
      </Row>
    </Card>
  );
}
