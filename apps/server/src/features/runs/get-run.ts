import type { Run } from '@streetball/core/contract/runs';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findRunAnnouncements } from './run-announcements';
import { findInvitedPlayerIds } from './run-invitations';
import { findRunPlayers, type RunPlayer } from './run-players';
import { buildRunActiveSql, getRunSummary } from './run-summaries';
import { countWaitlistEntries } from './run-waitlist';

function mapPlayerSummary({ id, displayName }: PlayerSummary): PlayerSummary {
  return { id, displayName };
}

function groupPlayersBySide(players: RunPlayer[]): Run['sides'] {
  const sideIndexes = new Set(players.flatMap((player) => player.sideIndex ?? []));
  return [...sideIndexes]
    .sort((first, second) => first - second)
    .map((sideIndex) => {
      const sidePlayers = players.filter((player) => player.sideIndex === sideIndex);
      const skillTotal = sidePlayers.reduce((sum, player) => sum + player.skillLevel, 0);
      return { players: sidePlayers.map(mapPlayerSummary), averageSkillLevel: skillTotal / sidePlayers.length };
    });
}

async function findNextRunId({ database, now }: QueryContext, runId: string): Promise<string | null> {
  const nextRun = await database
    .selectFrom('runs as current')
    .innerJoin('runs', 'runs.seriesId', 'current.seriesId')
    .select('runs.id')
    .where('current.id', '=', runId)
    .whereRef('runs.weekIndex', '>', 'current.weekIndex')
    .where(buildRunActiveSql(now))
    .orderBy('runs.weekIndex')
    .limit(1)
    .executeTakeFirst();
  return nextRun?.id ?? null;
}

export async function getRun(context: QueryContext, viewer: Viewer, runId: string): Promise<Run> {
  const { database, now } = context;
  const summary = await getRunSummary(context, viewer, runId);
  const { note, ...host } = await database
    .selectFrom('runs')
    .innerJoin('users', 'users.id', 'runs.hostId')
    .select(['runs.note', 'users.id', 'users.displayName', 'users.sixteenthBirthdayAt'])
    .where('runs.id', '=', runId)
    .executeTakeFirstOrThrow();
  const players = await findRunPlayers(database, runId);

  const isParticipant = summary.isHost || summary.isJoined;
  const isNamed = (user: { sixteenthBirthdayAt: Date }): boolean => isParticipant || user.sixteenthBirthdayAt <= now;
  return {
    ...summary,
    note,
    host: isNamed(host) ? mapPlayerSummary(host) : null,
    players: players.filter(isNamed).map(mapPlayerSummary),
    waitlistLength: await countWaitlistEntries(database, runId),
    nextRunId: await findNextRunId(context, runId),
    invitedPlayerIds: isParticipant ? await findInvitedPlayerIds(context, runId, viewer.id) : [],
    announcements: isParticipant ? await findRunAnnouncements(database, runId) : [],
    sides: isParticipant ? groupPlayersBySide(players) : [],
  };
}
