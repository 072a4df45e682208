import {
  CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  sql,
  type RawBuilder,
} from 'kysely';
import type { Database } from './database';
import { SnakeCaseQueryCompiler } from './naming';
import type { DB } from './schema';

/** A value in a query: the value itself, a placeholder, or any other SQL expression. */
export type SqlValue<Value> = Value | RawBuilder<Value>;

export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

export type Statement<Values, Row> = (database: Database, values: Values) => Promise<Row[]>;

interface Query<Row> {
  compile: (database: Database) => CompiledQuery<Row>;
}

class Placeholder {
  constructor(readonly name: string) {}
}

/** Builds and compiles queries, and has no connection. */
const QUERY_BUILDER = new Kysely<DB>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new SnakeCaseQueryCompiler(),
  },
});

/** Every property of this object is a placeholder for the value of the same name. */
const PLACEHOLDERS = new Proxy({}, { get: (_, name: string) => sql.val(new Placeholder(name)) });

/**
 * Compiles a query once, for the routes that most requests call: building a query costs about as much CPU time as
 * sending it. `buildQuery` receives placeholders, so the text of the statement cannot depend on the values.
 */
export function defineStatement<Values, Row>(
  buildQuery: (builder: Database, placeholders: Placeholders<Values>) => Query<Row>,
): Statement<Values, Row> {
  const { sql: sqlText, parameters: templateParameters } = buildQuery(
    QUERY_BUILDER,
    PLACEHOLDERS as Placeholders<Values>,
  ).compile(QUERY_BUILDER);
  // The syntax tree is not retained. V8 would infer that its nodes are long-lived, and allocate those of every later
  // query in the old generation.
  const { query, queryId } = CompiledQuery.raw(sqlText);
  return async (database, values) => {
    const parameters = templateParameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ query, queryId, sql: sqlText, parameters });
    return rows;
  };
}
