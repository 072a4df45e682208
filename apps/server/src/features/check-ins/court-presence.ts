import type { CourtPresence } from '@streetball/core/contract/check-ins';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import type { CourtListValues } from '../courts/court-queries';
import { buildPresenceSql } from './presence-sql';

const MAP_NAMED_PLAYER_COUNT = 3;
const COURT_PAGE_NAMED_PLAYER_COUNT = 40;

interface PresenceValues extends CourtListValues {
  maxNamedCount: number;
}

const selectPresences = defineStatement(
  (builder, { courtIds, viewerId, now, maxNamedCount }: Placeholders<PresenceValues>) =>
    builder
      .selectFrom(buildPresenceSql(now))
      .innerJoin('users', 'users.id', 'presence.userId')
      .where(sql<boolean>`presence.court_id = any(${courtIds}::uuid[])`)
      .where('suspendedAt', 'is', null)
      .where('deletedAt', 'is', null)
      .groupBy('presence.courtId')
      .select((select) => [
        'presence.courtId',
        select.fn.countAll<number>().as('playerCount'),
        sql<PlayerSummary[] | null>`to_json((
        array_agg(json_build_object('id', users.id, 'displayName', display_name) order by display_name_key) filter (
          where sixteenth_birthday_at <= ${now} and not is_presence_hidden
            and not ${buildBlockedBetweenSql('users.id', viewerId)}
        )
      )[1:${maxNamedCount}])`.as('players'),
        select
          .selectFrom('checkIns')
          .select('expiresAt')
          .where('checkIns.userId', '=', viewerId)
          .whereRef('checkIns.courtId', '=', 'presence.courtId')
          .where('expiresAt', '>', now)
          .as('checkInExpiresAt'),
      ])
      .orderBy('playerCount', 'desc')
      .orderBy('presence.courtId'),
);

/** Returns only the courts that have players, busiest first. */
export async function findCourtPresences(
  { database, now }: QueryContext,
  viewer: Viewer,
  courtIds: string[],
  maxNamedCount = MAP_NAMED_PLAYER_COUNT,
): Promise<CourtPresence[]> {
  const rows = await selectPresences(database, { courtIds, viewerId: viewer.id, now, maxNamedCount });
  return rows.map((row) => ({
    ...row,
    players: row.players ?? [],
    checkInExpiresAt: row.checkInExpiresAt?.toISOString() ?? null,
  }));
}

export async function getCourtPresence(context: QueryContext, viewer: Viewer, courtId: string): Promise<CourtPresence> {
  const [presence] = await findCourtPresences(context, viewer, [courtId], COURT_PAGE_NAMED_PLAYER_COUNT);
  return presence ?? { courtId, playerCount: 0, players: [], checkInExpiresAt: null };
}
