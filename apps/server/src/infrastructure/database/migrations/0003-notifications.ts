export const notificationsSql = `
  create type notification_category as enum (
    'nearbyRuns', 'myRuns', 'messages', 'ranked', 'teams', 'tournaments', 'homeCourt', 'account'
  );
  create type notification_target_type as enum (
    'run', 'offer_request', 'offer', 'match', 'chat', 'team', 'tournament', 'court', 'none'
  );

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigserial not null,
    user_id uuid not null references users,
    category notification_category not null,
    target_type notification_target_type not null,
    target_id uuid,
    title text not null,
    body text not null,
    actor_id uuid references users,
    collapse_key text,
    event_count integer not null default 1,
    created_at timestamptz not null,
    expires_at timestamptz,
    read_at timestamptz,
    check (target_type = 'none' or target_id is not null)
  );
  create index notifications_inbox_index on notifications (user_id, sequence_number);
  -- Null keys are distinct, so this index also lists every unread notification of a user.
  create unique index notifications_unread_index on notifications (user_id, collapse_key) where read_at is null;
  create index notifications_actor_index on notifications (actor_id) where actor_id is not null;
  create index notifications_created_index on notifications (created_at);

  -- A category without a row has its default value.
  create table notification_preferences (
    user_id uuid not null references users,
    category notification_category not null,
    is_enabled boolean not null,
    primary key (user_id, category)
  );

  create table push_tokens (
    id uuid primary key default gen_random_uuid(),
    session_id uuid not null unique references sessions on delete cascade,
    token text not null unique
  );

  -- One notification on its way to one device: queued until sent_at is set, then awaiting its receipt.
  create table push_deliveries (
    id uuid primary key default gen_random_uuid(),
    notification_id uuid not null references notifications on delete cascade,
    push_token_id uuid not null references push_tokens on delete cascade,
    ticket_id text,
    sent_at timestamptz,
    check ((ticket_id is null) = (sent_at is null))
  );
  create index push_deliveries_notification_index on push_deliveries (notification_id);
  create index push_deliveries_token_index on push_deliveries (push_token_id);
  create index push_deliveries_sent_index on push_deliveries (sent_at, id) where sent_at is not null;
`;
