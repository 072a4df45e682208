import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { systemClock } from '../../src/infrastructure/clock';
import { startServiceMocks } from '../service-mocks';
import { startTcpProxy } from '../tcp-proxy';
import { resetTestDatabase } from '../test-database';
import { startTestServer } from '../test-server';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
type Instance = Awaited<ReturnType<typeof startInstance>>;

/** A built server that reaches PostgreSQL through a proxy of its own. */
async function startInstance(databaseUrl: string, variables) {
  const databaseProxy = await startTcpProxy(databaseUrl);
  const child = spawn(process.execPath, ['--enable-source-maps', PRODUCTION_ENTRY], {
    env: { ...variables, DATABASE_URL: databaseProxy.url },
    cwd: tmpdir(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') resolve(entry.url);
      if (entry.level === 60) console.error(line);
    });
    void exited.then(([code]) => reject(new Error(`The server exited with code ${code} before listening`)));
  });

  return {
    url,
    databaseProxy,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async killProcess() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Instances on one database, with SMTP and Expo push behind proxies. `observer` is not subject to any fault. */
export async function startCluster() {
  const databaseUrl = await resetTestDatabase();
  const observer = await startTestServer(databaseUrl, { clock: systemClock });
  const mocks = await startServiceMocks();
  const smtpProxy = await startTcpProxy(mocks.smtp.url);
  const pushProxy = await startTcpProxy(mocks.expo.url);
  const variables = { ...mocks.variables, SMTP_URL: smtpProxy.url, EXPO_BASE_URL: pushProxy.url };
  const instances: Instance[] = [];
  let requestCount = 0;

  return {
    observer,
    mocks,
    smtpProxy,
    pushProxy,
    async addInstance() {
      const instance = await startInstance(databaseUrl, variables);
      instances.push(instance);
      return instance;
    },
    /** Round-robin over the running instances, as a load balancer does. */
    pickUrl() {
      const runningInstances = instances.filter((instance) => instance.isRunning());
      return runningInstances[requestCount++ % runningInstances.length].url;
    },
    queryRows: async (text: string) => (await observer.context.pool.query(text)).rows,
    async stop() {
      await Promise.all(instances.map((instance) => instance.killProcess()));
      const proxies = [smtpProxy, pushProxy, ...instances.map((instance) => instance.databaseProxy)];
      await Promise.all([...proxies.map((proxy) => proxy.stop()), mocks.stop(), observer.stop()]);
    },
  };
}
