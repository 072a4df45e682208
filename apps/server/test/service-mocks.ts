import { ExpoPushMock } from './expo-push-mock';
import { startRollbarMock } from './rollbar-mock';
import { startSmtpMock } from './smtp-mock';

/**
 * Starts SMTP, Expo push and Rollbar mocks on loopback. `variables` is the environment of a production server that
 * uses them, except for DATABASE_URL. Nothing here depends on a test runner.
 */
export async function startServiceMocks(smtpOptions = {}) {
  const smtp = await startSmtpMock(smtpOptions);
  const rollbar = await startRollbarMock();
  const expo = new ExpoPushMock();
  await expo.start();

  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const variables = {
    ...Object.fromEntries(postgresVariables),
    HASH_SECRET: 'a-test-secret-of-at-least-32-characters',
    PUBLIC_URL: 'https://streetball.example',
    CONTACT_EMAIL: 'support@streetball.example',
    SMTP_URL: smtp.url,
    NODE_EXTRA_CA_CERTS: smtp.certificatePath,
    MAIL_FROM: 'Streetball <codes@streetball.example>',
    HOST: '127.0.0.1',
    PORT: '0',
    ROLLBAR_ACCESS_TOKEN: 'rollbar-token',
    ROLLBAR_ENDPOINT: rollbar.url,
    EXPO_BASE_URL: expo.url,
  };
  return {
    smtp,
    rollbar,
    expo,
    variables,
    stop: async () => void (await Promise.all([smtp.stop(), rollbar.stop(), expo.stop()])),
  };
}
