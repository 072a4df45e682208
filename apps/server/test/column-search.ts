import { sql } from 'kysely';
import type { Database } from '../src/infrastructure/database/database';

/** Every column of every table, including those of the job queue. */
async function listColumns(database: Database) {
  const { rows } = await sql<{ tableSchema: string; tableName: string; columnName: string }>`
    select table_schema, table_name, column_name
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
  `.execute(database);
  return rows;
}

/** Returns the sorted `table.column` names in which any row contains `text`, in any letter case. */
export async function findColumnsContaining(database: Database, text: string) {
  const queries = (await listColumns(database)).map(
    ({ tableSchema, tableName, columnName }) => sql`
      select ${sql.lit(`${tableName}.${columnName}`)} as name where exists (
        select from ${sql.raw(`"${tableSchema}"."${tableName}"`)}
        where strpos(lower(${sql.raw(`"${columnName}"`)}::text), lower(${text})) > 0
      )
    `,
  );
  const { rows } = await sql<{ name: string }>`${sql.join(queries, sql` union all `)}`.execute(database);
  return rows.map((row) => row.name).sort();
}
