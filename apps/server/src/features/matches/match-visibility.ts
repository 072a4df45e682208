import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildListableSql, buildParticipantSql } from './match-conditions';

/** False for an outsider when a player of the match is under 16, which a corrected birth date can cause. */
export async function isMatchVisible(
  { database, now }: QueryContext,
  viewer: Viewer,
  matchId: string,
): Promise<boolean> {
  if (viewer.isModerator) return true;
  const match = await database
    .selectFrom('matches')
    .select('id')
    .where('id', '=', matchId)
    .where((where) => where.or([buildListableSql(viewer.id, now), buildParticipantSql(viewer.id)]))
    .executeTakeFirst();
  return match !== undefined;
}
