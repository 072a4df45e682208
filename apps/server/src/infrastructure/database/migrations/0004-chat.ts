export const chatSql = `
  create type channel_kind as enum ('dm', 'team', 'match');
  create type message_kind as enum ('text', 'system');

  create table channels (
    id uuid primary key default gen_random_uuid(),
    kind channel_kind not null,
    -- The team or the match.
    ref_id uuid,
    -- The two user ids of a direct channel, sorted and joined.
    direct_key text collate "C" unique,
    last_sequence_number integer not null default 0,
    last_activity_at timestamptz not null,
    unique (ref_id, kind),
    check ((kind = 'dm') = (direct_key is not null) and (kind = 'dm') = (ref_id is null))
  );

  create table channel_members (
    channel_id uuid not null references channels,
    user_id uuid not null references users,
    last_read_sequence_number integer not null,
    -- The time of the first unread message of the current burst. Null when the member has read it.
    burst_started_at timestamptz,
    primary key (channel_id, user_id)
  );
  create index channel_members_user_index on channel_members (user_id);

  create table messages (
    id uuid primary key,
    channel_id uuid not null references channels,
    sequence_number integer not null,
    kind message_kind not null,
    -- The author of a text message, or the actor of a system message.
    sender_id uuid references users,
    text text not null,
    created_at timestamptz not null,
    removed_at timestamptz,
    unique (channel_id, sequence_number),
    check (kind = 'system' or sender_id is not null),
    check ((removed_at is null) = (text <> ''))
  );
  create index messages_sender_index on messages (sender_id, created_at);
`;
