import {
  isCompilable,
  Kysely,
  RawNode,
  type Compilable,
  type CompiledQuery,
  type PostgresPool,
  type QueryResult,
} from 'kysely';
import pg from 'pg';
import { SnakeCasePostgresDialect } from './naming';
import { createPreparingPool } from './prepared-statements';
import type { DB } from './schema';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 8000;

/**
 * Every statement here is short, so JIT compilation and parallel workers cost more than they save. The default page
 * cost describes a spinning disk, and makes the planner scan a whole table instead of probing it for one city's courts.
 */
export const CONNECTION_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  // The default parser reads a date in the local time zone, which shifts birth dates.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);
  // Counts and sequence values stay far below Number.MAX_SAFE_INTEGER.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

export function createPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void = console.error,
  timeouts: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    ...timeouts,
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Idle connections stay open, because a new one prepares every statement again.
    idleTimeoutMillis: 0,
    options: CONNECTION_OPTIONS,
    types: createTypeParsers(),
  });
  // An unhandled error event terminates the process. The pool emits it for idle clients, a client for itself.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return pool;
}

class PooledDatabase extends Kysely<DB> {
  constructor(private readonly pool: PostgresPool) {
    super({ dialect: new SnakeCasePostgresDialect({ pool }) });
  }

  /** Sends compiled raw SQL, which defineStatement produces, straight to the pool. The executor would add ten promises. */
  override async executeQuery<Row>(query: CompiledQuery<Row> | Compilable<Row>): Promise<QueryResult<Row>> {
    if (isCompilable(query) || !RawNode.is(query.query)) return super.executeQuery(query);
    const client = await this.pool.connect();
    try {
      return await client.query<Row>(query.sql, query.parameters);
    } finally {
      client.release();
    }
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return new PooledDatabase(createPreparingPool(pool));
}

/** Opens a database for the duration of `operation`. For commands that run without a server. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database, pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl);
  try {
    return await operation(createDatabase(pool), pool);
  } finally {
    await pool.end();
  }
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
