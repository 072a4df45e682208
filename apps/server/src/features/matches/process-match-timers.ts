import { isMatchUnstarted } from '@streetball/core/rules/matches';
import { getOppositeSide, SIDES } from '@streetball/core/rules/score';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { createSystemReport } from '../reports/create-report';
import { lockMatch } from './match-lock';
import {
  describeClaim,
  formatMatchTime,
  getOpponentName,
  notifyParticipants,
  notifyRepresentative,
} from './match-notifications';
import type { MatchRecord } from './match-records';
import { getScheduledTimers } from './match-timers';
import { settleMatchIfOverdue } from './settle-match';

/** The remainder is left for the next run, a minute later. */
const MAX_MATCH_COUNT_PER_RUN = 2000;

async function sendStartReminder(transaction: TransactionContext, match: MatchRecord): Promise<void> {
  await notifyParticipants(transaction, match, (side) => ({
    title: `Match vs ${getOpponentName(match, side)} coming up`,
    body: `${match.court.name}, ${formatMatchTime(match, match.scheduledAt)}.`,
    expiresAt: match.scheduledAt,
  }));
}

async function sendScoreReminder(transaction: TransactionContext, match: MatchRecord): Promise<void> {
  for (const side of SIDES.filter((candidate) => !match.submissions[candidate])) {
    const opponentName = getOpponentName(match, side);
    const submission = match.submissions[getOppositeSide(side)];
    const deadline = formatMatchTime(match, match.deadlineAt ?? transaction.now);
    await notifyRepresentative(
      transaction,
      match,
      side,
      submission
        ? {
            title: 'Last call to check the result',
            body: `${opponentName} says ${describeClaim(submission.claim, side)}. That stands on ${deadline} unless you answer.`,
          }
        : { title: `How did it go vs ${opponentName}?`, body: `Enter the score by ${deadline}, or the match is void.` },
    );
  }
}

async function escalateDispute(transaction: TransactionContext, match: MatchRecord): Promise<void> {
  const evidence = 'The two sides have not agreed on the result after 48 hours.';
  await createSystemReport(transaction, { matchId: match.id, reason: 'unresolved_dispute', evidence });
  const deadline = formatMatchTime(match, match.deadlineAt ?? transaction.now);
  for (const side of SIDES) {
    await notifyRepresentative(transaction, match, side, {
      title: `Still disputed vs ${getOpponentName(match, side)}`,
      body: `We’ve asked a moderator to look. You can still agree until ${deadline}.`,
    });
  }
}

async function followUpMatch(transaction: TransactionContext, match: MatchRecord): Promise<void> {
  const { database, now } = transaction;
  const followUpAt = match.status === 'scheduled' ? getScheduledTimers(match.scheduledAt, now).followUpAt : null;
  await database.updateTable('matches').set({ followUpAt }).where('id', '=', match.id).execute();

  if (match.status === 'disputed') {
    await escalateDispute(transaction, match);
  } else if (isMatchUnstarted(match, now)) {
    await sendStartReminder(transaction, match);
  } else if (followUpAt === null) {
    await sendScoreReminder(transaction, match);
  }
}

/** The timers are read again under the lock, so a concurrent submission or scheduler leaves nothing to repeat. */
async function processMatch(transaction: TransactionContext, matchId: string): Promise<void> {
  const match = await settleMatchIfOverdue(transaction, await lockMatch(transaction, matchId));
  if (match.followUpAt && match.followUpAt <= transaction.now) await followUpMatch(transaction, match);
}

/** Applies the 48 h, 72 h and 7-day deadlines, sends reminders, and reports disputes that are 48 h old. */
export async function processMatchTimers(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  const dueMatches = await context.database
    .selectFrom('matches')
    .select('id')
    .where((where) => where('deadlineAt', '<=', now).or('followUpAt', '<=', now))
    .orderBy('deadlineAt')
    .limit(MAX_MATCH_COUNT_PER_RUN)
    .execute();

  await processRows(context, dueMatches, ({ id }) =>
    runTransaction(context, (transaction) => processMatch(transaction, id)),
  );
}
