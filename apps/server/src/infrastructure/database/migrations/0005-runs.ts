export const runsSql = `
  create table run_series (
    id uuid primary key,
    court_id uuid not null references courts,
    host_id uuid not null references users,
    first_starts_at timestamptz not null,
    skill_min smallint not null,
    skill_max smallint not null,
    player_cap smallint not null,
    note text not null,
    is_host_playing boolean not null,
    next_week_index integer not null,
    next_starts_at timestamptz not null,
    cancelled_at timestamptz
  );
  create index run_series_due_index on run_series (next_starts_at) where cancelled_at is null;
  create index run_series_host_index on run_series (host_id);

  create table runs (
    id uuid primary key,
    court_id uuid not null references courts,
    host_id uuid not null references users,
    starts_at timestamptz not null,
    skill_min smallint not null,
    skill_max smallint not null,
    player_cap smallint not null check (player_cap between 2 and 30),
    player_count smallint not null default 0,
    note text not null,
    created_at timestamptz not null,
    cancelled_at timestamptz,
    reminder_due_at timestamptz,
    series_id uuid references run_series,
    week_index integer,
    invitations_due_at timestamptz,
    check ((series_id is null) = (week_index is null)),
    check (1 <= skill_min and skill_min <= skill_max and skill_max <= 5),
    check (player_count between 0 and player_cap)
  );
  create index runs_court_index on runs (court_id, starts_at);
  create index runs_host_index on runs (host_id, starts_at);
  create index runs_start_index on runs (starts_at);
  create index runs_reminder_index on runs (reminder_due_at) where reminder_due_at is not null;
  create index runs_invitations_index on runs (invitations_due_at) where invitations_due_at is not null;
  create unique index runs_occurrence_index on runs (series_id, week_index) where series_id is not null;

  create table run_players (
    run_id uuid not null references runs,
    user_id uuid not null references users,
    joined_at timestamptz not null,
    side_index smallint,
    primary key (run_id, user_id)
  );
  create index run_players_user_index on run_players (user_id, joined_at);

  create table run_removals (
    run_id uuid not null references runs,
    user_id uuid not null references users,
    primary key (run_id, user_id)
  );
  create index run_removals_user_index on run_removals (user_id);

  create table run_waitlist_entries (
    run_id uuid not null references runs,
    user_id uuid not null references users,
    sequence_number integer generated always as identity,
    primary key (run_id, user_id)
  );
  create index run_waitlist_entries_user_index on run_waitlist_entries (user_id);

  create table run_invitations (
    run_id uuid not null references runs,
    user_id uuid not null references users,
    inviter_id uuid not null references users,
    is_pending boolean not null default true,
    primary key (run_id, user_id)
  );
  create index run_invitations_user_index on run_invitations (user_id);
  create index run_invitations_inviter_index on run_invitations (inviter_id);

  create table run_announcements (
    id uuid primary key,
    run_id uuid not null references runs,
    text text not null,
    created_at timestamptz not null
  );
  create index run_announcements_run_index on run_announcements (run_id, created_at);

  -- Separate from runs, so that a long broadcast does not hold the row lock that a join needs.
  create table run_broadcasts (
    run_id uuid primary key references runs
  );
`;
