import dotenv from 'dotenv';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { environmentSchema } from './environment-schema';
import { parseProductionSettings } from './production-settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://streetball:secret@127.0.0.1/streetball',
  HASH_SECRET: 'a-test-secret-of-at-least-32-characters',
  PUBLIC_URL: 'https://streetball.example/',
  CONTACT_EMAIL: 'support@streetball.example',
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM: 'Streetball <codes@streetball.example>',
};
const EXAMPLE_VARIABLES = dotenv.parse(readFileSync(new URL('../../../../../.env.example', import.meta.url)));

describe('parseProductionSettings', () => {
  it('names every required variable for an unedited copy of .env.example', () => {
    expect(() => parseProductionSettings(EXAMPLE_VARIABLES)).toThrow(`Invalid configuration (see .env.example):
  DATABASE_URL is required
  HASH_SECRET is required
  PUBLIC_URL is required
  CONTACT_EMAIL is required
  SMTP_URL is required
  MAIL_FROM is required`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://127.0.0.1/streetball', 'must be a URL that starts with postgres:// or postgresql://'],
    ['HASH_SECRET', 'x'.repeat(31), 'must have at least 32 characters'],
    ['PUBLIC_URL', 'streetball.example', 'must be a URL that starts with https:// or http://'],
    ['CONTACT_EMAIL', 'support', 'must be an email address'],
    ['SMTP_URL', 'mail.example:587', 'must be a URL that starts with smtp:// or smtps://'],
    ['PORT', '65536', 'must be an integer from 0 to 65535'],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['TRUSTED_PROXIES', 'true', 'must be a comma-separated list of IP addresses or CIDR ranges'],
    ['TRUSTED_PROXIES', '10.0.0.0/33', 'must be a comma-separated list of IP addresses or CIDR ranges'],
    ['LOG_LEVEL', 'loud', 'must be debug, info, warn or error'],
    ['METRICS_TOKEN', 'short', 'must have at least 32 characters'],
    ['IOS_APP_ID', 'com.example.app', 'must be TEAM_ID.BUNDLE_ID'],
    ['ANDROID_PACKAGE_NAME', 'com.example.app', 'and ANDROID_CERTIFICATE_FINGERPRINTS must be set together'],
  ])('rejects %s=%s', (name, value, problem) => {
    expect(() => parseProductionSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} ${problem}`);
  });

  it('does not print an invalid secret', () => {
    const variables = { ...REQUIRED_VARIABLES, SMTP_URL: 'user:hunter2@mail.example' };

    expect(() => parseProductionSettings(variables)).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
    );
  });

  it('trusts no proxy, serves no metrics and reports to no service by default', () => {
    expect(parseProductionSettings(REQUIRED_VARIABLES)).toMatchObject({
      server: { trustedProxies: [], metricsToken: null },
      rollbar: null,
    });
  });

  it('reads a list of proxies', () => {
    const { server } = parseProductionSettings({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '10.0.0.0/8, fd00::/64,::1' });

    expect(server.trustedProxies).toEqual(['10.0.0.0/8', 'fd00::/64', '::1']);
  });
});

it('.env.example lists exactly the variables that the server reads', () => {
  expect(Object.keys(EXAMPLE_VARIABLES).sort()).toEqual(Object.keys(environmentSchema.entries).sort());
});
