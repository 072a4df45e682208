import { sql, type RawBuilder } from 'kysely';
import { buildStartsWithSql } from '../../infrastructure/database/prefix-sql';

// Counting stops here, and words with at least this many terms are equally common.
const MAX_COUNTED_TERM_COUNT = 1000;

/** True for a `courts` row whose name has each of `words` as a prefix. `words` come from tokenizeText. */
export function buildNameMatchesSql(words: string[]): RawBuilder<boolean> {
  const searchQuery = words.map((word) => `'${word}':*`).join(' & ');
  return sql<boolean>`courts.search_terms @@ ${searchQuery}::tsquery`;
}

/**
 * Selects the ids of up to `maxCount` courts that match `words` and pass `condition`. It reads the terms of the rarest
 * word until it has enough, so "park" and "rucker park" cost the same whatever the number of courts.
 */
export function buildCourtIdsByNameSql(
  words: string[],
  condition: RawBuilder<boolean>,
  maxCount: number,
): RawBuilder<string> {
  const startsWithWord = buildStartsWithSql(sql`term`, sql<string>`word`);
  return sql<string>`
    select court_id
    from (
      select word from unnest(${words}::text[]) as word
      order by (
        select count(*) from (
          select from court_search_terms where ${startsWithWord} order by term limit ${sql.lit(MAX_COUNTED_TERM_COUNT)}
        ) as counted_terms
      ), char_length(word) desc
      limit 1
    ) as rarest_word,
    lateral (
      select court_id from court_search_terms
      -- A join would let the planner read all courts.
      where ${startsWithWord} and (select ${buildNameMatchesSql(words)} and ${condition} from courts where id = court_id)
      order by term limit ${sql.lit(maxCount)}
    ) as matching_terms
  `;
}
