import type { Tournament } from '@streetball/core/contract/tournaments';
import type { BracketGame, GameResult } from '@streetball/core/rules/bracket';
import { getGameName } from '@streetball/core/rules/bracket-labels';
import { mapSides } from '@streetball/core/rules/score';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { ScoreEntry } from '../matches/score-entry';
import { getSlotName } from './bracket-text';
import { ForfeitEntry } from './forfeit-entry';
import { useCacheTournament } from './tournament-queries';

const KIND_OPTIONS: { value: GameResult['kind']; label: string }[] = [
  { value: 'score', label: 'Score' },
  { value: 'forfeit', label: 'No-show' },
];

interface GameResultSheetProps {
  tournament: Tournament;
  game: BracketGame;
  onClose: () => void;
}

/** Records, corrects or clears one result. It stays open, with its input, when the request fails. */
export function GameResultSheet({ tournament, game, onClose }: GameResultSheetProps): ReactNode {
  const { haptics } = usePlatform();
  const cacheTournament = useCacheTournament();
  // The realtime event of a save can arrive before its response, and must not change the open sheet.
  const [initialResult] = useState(game.result);
  const [kind, setKind] = useState(initialResult?.kind ?? 'score');

  function finishEditing(updatedTournament: Tournament): void {
    cacheTournament(updatedTournament);
    haptics.playFeedback(updatedTournament.championId ? 'celebration' : 'success');
    onClose();
  }
  const recordResult = useApiMutation('recordGameResult', { onSuccess: finishEditing });
  const clearResult = useApiMutation('clearGameResult', { onSuccess: finishEditing });

  const { roundIndex, gameIndex } = game;
  const gameInput = { tournamentId: tournament.id, roundIndex, gameIndex };
  const roundCount = tournament.bracket.length;
  const names = mapSides((side) => getSlotName(tournament, game, side));
  return (
    <Sheet title={getGameName(roundIndex, roundCount)} onClose={onClose}>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {kind === 'score' ? (
        <ScoreEntry
          names={names}
          initialScore={initialResult?.kind === 'score' ? initialResult.score : null}
          submitLabel={initialResult ? 'Correct score' : 'Save score'}
          isSubmitting={recordResult.isPending}
          onSubmit={(score) => recordResult.mutate({ ...gameInput, result: { kind: 'score', score } })}
        />
      ) : (
        <ForfeitEntry
          names={names}
          isFinal={roundIndex === roundCount - 1}
          initialAbsentSide={initialResult?.kind === 'forfeit' ? initialResult.absentSide : null}
          isSubmitting={recordResult.isPending}
          onSubmit={(absentSide) => recordResult.mutate({ ...gameInput, result: { kind: 'forfeit', absentSide } })}
        />
      )}
      {initialResult && (
        <Button
          label="Not played yet? Clear the result"
          variant="link"
          size="small"
          isLoading={clearResult.isPending}
          onPress={() => clearResult.mutate(gameInput)}
        />
      )}
    </Sheet>
  );
}
