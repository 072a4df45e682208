import { DAY_MS, HOUR_MS } from './durations';

export const MATCH_STATUSES = ['scheduled', 'awaiting_confirm', 'confirmed', 'disputed', 'void'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const CONFIRMATION_METHODS = ['agreement', 'timeout', 'moderator'] as const;
export type ConfirmationMethod = (typeof CONFIRMATION_METHODS)[number];

export const VOID_REASONS = [
  'cancelled',
  'side_unavailable',
  'no_submission',
  'not_played',
  'unresolved_dispute',
  'moderator',
  'reversed',
] as const;
export type VoidReason = (typeof VOID_REASONS)[number];

/** Shown on the match, in its chat and in the notification. */
export const VOID_REASON_TEXTS: Record<VoidReason, string> = {
  cancelled: 'It was called off before the start.',
  side_unavailable: 'One side can no longer play.',
  no_submission: 'Nobody entered a score within 72 hours.',
  not_played: 'The match wasn’t played.',
  unresolved_dispute: 'The dispute wasn’t settled in 7 days.',
  moderator: 'A moderator voided the match.',
  reversed: 'A moderator reversed the result, with its rating change and court points.',
};

export const MATCH_ACTIONS = [
  'answer_proposal',
  'complete_lineup',
  'enter_score',
  'confirm_score',
  'resolve_dispute',
] as const;
export type MatchAction = (typeof MATCH_ACTIONS)[number];

/** A match without a submission is shown as live for this long after its start. */
export const MATCH_LIVE_DURATION_MS = 2 * HOUR_MS;
export const MAX_PROPOSAL_LEAD_DAY_COUNT = 30;

interface MatchSchedule {
  status: MatchStatus;
  scheduledAt: Date;
}

export function isMatchClosed(status: MatchStatus): boolean {
  return status === 'confirmed' || status === 'void';
}

/** The time, the lineups and the existence of a match can change only while this holds. */
export function isMatchUnstarted({ status, scheduledAt }: MatchSchedule, now: Date): boolean {
  return status === 'scheduled' && now < scheduledAt;
}

export function isMatchLive({ status, scheduledAt }: MatchSchedule, now: Date): boolean {
  const elapsedMs = now.getTime() - scheduledAt.getTime();
  return status === 'scheduled' && elapsedMs >= 0 && elapsedMs < MATCH_LIVE_DURATION_MS;
}

export function getProposalRefusalReason(
  startsAt: Date,
  scheduledAt: Date,
  now: Date,
): 'proposal_unchanged' | 'proposal_out_of_range' | null {
  if (startsAt.getTime() === scheduledAt.getTime()) return 'proposal_unchanged';
  const leadTimeMs = startsAt.getTime() - now.getTime();
  return leadTimeMs > 0 && leadTimeMs <= MAX_PROPOSAL_LEAD_DAY_COUNT * DAY_MS ? null : 'proposal_out_of_range';
}
