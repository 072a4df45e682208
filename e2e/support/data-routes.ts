import { DEMO_MODERATOR_NAME, type DemoPlayerName } from '@streetball/server/dev/demo-data/demo-accounts';
import type { TestServer } from '@streetball/server/test/test-server';
import { findRowId, signInDemoPlayer } from './demo-city';

/** A route that shows nothing useful until the API has answered. */
export interface DataRoute {
  /** The path in `src/app` without groups, such as `runs/[runId]`. */
  route: string;
  /** A query string, with ids written as in `route`. */
  query?: string;
  /** A demo player who may open the route. The default is JayRock. */
  playerName?: DemoPlayerName;
  /** What the route shows for an unknown id. The default is the unavailable state. */
  unknownIdText?: string;
}

export const DATA_ROUTE_GROUPS: Record<string, DataRoute[]> = {
  courts: [{ route: '' }, { route: 'courts/[courtId]' }, { route: 'courts/[courtId]/edit' }],
  runs: [{ route: 'runs/[runId]' }, { route: 'runs/[runId]/edit' }, { route: 'runs/new', query: '?courtId=[courtId]' }],
  ranked: [
    { route: 'ranked' },
    { route: 'leaderboards' },
    { route: 'offers/[offerId]' },
    { route: 'offers/new', query: '?courtId=[courtId]', unknownIdText: 'Pick a court' },
    { route: 'matches/[matchId]' },
    { route: 'matches/history', query: '?kind=player&id=[playerId]', unknownIdText: 'No matches yet' },
    { route: 'notifications' },
    { route: 'settings/notifications' },
  ],
  teams: [
    { route: 'teams' },
    { route: 'teams/recruiting' },
    { route: 'teams/[teamId]' },
    { route: 'teams/[teamId]/edit' },
    { route: 'tournaments' },
    { route: 'tournaments/[tournamentId]' },
    { route: 'tournaments/[tournamentId]/edit', playerName: 'Coach Lou' },
    { route: 'tournaments/new', query: '?courtId=[courtId]' },
  ],
  players: [
    { route: 'chats' },
    { route: 'chats/[channelId]' },
    { route: 'profile' },
    { route: 'players/[playerId]' },
    { route: 'players/search' },
    { route: 'settings/blocked' },
  ],
  moderation: [
    { route: 'moderation', playerName: DEMO_MODERATOR_NAME },
    { route: 'moderation/reports/[reportId]', playerName: DEMO_MODERATOR_NAME },
    { route: 'moderation/case', query: '?targetType=user&targetId=[playerId]', playerName: DEMO_MODERATOR_NAME },
    { route: 'moderation/courts/[courtId]/edit', playerName: DEMO_MODERATOR_NAME },
  ],
};

/** The remaining routes, which render before any call has been answered. */
export const STATIC_ROUTES = [
  '+not-found',
  'courts/new',
  'moderation/search',
  'report',
  'runs/[runId]/announcements/new',
  'settings',
  'settings/delete-account',
  'settings/edit',
  'sign-in',
  'teams/new',
];

/** Returns a demo row's id for each id parameter of the routes. */
export async function findDemoIds(server: TestServer): Promise<Record<string, string>> {
  const player = await signInDemoPlayer(server, 'JayRock');
  const { runs } = await player.call('listMyRuns');
  const { channels } = await player.call('listChannels');
  const { id: matchId } = await server.database
    .selectFrom('matches')
    .innerJoin('matchPlayers', 'matchPlayers.matchId', 'matches.id')
    .select('matches.id')
    .where('matchPlayers.userId', '=', player.id)
    .orderBy('scheduledAt', 'desc')
    .executeTakeFirstOrThrow();
  return {
    channelId: channels.find(({ kind }) => kind === 'dm').id,
    courtId: await findRowId(server, 'courts', 'name', 'Riverside Park'),
    matchId,
    offerId: (await player.call('getRankedOverview')).nearbyOffers[0].id,
    playerId: await findRowId(server, 'users', 'displayName', 'MikaB'),
    reportId: await findRowId(server, 'reports', 'targetType', 'message'),
    runId: runs.find((run) => run.isHost).id,
    teamId: await findRowId(server, 'teams', 'name', 'Riverside Kings'),
    tournamentId: await findRowId(server, 'tournaments', 'name', 'Lincoln Open'),
  };
}

export function hasIdParameter({ route, query = '' }: DataRoute) {
  return `${route}${query}`.includes('[');
}

/** Replaces each `[parameterName]` of the route and its query with the result of `getId`. */
export function buildRoutePath({ route, query = '' }: DataRoute, getId: (parameterName: string) => string) {
  return `/${route}${query}`.replace(/\[(\w+)\]/g, (_, parameterName) => getId(parameterName));
}

export function signInRoutePlayer(server: TestServer, { playerName = 'JayRock' }: DataRoute) {
  return signInDemoPlayer(server, playerName);
}
