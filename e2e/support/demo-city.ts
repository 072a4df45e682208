import { getDemoEmail, type DemoPlayerName } from '@streetball/server/dev/demo-data/demo-accounts';
import { loadDemoData } from '@streetball/server/dev/demo-data/load-demo-data';
import { signInTestPlayer } from '@streetball/server/test/factories/players';
import type { TestServer } from '@streetball/server/test/test-server';

/** 6:12 PM in the demo city. */
const DEMO_TIME = '2027-01-10T23:12:00Z';

export async function loadDemoCity(server: TestServer) {
  server.clock.setTime(DEMO_TIME);
  await loadDemoData(server.context);
}

/** Returns the id of a row of `table` whose `column` equals `value`. */
export async function findRowId(server: TestServer, table, column: string, value: string): Promise<string> {
  return (await server.database.selectFrom(table).select('id').where(column, '=', value).executeTakeFirstOrThrow()).id;
}

export async function signInDemoPlayer(server: TestServer, name: DemoPlayerName) {
  return signInTestPlayer(server, await findRowId(server, 'users', 'email', getDemoEmail(name)));
}
