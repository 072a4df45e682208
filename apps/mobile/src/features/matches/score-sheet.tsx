import type { Match } from '@streetball/core/contract/matches';
import { mapSides } from '@streetball/core/rules/score';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { getClaimedScore, getPerspective } from './match-perspective';
import { ScoreEntry } from './score-entry';
import type { ClaimSubmission } from './use-submit-claim';

interface ScoreSheetProps {
  match: Match;
  submission: ClaimSubmission;
  onClose: () => void;
}

export function ScoreSheet({ match, submission: { submitClaim, isPending }, onClose }: ScoreSheetProps): ReactNode {
  const { side, own } = getPerspective(match);

  /** The confirmation replaces this sheet. */
  function declareNotPlayed(): void {
    onClose();
    submitClaim('not_played');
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
        <Button label="We didn’t play" variant="link" size="small" onPress={declareNotPlayed} />
      )}
    </Sheet>
  );
}
