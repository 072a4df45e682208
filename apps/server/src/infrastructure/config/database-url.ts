import { userInfo } from 'node:os';
import * as v from 'valibot';
import { OperatorError } from '../run-command';
import { databaseUrlSchema } from './environment-schema';

const DEVELOPMENT_DATABASE_URL = 'postgres://localhost:5432/streetball_development';

/** Adds the OS user, as psql does, when neither `databaseUrl` nor PGUSER names one. pg would read only $USER. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username === '' && !url.searchParams.has('user') && !process.env.PGUSER) url.username = userInfo().username;
  return url.href;
}

/** For development, tests and operator commands. The production server has no default. */
export function getDatabaseUrl(): string {
  const result = v.safeParse(databaseUrlSchema, process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL);
  if (!result.success) throw new OperatorError(`DATABASE_URL ${result.issues[0].message}`);
  return addDefaultUser(result.output);
}
