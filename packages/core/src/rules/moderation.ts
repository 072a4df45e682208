export const MODERATION_NOTE_MAX_LENGTH = 500;

export const REPORT_STATUSES = ['open', 'dismissed', 'actioned'] as const;

export const EVIDENCE_KINDS = ['name', 'notes', 'score', 'message', 'earlier_message'] as const;

export const MODERATION_ACTION_TYPES = [
  'dismiss_report',
  'remove_message',
  'suspend_user',
  'reinstate_user',
  'correct_birth_date',
  'reset_display_name',
  'edit_court',
  'hide_court',
  'restore_court',
  'merge_court',
  'rename_team',
  'decide_dispute',
  'reverse_match',
  'grant_moderator',
  'revoke_moderator',
] as const;

export type ModerationActionType = (typeof MODERATION_ACTION_TYPES)[number];

/** Courts further apart than this are different places, so a merge of them is a mistake. */
export const MAX_MERGE_DISTANCE_METERS = 1000;
