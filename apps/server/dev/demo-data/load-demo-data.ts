import { DAY_MS } from '@streetball/core/rules/durations';
import type { ServerContext } from '../../src/infrastructure/context';
import { AdjustableClock } from '../adjustable-clock';
import type { DemoContext } from './demo-context';
import { loadDemoCourts } from './demo-courts';
import { createDemoPlayers, findDemoPlayers, setDemoHomeCourts } from './demo-players';
import { createDemoChats, createDemoMatchChat } from './demo-chats';
import { createDemoCheckIns } from './demo-check-ins';
import { arrangeDemoInboxes } from './demo-inbox';
import { createDemoMatchHistory } from './demo-match-history';
import { createDemoMatches } from './demo-matches';
import { createDemoOffers } from './demo-offers';
import { createDemoReports } from './demo-reports';
import { createDemoRuns } from './demo-runs';
import { createDemoTeams } from './demo-teams';
import { createDemoTournaments } from './demo-tournaments';

/** Run once, on an empty database. */
const HISTORY_LOADERS = [
  setDemoHomeCourts,
  createDemoTeams,
  createDemoMatchHistory,
  createDemoChats,
  createDemoReports,
];

/** Run again whenever the previous week of activity has passed. */
const ACTIVITY_LOADERS = [
  createDemoRuns,
  createDemoCheckIns,
  createDemoMatches,
  createDemoMatchChat,
  createDemoOffers,
  createDemoTournaments,
  arrangeDemoInboxes,
];

const ACTIVITY_DURATION_MS = 7 * DAY_MS;

async function hasRecentActivity({ context, now, players }: DemoContext): Promise<boolean> {
  const run = await context.database
    .selectFrom('runs')
    .select('id')
    .where('hostId', '=', players.Zee.id)
    .where('createdAt', '>', new Date(now.getTime() - ACTIVITY_DURATION_MS))
    .executeTakeFirst();
  return run !== undefined;
}

/** Does nothing in a database that has users but lacks a demo account. */
export async function loadDemoData(serverContext: ServerContext): Promise<void> {
  const now = serverContext.clock.getNow();
  const clock = new AdjustableClock(now);
  const context = { ...serverContext, clock };

  const isEmpty = !(await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst());
  const players = isEmpty ? await createDemoPlayers(context) : await findDemoPlayers(context);
  if (!players) return;

  const demo = { context, clock, now, players, courtIds: await loadDemoCourts(context, players['Coach Lou']) };
  if (await hasRecentActivity(demo)) return;
  for (const loadData of isEmpty ? [...HISTORY_LOADERS, ...ACTIVITY_LOADERS] : ACTIVITY_LOADERS) {
    clock.setTime(now);
    await loadData(demo);
  }
}
