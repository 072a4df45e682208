import type { Match } from '@streetball/core/contract/matches';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LineupPicker } from '../teams/lineup-picker';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

export function LineupSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const [playerIds, setPlayerIds] = useState(getPerspective(match).own.players.map((player) => player.id));
  const cacheMatch = useCacheMatch();
  const setLineup = useApiMutation('setMatchLineup', {
    onSuccess(changedMatch) {
      cacheMatch(changedMatch);
      onClose();
    },
  });

  return (
    <Sheet title="Your lineup" onClose={onClose}>
      <LineupPicker roster={match.lineupCandidates} playerIds={playerIds} onChange={setPlayerIds} />
      <Text variant="caption" align="center">
        Pick {LINEUP_SIZE}. Only they earn court points.
      </Text>
      <Button
        label="Save lineup"
        isDisabled={playerIds.length !== LINEUP_SIZE}
        isLoading={setLineup.isPending}
        onPress={() => setLineup.mutate({ matchId: match.id, playerIds })}
      />
    </Sheet>
  );
}
