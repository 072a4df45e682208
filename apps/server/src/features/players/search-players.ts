import { MAX_PLAYER_RESULT_COUNT, type PublicPlayer } from '@streetball/core/contract/players';
import { foldText } from '@streetball/core/rules/text';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBySql } from '../blocks/block-queries';
import { findUserIdsByName } from '../users/name-search';
import { findPublicPlayers } from './public-players';

const RECENT_RUN_COUNT = 20;

/** A player who has blocked the viewer stays findable, because their absence would disclose the block. */
function buildFindableSql(viewer: Viewer, nameKey: string, now: Date): RawBuilder<boolean> {
  return sql<boolean>`(
    users.id <> ${viewer.id} and users.deleted_at is null and users.suspended_at is null
    and (users.sixteenth_birthday_at <= ${now} or users.display_name_key = ${nameKey})
    and not ${buildBlockedBySql('users.id', viewer.id)}
  )`;
}

/** The players of the viewer's recent runs, most shared runs first. */
async function findCoPlayerIds({ database, now }: QueryContext, viewer: Viewer): Promise<string[]> {
  const recentRunIds = database
    .selectFrom('runPlayers')
    .select('runId')
    .where('userId', '=', viewer.id)
    .orderBy('joinedAt', 'desc')
    .limit(RECENT_RUN_COUNT);
  const rows = await database
    .selectFrom('runPlayers')
    .innerJoin('users', 'users.id', 'runPlayers.userId')
    .select('users.id')
    .where('runId', 'in', recentRunIds)
    .where(buildFindableSql(viewer, '', now))
    .groupBy('users.id')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('users.displayNameKey')
    .limit(MAX_PLAYER_RESULT_COUNT)
    .execute();
  return rows.map((row) => row.id);
}

export async function searchPlayers(context: QueryContext, viewer: Viewer, query: string): Promise<PublicPlayer[]> {
  const condition = buildFindableSql(viewer, foldText(query), context.now);
  const playerIds =
    query === ''
      ? await findCoPlayerIds(context, viewer)
      : await findUserIdsByName(context.database, query, condition, MAX_PLAYER_RESULT_COUNT);
  return findPublicPlayers(context, viewer, playerIds);
}
