import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { isMatchClosed, type ConfirmationMethod, type MatchStatus, type VoidReason } from './matches';
import { getOppositeSide, type Score, type Side } from './score';

/*
 * scheduled         -- first submission -->      awaiting_confirm
 * scheduled         -- 72 h after the start -->  void
 * awaiting_confirm  -- equal claim, or 48 h -->  confirmed (void when the claim is not_played)
 * awaiting_confirm  -- different claim -->       disputed
 * disputed          -- equal claims -->          confirmed (void when the claim is not_played)
 * disputed          -- 7 days -->                void
 */

export const NO_SUBMISSION_TIMEOUT_MS = 72 * HOUR_MS;
export const SINGLE_SUBMISSION_TIMEOUT_MS = 48 * HOUR_MS;
export const DISPUTE_TIMEOUT_MS = 7 * DAY_MS;
/** A dispute that is still open after this long is reported to the moderators. */
export const DISPUTE_REPORT_DELAY_MS = 48 * HOUR_MS;
const CORRECTION_WINDOW_MS = 10 * MINUTE_MS;

/** What one side says happened. */
export type Claim = Score | 'not_played';

export interface Submission {
  claim: Claim;
  firstSubmittedAt: Date;
}

export interface ConfirmationState {
  status: MatchStatus;
  scheduledAt: Date;
  submissions: Record<Side, Submission | null>;
}

export type Settlement =
  { status: 'confirmed'; score: Score; method: ConfirmationMethod } | { status: 'void'; reason: VoidReason };

type Transition = Settlement | { status: 'awaiting_confirm' } | { status: 'disputed' };

export const SUBMISSION_REFUSAL_REASONS = ['match_closed', 'match_not_started', 'correction_expired'] as const;
export type SubmissionRefusalReason = (typeof SUBMISSION_REFUSAL_REASONS)[number];

export function areClaimsEqual(claim: Claim, otherClaim: Claim): boolean {
  if (claim === 'not_played' || otherClaim === 'not_played') return claim === otherClaim;
  return claim.a === otherClaim.a && claim.b === otherClaim.b;
}

/** Returns null unless `side` has made the only submission. */
export function getCorrectionDeadline({ status, submissions }: ConfirmationState, side: Side): Date | null {
  const submission = submissions[side];
  if (status !== 'awaiting_confirm' || !submission) return null;
  return new Date(submission.firstSubmittedAt.getTime() + CORRECTION_WINDOW_MS);
}

export function getSubmissionRefusalReason(
  state: ConfirmationState,
  side: Side,
  now: Date,
): SubmissionRefusalReason | null {
  if (isMatchClosed(state.status)) return 'match_closed';
  if (now < state.scheduledAt) return 'match_not_started';
  const correctionDeadline = getCorrectionDeadline(state, side);
  return correctionDeadline && now > correctionDeadline ? 'correction_expired' : null;
}

export function settleClaim(claim: Claim, method: ConfirmationMethod): Settlement {
  if (claim !== 'not_played') return { status: 'confirmed', score: claim, method };
  return { status: 'void', reason: method === 'moderator' ? 'moderator' : 'not_played' };
}

/** Returns the transition for a submission that getSubmissionRefusalReason allows. */
export function resolveSubmission(state: ConfirmationState, side: Side, claim: Claim): Transition {
  const oppositeSubmission = state.submissions[getOppositeSide(side)];
  if (!oppositeSubmission) return { status: 'awaiting_confirm' };
  return areClaimsEqual(claim, oppositeSubmission.claim) ? settleClaim(claim, 'agreement') : { status: 'disputed' };
}

/** Returns the settlement of an open match whose deadline has passed. */
export function resolveTimeout({ status, submissions }: ConfirmationState): Settlement {
  if (status === 'disputed') return { status: 'void', reason: 'unresolved_dispute' };
  const submission = submissions.a ?? submissions.b;
  return submission ? settleClaim(submission.claim, 'timeout') : { status: 'void', reason: 'no_submission' };
}
