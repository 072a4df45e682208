import type { Run } from '@streetball/core/contract/runs';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { QueryContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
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

const selectRunHost = defineStatement((builder, { runId }: Placeholders<{ runId: string }>) =>
  builder
    .selectFrom('runs')
    .innerJoin('users', 'users.id', 'runs.hostId')
    .select(['runs.note', 'users.id', 'users.displayName', 'users.sixteenthBirthdayAt'])
    .where('runs.id', '=', runId),
);

const selectNextRun = defineStatement((builder, { runId, now }: Placeholders<{ runId: string; now: Date }>) =>
  builder
    .selectFrom('runs as current')
    .innerJoin('runs', 'runs.seriesId', 'current.seriesId')
    .select('runs.id')
    .where('current.id', '=', runId)
    .whereRef('runs.weekIndex', '>', 'current.weekIndex')
    .where(buildRunActiveSql(now))
    .orderBy('runs.weekIndex')
    .limit(1),
);

export async function getRun(context: QueryContext, viewer: Viewer, runId: string): Promise<Run> {
  const { database, now } = context;
  const [summary, [host], players, waitlistLength, [nextRun]] = await Promise.all([
    getRunSummary(context, viewer, runId),
    selectRunHost(database, { runId }),
    findRunPlayers(database, runId),
    countWaitlistEntries(database, runId),
    selectNextRun(database, { runId, now }),
  ]);
  if (!host) throw new Error(`Run ${runId} has no host`);

  const isParticipant = summary.isHost || summary.isJoined;
  const isNamed = (user: { sixteenthBirthdayAt: Date }): boolean => isParticipant || user.sixteenthBirthdayAt <= now;
  return {
    note: host.note,
    host: isNamed(host) ? mapPlayerSummary(host) : null,
    players: players.filter(isNamed).map(mapPlayerSummary),
    waitlistLength,
    nextRunId: nextRun?.id ?? null,
    invitedPlayerIds: isParticipant ? await findInvitedPlayerIds(context, runId, viewer.id) : [],
    announcements: isParticipant ? await findRunAnnouncements(database, runId) : [],
    sides: isParticipant ? groupPlayersBySide(players) : [],
    ...summary,
  };
}
