export const teamsSql = `
  create type team_member_status as enum ('invited', 'requested', 'active');

  create table teams (
    id uuid primary key,
    name text not null check (char_length(name) between 1 and 24),
    captain_id uuid not null references users,
    channel_id uuid not null,
    home_court_id uuid references courts,
    is_recruiting boolean not null default false,
    created_at timestamptz not null,
    archived_at timestamptz,
    check (not is_recruiting or (home_court_id is not null and archived_at is null))
  );
  create index teams_captain_index on teams (captain_id);
  create index teams_home_court_index on teams (home_court_id, is_recruiting);

  -- joined_at is the time of the invitation or join request until the status becomes active.
  create table team_members (
    team_id uuid not null references teams,
    user_id uuid not null references users,
    status team_member_status not null,
    joined_at timestamptz not null,
    primary key (team_id, user_id)
  );
  create index team_members_user_index on team_members (user_id, status);
`;
