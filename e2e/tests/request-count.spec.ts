import type { Page } from '@playwright/test';
import { API_PREFIX } from '@streetball/core/contract/route-definition';
import { ROUTES } from '@streetball/core/contract/routes';
import type { TestServer } from '@streetball/server/test/test-server';
import {
  buildRoutePath,
  DATA_ROUTE_GROUPS,
  findDemoIds,
  signInRoutePlayer,
  STATIC_ROUTES,
  type DataRoute,
} from '../support/data-routes';
import { loadDemoCity, signInDemoPlayer } from '../support/demo-city';
import { expect, test } from '../support/fixtures';

/** The profile and the tab badges. The app reads them at launch, whichever screen it opens. */
const APP_WIDE_PATHS = [
  ROUTES.getProfile,
  ROUTES.countUnreadNotifications,
  ROUTES.countRankedActions,
  ROUTES.listMyTeams,
  ROUTES.listChannels,
].map(({ path }) => API_PREFIX + path);

/** Every other screen is opened above this one, whose reads count towards theirs. */
const LAUNCH_ROUTE = 'settings';
const LAUNCH_PATH = `/${LAUNCH_ROUTE}`;
const STATIC_ROUTE_QUERIES = { report: '?targetType=user&targetId=[playerId]' };

/** These are outside the account's layout, and have tests of their own. */
const PUBLIC_SCREENS = [
  { route: 'sign-in', path: '/sign-in', buttonName: 'Email me a code' },
  { route: '+not-found', path: '/unknown', buttonName: 'Back to the map' },
];

const EXCLUDED_ROUTES = [LAUNCH_ROUTE, ...PUBLIC_SCREENS.map(({ route }) => route)];

/** screen-coverage.spec.ts fails when the two source tables omit a route. */
const SCREENS: DataRoute[] = [
  ...STATIC_ROUTES.filter((route) => !EXCLUDED_ROUTES.includes(route)).map((route) => ({
    route,
    query: STATIC_ROUTE_QUERIES[route],
  })),
  { route: 'chats/[matchChannelId]' },
  ...Object.values(DATA_ROUTE_GROUPS).flat(),
];

async function findMatchChannelId(server: TestServer) {
  const { channels } = await (await signInDemoPlayer(server, 'JayRock')).call('listChannels');
  return channels.find(({ kind }) => kind === 'match').id;
}

/** Returns a set that collects the URLs of reads. A refetch of the same URL follows a change, so it counts once. */
function recordReads(page: Page) {
  const urls = new Set<string>();
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    const isRead = request.method() === 'GET' && pathname.startsWith(API_PREFIX);
    if (isRead && !APP_WIDE_PATHS.includes(pathname)) urls.add(pathname + search);
  });
  return urls;
}

/** Opens `path`, waits until it has no skeleton and no error, and returns to the launch screen. */
async function visitScreen(page: Page, path: string) {
  const launchHeading = page.getByRole('heading', { name: 'Settings', exact: true });
  await expect(launchHeading).toBeVisible();

  await page.evaluate((href) => globalThis.router.push(href), path);
  await expect(launchHeading).toBeHidden();
  await expect.soft(page.getByRole('progressbar', { name: /^Loading/ }), `The skeletons of ${path}`).toHaveCount(0);
  const errorTexts = page.getByText(/Couldn’t load this|Not here anymore/).filter({ visible: true });
  await expect.soft(errorTexts, `The errors of ${path}`).toHaveCount(0);
  await expect(page).not.toHaveURL(LAUNCH_PATH);

  await page.evaluate((href) => globalThis.router.dismissTo(href), LAUNCH_PATH);
  await expect(page, `The URL after leaving ${path}`).toHaveURL(LAUNCH_PATH);
}

test('every screen is filled by at most one request, and by none once it is cached', async ({ server, openApp }) => {
  test.slow();
  await loadDemoCity(server);

  const ids = { ...(await findDemoIds(server)), matchChannelId: await findMatchChannelId(server) };

  for (const screen of SCREENS) {
    const path = buildRoutePath(screen, (parameterName) => ids[parameterName]);
    // Each screen gets a new app, so that no earlier screen has cached its data.
    const page = await openApp(await signInRoutePlayer(server, screen), { path: LAUNCH_PATH });
    const urls = recordReads(page);

    await visitScreen(page, path);
    // The second visit receives no response.
    await page.route(`**${API_PREFIX}/**`, () => undefined);
    await visitScreen(page, path);

    expect.soft(urls.size, `The reads of ${path}: ${[...urls].join(', ')}`).toBeLessThanOrEqual(1);
    await page.context().close();
  }
});

for (const { route, path, buttonName } of PUBLIC_SCREENS) {
  test(`${route} needs no request`, async ({ openApp }) => {
    const page = await openApp(null, { path, device: { apiFault: 'pending' } });

    await expect(page.getByRole('button', { name: buttonName })).toBeEnabled();
  });
}
