import type { Match } from '@streetball/core/contract/matches';
import type { Claim } from '@streetball/core/rules/score-confirmation';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { useSheets } from '../../ui/sheets-provider';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

export interface ClaimSubmission {
  /** A score is sent at once, and 'not_played' after a confirmation. */
  submitClaim: (claim: Claim) => void;
  isPending: boolean;
}

function describeNotPlayedConsequence(match: Match): string {
  const { claim, competitor } = getPerspective(match).opponent;
  if (claim === 'not_played') return `${competitor.name} says so too, so the match becomes void. No rating changes.`;
  if (claim) return `This disputes the score from ${competitor.name}. If they agree, the match is void.`;
  return `The match is void unless ${competitor.name} enters a score within 48 hours. No rating changes.`;
}

export function useSubmitClaim(match: Match, onSubmitted: () => void): ClaimSubmission {
  const { haptics } = usePlatform();
  const { showConfirmation } = useSheets();
  const cacheMatch = useCacheMatch();

  function onSuccess(changedMatch: Match): void {
    haptics.playFeedback('success');
    onSubmitted();
    cacheMatch(changedMatch);
  }

  const confirmScore = useApiMutation('confirmScore', { onSuccess });
  const declareNotPlayed = useApiMutation('declareMatchNotPlayed', { onSuccess });

  function submitClaim(claim: Claim): void {
    if (claim !== 'not_played') return confirmScore.mutate({ matchId: match.id, score: claim });
    showConfirmation({
      title: 'You didn’t play?',
      message: describeNotPlayedConsequence(match),
      confirmLabel: 'Yes, we didn’t play',
      isDestructive: true,
      onConfirm: () => declareNotPlayed.mutate({ matchId: match.id }),
    });
  }

  return { submitClaim, isPending: confirmScore.isPending || declareNotPlayed.isPending };
}
