export const checkInsSql = `
  create table check_ins (
    user_id uuid primary key references users,
    court_id uuid not null references courts,
    expires_at timestamptz not null
  );
  create index check_ins_court_index on check_ins (court_id, expires_at);
  create index check_ins_expiry_index on check_ins (expires_at);

  -- The peak number of players in each hour of the court's local time. It identifies no user.
  create table court_hourly_counts (
    court_id uuid not null references courts,
    local_date date not null,
    local_hour smallint not null check (local_hour between 0 and 23),
    player_count integer not null,
    primary key (court_id, local_date, local_hour)
  );
  create index court_hourly_counts_date_index on court_hourly_counts (local_date);

  create table home_court_alerts (
    user_id uuid primary key references users,
    sent_at timestamptz not null
  );
`;
