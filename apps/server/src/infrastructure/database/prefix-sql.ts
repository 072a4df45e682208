import { sql, type RawBuilder } from 'kysely';
import type { SqlValue } from './statement';

/** The highest code point. Every key that starts with a prefix sorts between the prefix and the prefix plus this. */
const MAX_CHARACTER = '\u{10ffff}';

/** `key` needs the C collation. Unlike LIKE, the range uses a B-tree index when `prefix` is not a constant. */
export function buildStartsWithSql(key: RawBuilder<unknown>, prefix: SqlValue<string>): RawBuilder<boolean> {
  return sql<boolean>`${key} between ${prefix} and ${prefix} || ${sql.lit(MAX_CHARACTER)}`;
}
