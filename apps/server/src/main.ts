import { createServer } from './create-server';
import { systemClock } from './infrastructure/clock';
import { parseProductionSettings } from './infrastructure/config/production-settings';
import { createSmtpMailer } from './infrastructure/mail/smtp-mailer';
import { createLogger } from './infrastructure/monitoring/logger';
import { createExpoPushSender } from './infrastructure/push/expo-push-sender';
import { runCommand } from './infrastructure/run-command';

await runCommand(async () => {
  const settings = parseProductionSettings(process.env);
  const server = createServer({
    config: settings.server,
    clock: systemClock,
    logger: createLogger(settings.logLevel),
    mailer: createSmtpMailer(settings.mail),
    pushSender: createExpoPushSender(process.env.EXPO_ACCESS_TOKEN),
  });
  await server.start(settings.listen);
  await server.startJobWorker({ hasSchedule: true });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
});
