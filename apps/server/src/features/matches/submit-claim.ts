import { ApiError } from '@streetball/core/contract/api-error';
import type { Match } from '@streetball/core/contract/matches';
import { isMatchClosed } from '@streetball/core/rules/matches';
import { getOppositeSide, type Side } from '@streetball/core/rules/score';
import {
  areClaimsEqual,
  getSubmissionRefusalReason,
  resolveSubmission,
  type Claim,
  type SubmissionRefusalReason,
} from '@streetball/core/rules/score-confirmation';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { changeMatch, updateMatch } from './match-lock';
import { describeClaim, getOpponentName, notifyRepresentative } from './match-notifications';
import type { MatchRecord } from './match-records';
import { getSubmissionTimers } from './match-timers';
import { getRepresentedSide } from './participants';
import { settleMatch, settleMatchIfOverdue } from './settle-match';

const REFUSAL_MESSAGES: Record<SubmissionRefusalReason, string> = {
  match_closed: 'is already confirmed or void',
  match_not_started: 'accepts a submission only from its scheduledAt',
  correction_expired: 'accepts a correction only within 10 minutes of the first submission',
};

/** True for a retry, and for agreement with an outcome that the timer reached first. */
function isClaimRecorded(match: MatchRecord, side: Side, claim: Claim): boolean {
  if (match.status === 'void') return match.voidReason === 'not_played' && claim === 'not_played';
  const recordedClaim = isMatchClosed(match.status) ? match.score : match.submissions[side]?.claim;
  return recordedClaim ? areClaimsEqual(recordedClaim, claim) : false;
}

async function saveClaim(
  { database, now }: TransactionContext,
  matchId: string,
  side: Side,
  claim: Claim,
): Promise<void> {
  const scores = claim === 'not_played' ? { scoreA: null, scoreB: null } : { scoreA: claim.a, scoreB: claim.b };
  await database
    .insertInto('matchSubmissions')
    .values({ matchId, side, ...scores, firstSubmittedAt: now })
    .onConflict((conflict) => conflict.columns(['matchId', 'side']).doUpdateSet(scores))
    .execute();
}

/** Submits, corrects or confirms one side's claim. */
export function submitClaim(context: ServerContext, viewer: Viewer, matchId: string, claim: Claim): Promise<Match> {
  return changeMatch(context, viewer, matchId, async (transaction, lockedMatch) => {
    const side = getRepresentedSide(lockedMatch, viewer.id);
    // A deadline holds from the moment it passes, whether or not the scheduler has run.
    const match = await settleMatchIfOverdue(transaction, lockedMatch);
    if (isClaimRecorded(match, side, claim)) return;
    const reason = getSubmissionRefusalReason(match, side, transaction.now);
    if (reason) throw new ApiError(reason, `Match ${matchId} ${REFUSAL_MESSAGES[reason]}`);

    await saveClaim(transaction, matchId, side, claim);
    const transition = resolveSubmission(match, side, claim);
    if (transition.status === 'confirmed' || transition.status === 'void') {
      return settleMatch(transaction, match, transition, viewer.id);
    }

    // A correction or a resubmission leaves the timers as they are.
    const { status } = transition;
    const timers = status === match.status ? {} : getSubmissionTimers(status, transaction.now);
    await updateMatch(transaction, match, { status, ...timers });
    const oppositeSide = getOppositeSide(side);
    const instruction = claim === 'not_played' ? 'Agree, or enter the score.' : 'Confirm it or enter yours.';
    await notifyRepresentative(transaction, match, oppositeSide, {
      title: status === 'disputed' ? 'The result is disputed' : 'Confirm the result',
      body: `${getOpponentName(match, oppositeSide)} says ${describeClaim(claim, oppositeSide)}. ${instruction}`,
    });
  });
}
