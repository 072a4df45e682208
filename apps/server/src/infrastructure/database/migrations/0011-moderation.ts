export const moderationSql = `
  create type moderation_action_type as enum (
    'dismiss_report', 'remove_message', 'suspend_user', 'reinstate_user', 'correct_birth_date', 'reset_display_name',
    'edit_court', 'hide_court', 'restore_court', 'merge_court', 'rename_team', 'decide_dispute', 'reverse_match',
    'grant_moderator', 'revoke_moderator'
  );

  -- The audit log.
  create table moderation_actions (
    id uuid primary key,
    sequence_number bigint generated always as identity unique,
    -- Null for an operator's command.
    moderator_id uuid references users,
    type moderation_action_type not null,
    target_type report_target_type not null,
    target_id uuid not null,
    -- The affected player, when the target is a user or a message.
    subject_id uuid references users,
    report_id uuid references reports,
    -- What changed, written by the server. It holds no personal data.
    summary text not null default '',
    note text not null,
    created_at timestamptz not null
  );
  create index moderation_actions_target_index on moderation_actions (target_id, sequence_number);
  create index moderation_actions_subject_index on moderation_actions (subject_id, sequence_number);
  create index moderation_actions_report_index on moderation_actions (report_id);
  create index moderation_actions_moderator_index on moderation_actions (moderator_id);
  create index moderation_actions_birth_date_index on moderation_actions (subject_id) where type = 'correct_birth_date';

  -- Court standings omit suspended players.
  create index users_suspended_index on users (id) where suspended_at is not null;
`;
