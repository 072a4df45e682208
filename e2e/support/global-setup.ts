import { createDatabaseTemplate } from '@streetball/server/test/database-template';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { exportBundle, PREVIEW_DIRECTORY } from '../../scripts/expo-cli';

/** Builds and serves the browser preview. REUSE_PREVIEW_BUILD=1 skips the build when only tests have changed. */
export default async function setUpEnvironment() {
  const dropDatabases = await createDatabaseTemplate();
  if (!process.env.REUSE_PREVIEW_BUILD) exportBundle(PREVIEW_DIRECTORY, ['--platform', 'web', '--no-minify']);

  const previewServer = createServer(sirv(`${PREVIEW_DIRECTORY}/dist`, { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await dropDatabases();
  };
}
