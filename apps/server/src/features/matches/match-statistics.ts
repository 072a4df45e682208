import type { Competitor, HeadToHead } from '@streetball/core/contract/ratings';
import type { Format } from '@streetball/core/rules/rating';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildCompetitorSql, buildPlayedBySql } from './match-conditions';

/** Returns a lookup of the competitor's record against any opponent. An opponent never played gives 0–0. */
export async function loadHeadToHeads(
  database: Database,
  format: Format,
  competitorId: string,
): Promise<(opponentId: string) => HeadToHead> {
  const isWin = sql`(competitor_id_a = ${competitorId}) = (score_a > score_b)`;
  const { rows } = await sql<HeadToHead & { opponentId: string }>`
    select case when competitor_id_a = ${competitorId} then competitor_id_b else competitor_id_a end as opponent_id,
      count(*) filter (where ${isWin}) as win_count,
      count(*) filter (where not (${isWin})) as loss_count
    from matches
    where ${buildCompetitorSql(format, competitorId)} and status = 'confirmed'
    group by 1
  `.execute(database);
  const records = new Map(rows.map(({ opponentId, ...record }) => [opponentId, record]));
  return (opponentId) => records.get(opponentId) ?? { winCount: 0, lossCount: 0 };
}

/** The number of matches of a player or team that became void because a dispute stayed unresolved. */
export async function countDisputeVoids(database: Database, kind: Competitor['kind'], id: string): Promise<number> {
  const { matchCount } = await database
    .selectFrom('matches')
    .select(sql<number>`count(*)`.as('matchCount'))
    .where(buildPlayedBySql(kind, id))
    .where('voidReason', '=', 'unresolved_dispute')
    .executeTakeFirstOrThrow();
  return matchCount;
}
