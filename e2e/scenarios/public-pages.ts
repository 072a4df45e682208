import { findRowId } from '../support/demo-city';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function findNextRunId({ server }: ScenarioContext) {
  const run = await server.database
    .selectFrom('runs')
    .select('id')
    .where('startsAt', '>', server.clock.getNow())
    .orderBy('startsAt')
    .executeTakeFirstOrThrow();
  return run.id;
}

/** The server renders these pages, so they have no route in the app. */
function createPageScenario(name: string, getPath: (context: ScenarioContext) => Promise<string> | string): Scenario {
  return {
    name,
    open: async (context) => context.openApp(null, { path: context.server.url + (await getPath(context)) }),
  };
}

function createSharePageScenario(name: string, table: 'courts' | 'teams' | 'tournaments', rowName: string): Scenario {
  return createPageScenario(
    name,
    async (context) => `/${table}/${await findRowId(context.server, table, 'name', rowName)}`,
  );
}

export const scenarios: Scenario[] = [
  createPageScenario('home', () => '/'),
  createPageScenario('run', async (context) => `/runs/${await findNextRunId(context)}`),
  createSharePageScenario('court', 'courts', 'Riverside Park'),
  createSharePageScenario('team', 'teams', 'Riverside Kings'),
  createSharePageScenario('tournament-registering', 'tournaments', 'Lincoln Open'),
  createSharePageScenario('tournament-live', 'tournaments', 'Winter Classic'),
  createSharePageScenario('tournament-finished', 'tournaments', 'King of the Cage'),
  createPageScenario('not-found', () => '/runs/unknown'),
  createPageScenario('rules', () => '/rules'),
  createPageScenario('privacy', () => '/privacy'),
  createPageScenario('contact', () => '/contact'),
  createPageScenario('delete-account', () => '/delete-account'),
];
