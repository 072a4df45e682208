import { DAY_MS } from './durations';

export const REPORT_DETAILS_MAX_LENGTH = 1000;

/** Counted from the deletion of an account that the evidence names or quotes. */
export const EVIDENCE_RETENTION_MS = 90 * DAY_MS;

export const REPORT_TARGET_TYPES = ['user', 'message', 'court', 'team', 'match'] as const;

export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

/** What users read for each target type. */
export const TARGET_NOUNS: Record<ReportTargetType, string> = {
  user: 'player',
  message: 'message',
  court: 'court',
  team: 'team',
  match: 'match',
};

export const PLAYER_REPORT_REASONS = [
  'harassment',
  'hate_speech',
  'minor_safety',
  'spam',
  'offensive_name',
  'wrong_age',
  'cheating',
  'wrong_score',
  'wrong_details',
  'duplicate_court',
  'no_court',
  'other',
] as const;

type PlayerReportReason = (typeof PLAYER_REPORT_REASONS)[number];

/** Only the server raises a report for these reasons. */
export const SYSTEM_REPORT_REASONS = ['unresolved_dispute', 'repeated_opponents'] as const;

export type SystemReportReason = (typeof SYSTEM_REPORT_REASONS)[number];

export type ReportReason = PlayerReportReason | SystemReportReason;

export function isSystemReportReason(reason: ReportReason): boolean {
  return SYSTEM_REPORT_REASONS.some((systemReason) => systemReason === reason);
}

export const REPORT_REASONS_BY_TARGET_TYPE: Record<ReportTargetType, PlayerReportReason[]> = {
  user: ['harassment', 'minor_safety', 'offensive_name', 'cheating', 'wrong_age', 'spam', 'other'],
  message: ['harassment', 'hate_speech', 'minor_safety', 'spam', 'other'],
  court: ['wrong_details', 'duplicate_court', 'no_court', 'offensive_name', 'other'],
  team: ['offensive_name', 'harassment', 'cheating', 'spam', 'other'],
  match: ['wrong_score', 'cheating', 'harassment', 'other'],
};
