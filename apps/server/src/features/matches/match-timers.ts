import { HOUR_MS } from '@streetball/core/rules/durations';
import { MATCH_LIVE_DURATION_MS } from '@streetball/core/rules/matches';
import {
  DISPUTE_REPORT_DELAY_MS,
  DISPUTE_TIMEOUT_MS,
  NO_SUBMISSION_TIMEOUT_MS,
  SINGLE_SUBMISSION_TIMEOUT_MS,
} from '@streetball/core/rules/score-confirmation';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Updateable } from 'kysely';
import type { Matches } from '../../infrastructure/database/schema';

const START_REMINDER_LEAD_TIME_MS = HOUR_MS;
const CONFIRMATION_REMINDER_LEAD_TIME_MS = 12 * HOUR_MS;

export const NO_PROPOSAL = { proposedStartAt: null, proposingSide: null };

interface MatchTimers {
  deadlineAt: Date;
  followUpAt: Date | null;
}

/** The follow-ups of a scheduled match are a reminder before the start and a prompt for the score after it. */
export function getScheduledTimers(scheduledAt: Date, now: Date): MatchTimers {
  const followUps = [-START_REMINDER_LEAD_TIME_MS, MATCH_LIVE_DURATION_MS].map((offsetMs) =>
    addMilliseconds(scheduledAt, offsetMs),
  );
  return {
    deadlineAt: addMilliseconds(scheduledAt, NO_SUBMISSION_TIMEOUT_MS),
    followUpAt: followUps.find((time) => time > now) ?? null,
  };
}

/** The timers that start when a match enters `status` at `now`. */
export function getSubmissionTimers(status: 'awaiting_confirm' | 'disputed', now: Date): MatchTimers {
  if (status === 'disputed') {
    return {
      deadlineAt: addMilliseconds(now, DISPUTE_TIMEOUT_MS),
      followUpAt: addMilliseconds(now, DISPUTE_REPORT_DELAY_MS),
    };
  }
  const deadlineAt = addMilliseconds(now, SINGLE_SUBMISSION_TIMEOUT_MS);
  return { deadlineAt, followUpAt: addMilliseconds(deadlineAt, -CONFIRMATION_REMINDER_LEAD_TIME_MS) };
}

/** A confirmed or void match has no timer and no proposal. */
export function getClosingColumns(now: Date): Updateable<Matches> {
  return { closedAt: now, deadlineAt: null, followUpAt: null, ...NO_PROPOSAL };
}
