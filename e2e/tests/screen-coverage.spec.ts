import { readdirSync } from 'node:fs';
import { APP_DIRECTORY } from '../../scripts/expo-cli';
import { DATA_ROUTE_GROUPS, STATIC_ROUTES } from '../support/data-routes';
import { expect, test } from '../support/fixtures';
import { loadScenarioGroups } from '../support/load-scenarios';

function listAppRoutes() {
  return readdirSync(`${APP_DIRECTORY}/src/app`, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, ''));
}

test('every route of the app has a screenshot scenario', async () => {
  const groups = await loadScenarioGroups();
  const coveredRoutes = groups.flatMap(({ scenarios }) => scenarios.flatMap((scenario) => scenario.route ?? []));

  expect([...new Set(coveredRoutes)].sort()).toEqual(listAppRoutes().sort());
});

test('every route of the app is declared as either a data route or a static route', () => {
  const dataRoutes = Object.values(DATA_ROUTE_GROUPS).flatMap((group) => group.map(({ route }) => route));

  expect([...dataRoutes, ...STATIC_ROUTES].sort()).toEqual(listAppRoutes().sort());
});
