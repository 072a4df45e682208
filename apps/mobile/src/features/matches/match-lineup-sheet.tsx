import type { Match } from '@streetball/core/contract/matches';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { LineupSheet } from './lineup-sheet';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

export function MatchLineupSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const cacheMatch = useCacheMatch();
  const setLineup = useApiMutation('setMatchLineup', {
    onSuccess(changedMatch) {
      cacheMatch(changedMatch);
      onClose();
    },
  });
  return (
    <LineupSheet
      roster={match.lineupCandidates}
      initialPlayers={getPerspective(match).own.players}
      isSaving={setLineup.isPending}
      onSave={(playerIds) => setLineup.mutate({ matchId: match.id, playerIds })}
      onClose={onClose}
    />
  );
}
