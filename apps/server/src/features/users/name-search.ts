import { foldText } from '@streetball/core/rules/text';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildStartsWithSql } from '../../infrastructure/database/prefix-sql';

/** Each pair repeats the expression and the predicate of an index, so that each search is one short range scan. */
const NAME_INDEXES = [
  { key: sql`display_name_key`, predicate: sql<boolean>`true` },
  { key: sql`substring(display_name_key from ' (.*)$')`, predicate: sql<boolean>`display_name_key like '% %'` },
  { key: sql`substring(display_name_key from '[^ ]*$')`, predicate: sql<boolean>`display_name_key like '% % %'` },
];

/**
 * Finds up to `maxCount` users who pass `condition` and whose name, second word or last word starts with `query`.
 * An exact match is first, then matches of the whole name, in alphabetical order.
 */
export async function findUserIdsByName(
  database: Database,
  query: string,
  condition: RawBuilder<boolean>,
  maxCount: number,
): Promise<string[]> {
  const prefix = foldText(query);
  if (prefix === '') return [];
  const rowGroups = await Promise.all(
    NAME_INDEXES.map(({ key, predicate }) =>
      database
        .selectFrom('users')
        .select('id')
        .where(buildStartsWithSql(key, prefix))
        .where(predicate)
        .where(condition)
        .orderBy(key)
        .limit(maxCount)
        .execute(),
    ),
  );
  return [...new Set(rowGroups.flat().map((row) => row.id))].slice(0, maxCount);
}
