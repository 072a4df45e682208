export const offersSql = `
  create type offer_status as enum ('open', 'matched', 'withdrawn', 'expired', 'declined');
  create type offer_request_status as enum ('pending', 'accepted', 'declined', 'withdrawn', 'expired');

  -- In 3v3, a *_user_id column holds the team's captain, and follows the captaincy while the offer is open.
  -- An offer with an opponent is a challenge.
  create table offers (
    id uuid primary key,
    format match_format not null,
    court_id uuid not null references courts,
    poster_user_id uuid not null references users,
    poster_team_id uuid references teams,
    player_ids uuid[] not null,
    opponent_user_id uuid references users,
    opponent_team_id uuid references teams,
    slots jsonb not null check (jsonb_array_length(slots) between 1 and 5),
    expires_at timestamptz not null,
    status offer_status not null default 'open',
    match_id uuid references matches,
    created_at timestamptz not null,
    check ((format = '3v3') = (poster_team_id is not null)),
    check ((format = '3v3' and opponent_user_id is not null) = (opponent_team_id is not null)),
    check ((status = 'matched') = (match_id is not null))
  );
  create index offers_court_index on offers (court_id, status);
  create index offers_poster_index on offers (poster_user_id, status);
  create index offers_opponent_index on offers (opponent_user_id, status) where opponent_user_id is not null;
  create index offers_poster_team_index on offers (poster_team_id) where status = 'open';
  create index offers_opponent_team_index on offers (opponent_team_id) where status = 'open';
  create index offers_expiry_index on offers (expires_at) where status = 'open';

  create table offer_requests (
    id uuid primary key,
    offer_id uuid not null references offers,
    requester_user_id uuid not null references users,
    requester_team_id uuid references teams,
    player_ids uuid[] not null,
    starts_at timestamptz not null,
    message text not null,
    status offer_request_status not null default 'pending',
    created_at timestamptz not null
  );
  create index offer_requests_offer_index on offer_requests (offer_id, status);
  create index offer_requests_requester_index on offer_requests (requester_user_id, status);
  create index offer_requests_team_index on offer_requests (requester_team_id) where status = 'pending';
  create index offer_requests_expiry_index on offer_requests (starts_at) where status = 'pending';
  create unique index offer_requests_accepted_unique on offer_requests (offer_id) where status = 'accepted';
  create unique index offer_requests_competitor_unique
    on offer_requests (offer_id, coalesce(requester_team_id, requester_user_id))
    where status in ('pending', 'accepted', 'declined');
`;
