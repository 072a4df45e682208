import { systemClock } from '../src/infrastructure/clock';
import { getDatabaseUrl } from '../src/infrastructure/config/database-url';
import { createLogger } from '../src/infrastructure/monitoring/logger';
import { runCommand } from '../src/infrastructure/run-command';
import { ConsoleMailer } from './console-mailer';
import { createPreviewServer } from './create-preview-server';
import { loadDemoData } from './demo-data/load-demo-data';
import { createDevelopmentConfig } from './development-config';
import { LoggingPushSender } from './logging-push-sender';
import { prepareDatabase } from './prepare-database';

await runCommand(async () => {
  const port = Number(process.env.API_PORT ?? 3000);
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const server = createPreviewServer({
    config: createDevelopmentConfig(databaseUrl, process.env.PUBLIC_URL ?? `http://localhost:${port}`),
    clock: systemClock,
    logger: createLogger('warn'),
    mailer: new ConsoleMailer(),
    pushSender: new LoggingPushSender(),
  });
  await loadDemoData(server.context);
  await server.start({ host: process.env.API_HOST ?? 'localhost', port });
  await server.startJobWorker({ hasSchedule: true });
  console.log('Ready. Sign-in codes are printed here.');
});
