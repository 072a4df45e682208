import { MATCH_LIVE_DURATION_MS } from '@streetball/core/rules/matches';
import { RUN_DURATION_MS } from '@streetball/core/rules/runs';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { SqlValue } from '../../infrastructure/database/statement';
import { buildEarlierTimeSql } from '../../infrastructure/database/time-sql';

/**
 * The table `presence`, with one row for each user who is playing at each court. A check-in overrides a live run or
 * match at another court. PostgreSQL pushes a condition on `courtId` down into each branch of the union.
 */
export function buildPresenceSql(
  now: SqlValue<Date>,
): AliasedRawBuilder<{ courtId: string; userId: string }, 'presence'> {
  return sql<{ courtId: string; userId: string }>`(
    select court_id, user_id from check_ins where expires_at > ${now}
    union
    select court_id, user_id from (
      select court_id, user_id from runs join run_players on run_id = runs.id
      where cancelled_at is null and starts_at <= ${now}
        and starts_at > ${buildEarlierTimeSql(now, RUN_DURATION_MS)}
      union all
      select court_id, user_id from matches join match_players on match_id = matches.id
      where status = 'scheduled'
        and scheduled_at <= ${now} and scheduled_at > ${buildEarlierTimeSql(now, MATCH_LIVE_DURATION_MS)}
    ) scheduled
    where not exists (select from check_ins where user_id = scheduled.user_id and expires_at > ${now})
  )`.as('presence');
}
