import { createServer } from './create-server';
import { systemClock } from './infrastructure/clock';
import { parseProductionSettings } from './infrastructure/config/production-settings';
import { createSmtpMailer } from './infrastructure/mail/smtp-mailer';
import { createLogger } from './infrastructure/monitoring/logger';
import { createRollbarErrorReporter } from './infrastructure/monitoring/rollbar-error-reporter';
import { handleProcessEvents } from './infrastructure/process-lifecycle';
import { createExpoPushSender } from './infrastructure/push/expo-push-sender';
import { runCommand } from './infrastructure/run-command';

await runCommand(async () => {
  const settings = parseProductionSettings(process.env);
  const errorReporter = settings.rollbar ? createRollbarErrorReporter(settings.rollbar) : undefined;
  const logger = createLogger(settings.logLevel, { errorReporter });
  if (!errorReporter) logger.warn('ROLLBAR_ACCESS_TOKEN is not set, so errors are only logged');

  const server = createServer({
    config: settings.server,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(settings.mail),
    pushSender: createExpoPushSender(settings.expoAccessToken),
  });
  handleProcessEvents({
    logger,
    errorReporter,
    stopServer: server.stop,
    shutdownTimeoutMs: settings.shutdownTimeoutMs,
  });
  const url = await server.start(settings.listen);
  await server.startJobWorker({ hasSchedule: true });
  logger.info({ url }, 'listening');
});
