export const accountsAndCourtsSql = `
  create type court_surface as enum ('asphalt', 'concrete', 'acrylic', 'rubber', 'tiles', 'wood', 'other');

  create table courts (
    id uuid primary key,
    name text check (char_length(name) between 1 and 80),
    search_terms tsvector not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    time_zone text not null,
    hoop_count smallint check (hoop_count between 1 and 12),
    is_indoor boolean,
    has_lights boolean,
    surface court_surface,
    access_notes text not null default '',
    attribution text,
    added_by uuid,
    created_at timestamptz not null,
    hidden_at timestamptz,
    merged_into_id uuid references courts,
    check (merged_into_id is null or hidden_at is not null)
  );
  create index courts_position_index on courts using gist (point(lng, lat));
  create index courts_search_terms_index on courts using gin (search_terms);
  create index courts_added_by_index on courts (added_by) where added_by is not null;

  -- One hash for each row that import-courts has processed.
  create table court_import_fingerprints (fingerprint text collate "C" primary key);

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text constraint users_email_unique unique,
    display_name text not null,
    display_name_key text collate "C" constraint users_display_name_unique unique,
    birth_date date,
    time_zone text not null,
    sixteenth_birthday_at timestamptz not null,
    eighteenth_birthday_at timestamptz not null,
    skill_level smallint not null check (skill_level between 1 and 5),
    home_court_id uuid references courts,
    last_lat double precision,
    last_lng double precision,
    is_presence_hidden boolean not null default false,
    is_moderator boolean not null default false,
    rules_accepted_at timestamptz not null,
    created_at timestamptz not null,
    suspended_at timestamptz,
    deleted_at timestamptz,
    check (deleted_at is not null or num_nonnulls(email, display_name_key, birth_date) = 3),
    check ((last_lat is null) = (last_lng is null))
  );
  create index users_position_index on users using gist (point(last_lng, last_lat));
  create index users_home_court_index on users (home_court_id);
  create index users_deleted_index on users (deleted_at) where deleted_at is not null;

  alter table courts add foreign key (added_by) references users;

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    attempt_count smallint not null,
    expires_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash text not null unique,
    user_id uuid references users,
    sign_up_email text,
    created_at timestamptz not null,
    last_used_at timestamptz not null,
    check (num_nonnulls(user_id, sign_up_email) = 1)
  );
  create index sessions_user_index on sessions (user_id);
  create index sessions_sign_up_email_index on sessions (sign_up_email) where sign_up_email is not null;
  create index sessions_last_used_index on sessions (last_used_at);

  -- The layout that rate-limiter-flexible requires.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;
