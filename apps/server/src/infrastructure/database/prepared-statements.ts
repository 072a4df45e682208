import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { createCamelCaseRows } from './naming';

// Bounds the memory of each connection. The server has a few hundred distinct statements.
const MAX_STATEMENT_COUNT = 1000;
// Raised for a prepared `select *` after a migration has changed the table.
const STALE_PLAN_ERROR_CODE = '0A000';

/**
 * Adapts `pool` so that Kysely's statements are named. PostgreSQL then parses each once per connection and can reuse
 * its plan. For most statements here, planning takes longer than execution.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();
  const adapters = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  function createAdapter(client: pg.PoolClient): PostgresPoolClient {
    let hasStalePlan = false;
    async function runQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
      try {
        // Text without parameters can hold several statements, which cannot be prepared and have one result each.
        const name = values.length > 0 ? getStatementName(text) : undefined;
        const result = await client.query({ name, text, values, rowMode: 'array' });
        if (Array.isArray(result)) return { rows: [] };
        return { command: result.command, rowCount: result.rowCount, rows: createCamelCaseRows(result) };
      } catch (error) {
        hasStalePlan ||= error instanceof pg.DatabaseError && error.code === STALE_PLAN_ERROR_CODE;
        throw error;
      }
    }
    // The other overload of `query` is for cursors, which this server does not configure.
    return {
      query: runQuery as unknown as PostgresPoolClient['query'],
      release: (destroy) => client.release(destroy || hasStalePlan),
    };
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const adapter = adapters.get(client) ?? createAdapter(client);
      adapters.set(client, adapter);
      return adapter;
    },
  };
}
