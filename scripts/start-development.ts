import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { DEMO_MODERATOR_NAME, getDemoEmail } from '../apps/server/dev/demo-data/demo-accounts';
import { prepareDatabase } from '../apps/server/dev/prepare-database';
import { getDatabaseUrl } from '../apps/server/src/infrastructure/config/database-url';
import { runCommand } from '../apps/server/src/infrastructure/run-command';
import { APP_DIRECTORY, OFFLINE_EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from './expo-cli';

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

await runCommand(async () => {
  const { API_PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082', LOCALHOST_ONLY, CI } = process.env;
  // A database failure is reported before any process starts.
  await prepareDatabase(getDatabaseUrl());

  const lanAddress = LOCALHOST_ONLY || CI ? undefined : findLanAddress();
  const host = lanAddress ?? 'localhost';
  const apiUrl = `http://${host}:${API_PORT}`;
  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Metro)     http://${host}:${METRO_PORT}
  API               ${apiUrl}/v1/openapi.json

  Sign in as ${getDemoEmail('JayRock')}, ${getDemoEmail('DreDay')}, ${getDemoEmail('Lil Theo')} (under 16),
  ${getDemoEmail(DEMO_MODERATOR_NAME)} (moderator) or any new address. The code is printed below.
`);

  const expoEnvironment = { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: API_PORT };
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false apps/server/dev/main.ts',
        env: { API_PORT, API_HOST: lanAddress ? '0.0.0.0' : 'localhost', PUBLIC_URL: apiUrl },
      },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${METRO_PORT} ${lanAddress ? '' : '--localhost'}`,
        cwd: APP_DIRECTORY,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${PREVIEW_PORT}`,
        cwd: PREVIEW_DIRECTORY,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure'] },
  );
  await result.catch(() => (process.exitCode = 1));
});
