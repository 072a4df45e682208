import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import type { SkillRange } from './skill';

const MIN_RUN_LEAD_TIME_MS = 15 * MINUTE_MS;
export const MAX_RUN_LEAD_TIME_MS = 14 * DAY_MS;
export const RUN_DURATION_MS = 3 * HOUR_MS;
export const MIN_PLAYER_CAP = 2;
export const MAX_PLAYER_CAP = 30;
export const RUN_NOTE_MAX_LENGTH = 280;
export const ANNOUNCEMENT_MAX_LENGTH = 280;
export const MAX_ANNOUNCEMENT_COUNT = 20;
export const MAX_WAITLIST_LENGTH = 50;
export const MAX_SERIES_COUNT = 14;
export const BROADCAST_RADIUS_METERS = 5000;

export const RUN_STATUSES = ['open', 'full', 'cancelled', 'done'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

export const JOIN_REFUSAL_REASONS = [
  'run_cancelled',
  'run_done',
  'join_not_allowed',
  'skill_out_of_range',
  'run_full',
] as const;
type JoinRefusalReason = (typeof JOIN_REFUSAL_REASONS)[number];

export interface RunState extends SkillRange {
  startsAt: Date;
  cancelledAt: Date | null;
  playerCap: number;
  playerCount: number;
}

interface JoinCandidate {
  skillLevel: number;
  isHost: boolean;
  /** The host removed the player, or one has blocked the other. */
  isExcluded: boolean;
}

export function getRunStatus(run: RunState, now: Date): RunStatus {
  if (run.cancelledAt) return 'cancelled';
  if (now.getTime() >= run.startsAt.getTime() + RUN_DURATION_MS) return 'done';
  return run.playerCount >= run.playerCap ? 'full' : 'open';
}

/** True for a live or upcoming run. */
export function isRunActive(status: RunStatus): boolean {
  return status === 'open' || status === 'full';
}

export function isRunLive(run: RunState, now: Date): boolean {
  return run.startsAt <= now && isRunActive(getRunStatus(run, now));
}

export function isSkillInRange(skillLevel: number, { skillMin, skillMax }: SkillRange): boolean {
  return skillLevel >= skillMin && skillLevel <= skillMax;
}

export function getJoinRefusalReason(run: RunState, candidate: JoinCandidate, now: Date): JoinRefusalReason | null {
  const status = getRunStatus(run, now);
  if (status === 'cancelled') return 'run_cancelled';
  if (status === 'done') return 'run_done';
  if (candidate.isExcluded) return 'join_not_allowed';
  if (!isSkillInRange(candidate.skillLevel, run) && !candidate.isHost) return 'skill_out_of_range';
  return status === 'full' ? 'run_full' : null;
}

export function getStartTimeRefusalReason(startsAt: Date, now: Date): 'start_too_soon' | 'start_too_late' | null {
  const leadTimeMs = startsAt.getTime() - now.getTime();
  if (leadTimeMs < MIN_RUN_LEAD_TIME_MS) return 'start_too_soon';
  return leadTimeMs > MAX_RUN_LEAD_TIME_MS ? 'start_too_late' : null;
}

/** Returns null when the start is an hour away or less, because a reminder would follow the join immediately. */
export function calculateReminderTime(startsAt: Date, now: Date): Date | null {
  const remindsAt = new Date(startsAt.getTime() - HOUR_MS);
  return remindsAt > now ? remindsAt : null;
}
