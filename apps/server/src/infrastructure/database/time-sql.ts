import { SECOND_MS } from '@streetball/core/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import type { SqlValue } from './statement';

/** The time `durationMs` before `time`. An interval in seconds does not depend on the session's time zone. */
export function buildEarlierTimeSql(time: SqlValue<Date>, durationMs: number): RawBuilder<Date> {
  return sql<Date>`(${time}::timestamptz - make_interval(secs => ${sql.lit(durationMs / SECOND_MS)}))`;
}
