import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { startServiceMocks } from './service-mocks';
import { createTemporaryDirectory } from './temporary-files';
import { createTestClient } from './test-client';
import { resetTestDatabase } from './test-database';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export async function buildProductionServer() {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: PACKAGE_DIRECTORY });
}

/** The process receives only `env`, and runs in an empty directory, so it reads no developer's `.env`. */
export async function spawnProductionServer(env: Record<string, string>, nodeOptions: string[] = []) {
  const args = ['--enable-source-maps', ...nodeOptions, `${PACKAGE_DIRECTORY}dist/main.js`];
  const child = spawn(process.execPath, args, { env, cwd: await createTemporaryDirectory() });
  const logLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  async function waitForLogEntry(message: string) {
    const findEntry = () => logLines.map((line) => JSON.parse(line)).find((entry) => entry.msg === message);
    await expect.poll(findEntry, { timeout: 40_000 }).toBeDefined();
    return findEntry();
  }
  return { child, logLines, exitCode, stderr: text(child.stderr), waitForLogEntry };
}

/** Starts the built server on an empty database, with SMTP, Expo push and Rollbar pointed at mocks on loopback. */
export async function startProductionServer({ env = {}, smtpOptions = {}, nodeOptions = [] } = {}) {
  const databaseUrl = await resetTestDatabase();
  const { smtp, rollbar, expo, variables, stop } = await startServiceMocks(smtpOptions);
  onTestFinished(stop);
  const environment = { ...variables, DATABASE_URL: databaseUrl, LOG_LEVEL: 'debug', ...env };
  const serverProcess = await spawnProductionServer(environment, nodeOptions);
  const { url } = await serverProcess.waitForLogEntry('listening');
  const anonymous = createTestClient(url, null);

  async function signUpPlayer(email: string, profile = {}) {
    await anonymous.call('requestSignInCode', { email });
    const code = smtp.getLatestCode();
    const client = createTestClient(url, (await anonymous.call('signIn', { email, code })).token);
    const { id } = await client.call('signUp', {
      displayName: email.split('@')[0],
      birthDate: '1994-03-17',
      timeZone: 'America/New_York',
      skillLevel: 3,
      homeCourtId: null,
      hasAcceptedRules: true,
      ...profile,
    });
    return { ...client, id, code };
  }
  return { ...serverProcess, url, databaseUrl, smtp, rollbar, expo, anonymous, signUpPlayer };
}
