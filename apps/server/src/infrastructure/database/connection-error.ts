import { OperatorError } from '../run-command';

const LOGIN_FIX = 'Set DATABASE_URL in .env to postgres://USER:PASSWORD@HOST:PORT/DATABASE with a role that exists.';

// Keys are PostgreSQL SQLSTATE codes.
const FIXES: Record<string, string> = {
  '28000': LOGIN_FIX,
  '28P01': LOGIN_FIX,
  '3D000': 'Create the database with createdb, or set DATABASE_URL in .env to one that exists.',
  '42501': 'As a superuser, run: ALTER ROLE <role> CREATEDB;',
};

/** Describes a failure to connect to PostgreSQL or to create a database, without the password of `databaseUrl`. */
export function createConnectionError(cause: unknown, databaseUrl: string): OperatorError {
  const { username, host, pathname } = new URL(databaseUrl);
  const { code = '', message } = cause as NodeJS.ErrnoException;
  const fallbackFix = message.includes('password')
    ? LOGIN_FIX
    : 'Start PostgreSQL, or set DATABASE_URL in .env to the address of a running server.';
  const lines = [
    `Cannot use PostgreSQL at ${host}${pathname} as role "${username}": ${message || code}`,
    FIXES[code] ?? fallbackFix,
  ];
  return new OperatorError(lines.join('\n'), { cause });
}
