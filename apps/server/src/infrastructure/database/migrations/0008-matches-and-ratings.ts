export const matchesAndRatingsSql = `
  create type match_format as enum ('1v1', '3v3');
  create type match_side as enum ('a', 'b');
  create type match_status as enum ('scheduled', 'awaiting_confirm', 'confirmed', 'disputed', 'void');
  create type confirmation_method as enum ('agreement', 'timeout', 'moderator');
  create type void_reason as enum (
    'cancelled', 'side_unavailable', 'no_submission', 'not_played', 'unresolved_dispute', 'moderator', 'reversed'
  );
  create type rating_change_kind as enum ('win', 'loss', 'reversal');

  -- A competitor id refers to users in 1v1 and to teams in 3v3, so it is unique only together with the format.
  create table matches (
    id uuid primary key,
    offer_id uuid unique,
    format match_format not null,
    court_id uuid not null references courts,
    channel_id uuid not null,
    competitor_id_a uuid not null,
    competitor_id_b uuid not null,
    scheduled_at timestamptz not null,
    status match_status not null,
    -- The time at which the scheduler confirms or voids the match.
    deadline_at timestamptz,
    -- The time of the next reminder or, in a dispute, of the report.
    follow_up_at timestamptz,
    proposed_start_at timestamptz,
    proposing_side match_side,
    score_a smallint check (score_a between 0 and 99),
    score_b smallint check (score_b between 0 and 99),
    rating_before_a integer,
    rating_before_b integer,
    rating_delta_a integer,
    confirmation_method confirmation_method,
    void_reason void_reason,
    -- Set when the confirmation moved the crown of the court.
    crown_winner_id uuid references users,
    created_at timestamptz not null,
    closed_at timestamptz,
    check (competitor_id_a <> competitor_id_b),
    check (score_a <> score_b),
    check ((proposed_start_at is null) = (proposing_side is null)),
    check ((status in ('confirmed', 'void')) = (closed_at is not null)),
    check ((closed_at is null) = (deadline_at is not null)),
    check ((status = 'void') = (void_reason is not null)),
    check (
      status <> 'confirmed'
      or num_nulls(score_a, score_b, rating_before_a, rating_before_b, rating_delta_a, confirmation_method) = 0
    )
  );
  create index matches_competitor_a_index on matches (competitor_id_a, scheduled_at);
  create index matches_competitor_b_index on matches (competitor_id_b, scheduled_at);
  create index matches_court_index on matches (court_id, scheduled_at);
  create index matches_scheduled_index on matches (court_id, scheduled_at) where status = 'scheduled';
  create index matches_channel_index on matches (channel_id);
  create index matches_deadline_index on matches (deadline_at) where deadline_at is not null;
  create index matches_follow_up_index on matches (follow_up_at) where follow_up_at is not null;

  -- The lineups. A 1v1 side has one row.
  create table match_players (
    match_id uuid not null references matches,
    user_id uuid not null references users,
    side match_side not null,
    has_seen_result boolean not null default false,
    primary key (match_id, user_id)
  );
  create index match_players_user_index on match_players (user_id);

  -- The latest submission of each side. Null scores state that the match was not played.
  create table match_submissions (
    match_id uuid not null references matches,
    side match_side not null,
    score_a smallint check (score_a between 0 and 99),
    score_b smallint check (score_b between 0 and 99),
    first_submitted_at timestamptz not null,
    primary key (match_id, side),
    check ((score_a is null) = (score_b is null)),
    check (score_a <> score_b)
  );

  -- A competitor without a row has the initial rating.
  create table ratings (
    format match_format not null,
    competitor_id uuid not null,
    rating integer not null,
    win_count integer not null default 0 check (win_count >= 0),
    loss_count integer not null default 0 check (loss_count >= 0),
    -- True for a deleted player and an archived team.
    is_retired boolean not null default false,
    is_listed boolean not null generated always as (win_count + loss_count > 0 and not is_retired) stored,
    primary key (format, competitor_id)
  );
  create index ratings_leaderboard_index on ratings (format, rating, competitor_id) where is_listed;

  -- The number of listed competitors per rating. A rank is a sum over these rows, whatever the number of players.
  create table rating_counts (
    format match_format not null,
    rating integer not null,
    competitor_count integer not null,
    primary key (format, rating)
  );

  create table rating_changes (
    id bigint generated always as identity primary key,
    format match_format not null,
    competitor_id uuid not null,
    match_id uuid not null references matches,
    kind rating_change_kind not null,
    delta integer not null,
    rating_after integer not null,
    created_at timestamptz not null,
    unique (match_id, competitor_id, kind),
    foreign key (format, competitor_id) references ratings
  );
  create index rating_changes_competitor_index on rating_changes (format, competitor_id, id);

  create function reject_rating_change_edit() returns trigger language plpgsql as $$
    begin
      raise exception 'rating_changes is append-only, received % of row %', tg_op, old.id;
    end
  $$;
  create trigger rating_changes_append_only before update or delete on rating_changes
    for each row execute function reject_rating_change_edit();

  create table court_results (
    match_id uuid not null references matches,
    user_id uuid not null references users,
    court_id uuid not null references courts,
    -- A loss has 0 points and a win has more.
    points smallint not null check (points in (0, 3, 4)),
    played_at timestamptz not null,
    primary key (match_id, user_id)
  );
  create index court_results_standing_index
    on court_results (court_id, user_id, played_at desc, match_id) include (points);
  create index court_results_user_index on court_results (user_id, played_at);
`;
