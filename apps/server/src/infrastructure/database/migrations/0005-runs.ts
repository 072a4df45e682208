export const runsSql = `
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
    check (1 <= skill_min and skill_min <= skill_max and skill_max <= 5),
    check (player_count between 0 and player_cap)
  );
  create index runs_court_index on runs (court_id, starts_at);
  create index runs_host_index on runs (host_id, starts_at);

  create table run_players (
    run_id uuid not null references runs,
    user_id uuid not null references users,
    joined_at timestamptz not null,
    primary key (run_id, user_id)
  );
  create index run_players_user_index on run_players (user_id, joined_at);

  create table run_removals (
    run_id uuid not null references runs,
    user_id uuid not null references users,
    primary key (run_id, user_id)
  );
  create index run_removals_user_index on run_removals (user_id);
`;
