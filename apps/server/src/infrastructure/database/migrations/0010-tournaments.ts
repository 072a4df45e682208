export const tournamentsSql = `
  create type tournament_status as enum ('registering', 'live', 'finished', 'cancelled');
  create type absent_side as enum ('a', 'b', 'both');

  create table tournaments (
    id uuid primary key,
    court_id uuid not null references courts,
    organiser_id uuid not null references users,
    name text not null check (char_length(name) between 1 and 40),
    format match_format not null,
    size smallint not null check (size in (4, 8, 16)),
    starts_at timestamptz not null,
    status tournament_status not null default 'registering',
    champion_id uuid,
    created_at timestamptz not null,
    check (champion_id is null or status = 'finished')
  );
  create index tournaments_court_index on tournaments (court_id, starts_at);
  create index tournaments_organiser_index on tournaments (organiser_id, status);
  create index tournaments_due_index on tournaments (starts_at) where status = 'registering';

  -- A removed entry is kept, so that its entrant cannot register again.
  create table tournament_entries (
    tournament_id uuid not null references tournaments,
    entrant_id uuid not null,
    player_id uuid references users,
    team_id uuid references teams,
    registration_number bigint generated always as identity,
    seed smallint check (seed between 1 and 16),
    removed_at timestamptz,
    primary key (tournament_id, entrant_id),
    unique (tournament_id, seed) deferrable initially deferred,
    check (num_nonnulls(player_id, team_id) = 1 and entrant_id = coalesce(player_id, team_id)),
    check (removed_at is null or seed is null)
  );
  create index tournament_entries_entrant_index on tournament_entries (entrant_id);

  alter table tournaments add foreign key (id, champion_id) references tournament_entries;

  -- The primary key keeps a player on one entry. A team's rows follow its roster until the start.
  create table tournament_players (
    tournament_id uuid not null,
    user_id uuid not null references users,
    entrant_id uuid not null,
    primary key (tournament_id, user_id),
    foreign key (tournament_id, entrant_id) references tournament_entries on delete cascade
  );
  create index tournament_players_user_index on tournament_players (user_id);

  -- Who plays a game is derived from the seeds and the earlier results.
  create table tournament_results (
    tournament_id uuid not null references tournaments,
    round_index smallint not null,
    game_index smallint not null,
    score_a smallint check (score_a between 0 and 99),
    score_b smallint check (score_b between 0 and 99),
    absent_side absent_side,
    primary key (tournament_id, round_index, game_index),
    check (num_nonnulls(score_a, score_b) = case when absent_side is null then 2 else 0 end),
    check (score_a <> score_b)
  );
`;
