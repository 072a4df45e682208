export const suspendedEmailsSql = `
  -- Keyed hashes of the emails of accounts that were deleted while suspended. No row references an account.
  create table suspended_emails (
    email_hash text primary key,
    expires_at timestamptz not null
  );
`;
