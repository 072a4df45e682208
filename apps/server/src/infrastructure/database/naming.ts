import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import type pg from 'pg';

// Code uses camelCase and the schema snake_case. As a plugin, CamelCasePlugin copies the syntax tree of every query
// and every row of its result. Here only its conversions are used, as the SQL and the rows are first built.

class CaseConverter extends CamelCasePlugin {
  override camelCase(name: string): string {
    return super.camelCase(name);
  }

  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }
}

const caseConverter = new CaseConverter();

export class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(caseConverter.snakeCase(identifier));
  }
}

export class SnakeCasePostgresDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

/** Consumes the rows of a result. The keys of a JSON value are left as they are. */
export function createCamelCaseRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): Record<string, unknown>[] {
  const names = fields.map((field) => caseConverter.camelCase(field.name));
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    // V8 can allocate pg's arrays in the old generation, where they would keep the values alive until a full collection.
    values.length = 0;
    return row;
  });
}
