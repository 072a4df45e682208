import { ApiError } from '@streetball/core/contract/api-error';
import { settleClaim, type Claim } from '@streetball/core/rules/score-confirmation';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { removeCourtResults } from '../ratings/court-results';
import { reverseRatingResult } from '../ratings/rating-changes';
import { convertToRatedMatch } from './confirm-match';
import { buildPlayedBySql } from './match-conditions';
import { lockMatch, lockOpenMatches } from './match-lock';
import { settleMatch } from './settle-match';
import { voidMatch } from './void-match';

/** A score confirms the match with it, and 'not_played' voids the match. The caller authorises the moderator. */
export async function decideDispute(transaction: TransactionContext, matchId: string, decision: Claim): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  if (match.status !== 'disputed') {
    throw new ApiError('match_not_disputed', `Match ${matchId} must be disputed, but is ${match.status}`);
  }
  await settleMatch(transaction, match, settleClaim(decision, 'moderator'));
}

/** Voids a confirmed match with compensating rating changes, and removes its court results. */
export async function reverseMatch(transaction: TransactionContext, matchId: string): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  if (match.status !== 'confirmed' || match.score === null || match.ratingDeltaA === null) {
    throw new ApiError('match_not_confirmed', `Match ${matchId} must be confirmed, but is ${match.status}`);
  }
  await reverseRatingResult(transaction, convertToRatedMatch(match, match.score), Math.abs(match.ratingDeltaA));
  await removeCourtResults(transaction, matchId, match.court);
  await voidMatch(transaction, match, 'reversed');
}

/** For a player who was never eligible: voids every open match with them in a lineup, started ones included. */
export async function voidOpenMatchesOfPlayer(transaction: TransactionContext, userId: string): Promise<void> {
  for (const match of await lockOpenMatches(transaction, buildPlayedBySql('player', userId))) {
    await voidMatch(transaction, match, 'moderator');
  }
}
