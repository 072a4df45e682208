import { calculateWinPoints } from '@streetball/core/rules/court-points';
import type { ConfirmationMethod } from '@streetball/core/rules/matches';
import {
  formatScore,
  getMargin,
  getOppositeSide,
  getWinningSide,
  type Score,
  type Side,
} from '@streetball/core/rules/score';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { addSystemMessage } from '../chat/channels';
import { addCourtResults } from '../ratings/court-results';
import { applyRatingResult, type RatedMatch } from '../ratings/rating-changes';
import { updateMatch } from './match-lock';
import { getOpponentName, notifyParticipants } from './match-notifications';
import type { MatchRecord } from './match-records';
import { getClosingColumns } from './match-timers';
import { getLineupIds } from './participants';
import { reportRepeatedOpponents } from './repeated-opponents';

export function convertToRatedMatch(match: MatchRecord, score: Score): RatedMatch {
  const winningSide = getWinningSide(score);
  return {
    matchId: match.id,
    format: match.format,
    winnerId: match.sides[winningSide].competitor.id,
    loserId: match.sides[getOppositeSide(winningSide)].competitor.id,
  };
}

/**
 * Returns the lineup without deleted players, who get no court result. The lock waits for a deletion in progress, and
 * comes before the rating locks because a deletion takes them in that order.
 */
async function lockLineup({ database }: TransactionContext, match: MatchRecord, side: Side): Promise<string[]> {
  const players = await database
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id = any(${getLineupIds(match, side)}::uuid[])`)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .execute();
  return players.map((player) => player.id);
}

/** Applies ratings and court points. `match` must be locked and open, which makes this happen once per match. */
export async function confirmMatch(
  transaction: TransactionContext,
  match: MatchRecord,
  { score, method }: { score: Score; method: ConfirmationMethod },
  actingUserId?: string,
): Promise<void> {
  const winningSide = getWinningSide(score);
  const winnerIds = await lockLineup(transaction, match, winningSide);
  const loserIds = await lockLineup(transaction, match, getOppositeSide(winningSide));
  const ratedMatch = convertToRatedMatch(match, score);
  const { winnerRating, loserRating, delta } = await applyRatingResult(transaction, ratedMatch, getMargin(score));
  const crownWinnerId = await addCourtResults(transaction, {
    matchId: match.id,
    court: match.court,
    playedAt: match.scheduledAt,
    winnerIds,
    loserIds,
    winPoints: calculateWinPoints(winnerRating, loserRating),
  });
  await updateMatch(transaction, match, {
    ...getClosingColumns(transaction.now),
    status: 'confirmed',
    confirmationMethod: method,
    scoreA: score.a,
    scoreB: score.b,
    ratingBeforeA: winningSide === 'a' ? winnerRating : loserRating,
    ratingBeforeB: winningSide === 'a' ? loserRating : winnerRating,
    ratingDeltaA: winningSide === 'a' ? delta : -delta,
    crownWinnerId,
  });

  await reportRepeatedOpponents(transaction, match.id);
  await addSystemMessage(transaction, match.channelId, { text: `Final score: ${formatScore(score, winningSide)}` });
  await notifyParticipants(
    transaction,
    match,
    (side) => ({
      title: `You ${side === winningSide ? 'won' : 'lost'} ${formatScore(score, side)} vs ${getOpponentName(match, side)}`,
      body:
        side === winningSide
          ? `Confirmed. Rating +${delta}, now ${winnerRating + delta}.`
          : `Confirmed. Rating −${delta}, now ${loserRating - delta}.`,
    }),
    actingUserId,
  );
}
