export const blocksAndReportsSql = `
  create table blocks (
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index blocks_blocked_index on blocks (blocked_id);

  create type report_target_type as enum ('user', 'message', 'court', 'team', 'match');
  create type report_reason as enum (
    'harassment', 'hate_speech', 'minor_safety', 'spam', 'offensive_name', 'wrong_age', 'cheating', 'wrong_score',
    'wrong_details', 'duplicate_court', 'no_court', 'other', 'unresolved_dispute', 'repeated_opponents'
  );
  create type report_status as enum ('open', 'dismissed', 'actioned');

  create table reports (
    id uuid primary key,
    -- Null for a report that the server raised, and after the reporter's deletion.
    reporter_id uuid references users,
    target_type report_target_type not null,
    target_id uuid not null,
    -- The player responsible for the target: the user, the message's sender or the team's captain.
    subject_id uuid references users,
    reason report_reason not null,
    details text not null,
    status report_status not null default 'open',
    created_at timestamptz not null,
    resolved_at timestamptz,
    evidence_expires_at timestamptz,
    check ((status = 'open') = (resolved_at is null))
  );
  create unique index reports_open_unique on reports (reporter_id, target_id, reason, md5(details)) where status = 'open';
  create unique index reports_system_unique on reports (target_id, reason)
    where reason in ('unresolved_dispute', 'repeated_opponents');
  create index reports_open_index on reports ((reason <> 'minor_safety'), created_at, id) where status = 'open';
  create index reports_resolved_index on reports (resolved_at, id) where status <> 'open';
  create index reports_target_index on reports (target_id, status);
  create index reports_reporter_index on reports (reporter_id);
  create index reports_subject_index on reports (subject_id, status);
  create index reports_evidence_expiry_index on reports (evidence_expires_at) where evidence_expires_at is not null;

  create type evidence_kind as enum ('name', 'notes', 'score', 'message', 'earlier_message');

  create table report_evidence (
    report_id uuid not null references reports,
    item_index smallint not null,
    kind evidence_kind not null,
    -- The player whom the text names, or who wrote it.
    user_id uuid references users,
    author_name text,
    text text not null,
    primary key (report_id, item_index)
  );
  create index report_evidence_user_index on report_evidence (user_id);

  create index users_moderator_index on users (id) where is_moderator;

  -- Player search matches a prefix of the whole name, of the name without its first word, or of its last word.
  create index users_name_tail_index on users (substring(display_name_key from ' (.*)$'))
    where display_name_key like '% %';
  create index users_name_last_word_index on users (substring(display_name_key from '[^ ]*$'))
    where display_name_key like '% % %';
`;
