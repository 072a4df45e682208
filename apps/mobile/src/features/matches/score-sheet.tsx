import type { Match } from '@streetball/core/contract/matches';
import { mapSides } from '@streetball/core/rules/score';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { getClaimedScore, getPerspective } from './match-perspective';
import { useSubmitClaim } from './match-queries';
import { ScoreEntry } from './score-entry';

export function ScoreSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const { submitClaim, isPending } = useSubmitClaim(match.id, onClose);
  const [isConfirmingNotPlayed, setIsConfirmingNotPlayed] = useState(false);
  const { side, own, opponent } = getPerspective(match);
  const { name } = opponent.competitor;

  // The confirmation is a step of this sheet, because iOS presents one modal at a time.
  if (isConfirmingNotPlayed) {
    return (
      <Sheet title="You didn’t play?" onClose={onClose}>
        <Text color="textMuted">
          {getClaimedScore(opponent.claim)
            ? `This disputes the score from ${name}. If they agree, the match is void.`
            : `The match is void unless ${name} enters a score. No rating changes.`}
        </Text>
        <Button
          label="We didn’t play"
          variant="danger"
          isLoading={isPending}
          onPress={() => submitClaim('not_played')}
        />
        <Button label="Go back" variant="secondary" onPress={() => setIsConfirmingNotPlayed(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Final score" onClose={onClose}>
      <ScoreEntry
        names={mapSides((namedSide) => match.sides[namedSide].competitor.name)}
        firstSide={side}
        initialScore={getClaimedScore(own.claim)}
        submitLabel="Submit score"
        isSubmitting={isPending}
        onSubmit={submitClaim}
      />
      {own.claim !== 'not_played' && (
        <Button label="We didn’t play" variant="link" size="small" onPress={() => setIsConfirmingNotPlayed(true)} />
      )}
    </Sheet>
  );
}
