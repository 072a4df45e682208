import type { Match } from '@streetball/core/contract/matches';
import { mapSides } from '@streetball/core/rules/score';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { getClaimedScore, getPerspective } from './match-perspective';
import { ScoreEntry } from './score-entry';
import { useSubmitClaim } from './use-submit-claim';

export function ScoreSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const { submitClaim, isPending } = useSubmitClaim(match, onClose);
  const { side, own } = getPerspective(match);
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
        <Button label="We didn’t play" variant="link" size="small" onPress={() => submitClaim('not_played')} />
      )}
    </Sheet>
  );
}
