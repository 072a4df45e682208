import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { decideDispute, reverseMatch } from '../matches/moderate-match';
import { performAction } from './perform-action';

export function decideMatchDispute(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'decideDispute'>,
): Promise<void> {
  const { matchId, score } = input;
  return performAction(context, viewer, input, {
    type: 'decide_dispute',
    targetType: 'match',
    targetId: matchId,
    async apply(transaction) {
      await decideDispute(transaction, matchId, score ?? 'not_played');
      return score ? `Confirmed as ${score.a}–${score.b}` : 'Voided';
    },
  });
}

export function reverseConfirmedMatch(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'reverseMatch'>,
): Promise<void> {
  return performAction(context, viewer, input, {
    type: 'reverse_match',
    targetType: 'match',
    targetId: input.matchId,
    apply: (transaction) => reverseMatch(transaction, input.matchId),
  });
}
