import { ApiError } from '@streetball/core/contract/api-error';
import type { Run } from '@streetball/core/contract/runs';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findRunSummaries } from './run-summaries';

export async function getRun(context: QueryContext, viewer: Viewer, runId: string): Promise<Run> {
  const { database, now } = context;
  const [summary] = await findRunSummaries(context, viewer, (where) => where('runs.id', '=', runId));
  if (!summary) throw new ApiError('not_found', `Run ${runId} does not exist`);

  const { note, ...host } = await database
    .selectFrom('runs')
    .innerJoin('users', 'users.id', 'runs.hostId')
    .select(['runs.note', 'users.id', 'users.displayName', 'users.sixteenthBirthdayAt'])
    .where('runs.id', '=', runId)
    .executeTakeFirstOrThrow();
  const players = await database
    .selectFrom('runPlayers')
    .innerJoin('users', 'users.id', 'runPlayers.userId')
    .select(['users.id', 'users.displayName', 'users.sixteenthBirthdayAt'])
    .where('runId', '=', runId)
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();

  const isParticipant = summary.isHost || summary.isJoined;
  const getVisiblePlayers = (users: typeof players): Run['players'] =>
    users
      .filter((user) => isParticipant || user.sixteenthBirthdayAt <= now)
      .map(({ id, displayName }) => ({ id, displayName }));
  return { ...summary, note, host: getVisiblePlayers([host])[0] ?? null, players: getVisiblePlayers(players) };
}
