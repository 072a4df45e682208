import { readdirSync } from 'node:fs';
import { APP_DIRECTORY } from '../../scripts/expo-cli';
import { expect, test } from '../support/fixtures';
import { loadScenarioGroups } from '../support/load-scenarios';

function listAppRoutes() {
  return readdirSync(`${APP_DIRECTORY}/src/app`, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, ''));
}

test('every route of the app has a screenshot scenario', async () => {
  const groups = await loadScenarioGroups();
  const coveredRoutes = groups.flatMap(({ scenarios }) => scenarios.map((scenario) => scenario.route));

  expect([...new Set(coveredRoutes)].sort()).toEqual(listAppRoutes().sort());
});
