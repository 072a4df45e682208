import { SECOND_MS } from '@streetball/core/rules/durations';
import * as v from 'valibot';
import type { ListenAddress } from '../http/http-lifecycle';
import type { SmtpSettings } from '../mail/smtp-mailer';
import type { RollbarSettings } from '../monitoring/rollbar-error-reporter';
import { OperatorError } from '../run-command';
import { addDefaultUser } from './database-url';
import { environmentSchema, type Environment } from './environment-schema';
import type { MobileAppConfig, ServerConfig } from './server-config';

interface ProductionSettings {
  server: ServerConfig;
  listen: ListenAddress;
  mail: SmtpSettings;
  rollbar: RollbarSettings | null;
  expoAccessToken: string | undefined;
  logLevel: string;
  shutdownTimeoutMs: number;
}

function parseEnvironment(environment: NodeJS.ProcessEnv): Environment {
  // A blank value, as in a copy of .env.example, counts as unset.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = v.safeParse(environmentSchema, variables, { abortPipeEarly: true });
  const problems = (result.issues ?? []).map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  if ('ANDROID_PACKAGE_NAME' in variables !== 'ANDROID_CERTIFICATE_FINGERPRINTS' in variables) {
    problems.push('ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together');
  }
  if (result.success && problems.length === 0) return result.output;
  throw new OperatorError(['Invalid configuration (see .env.example):', ...problems].join('\n  '));
}

function buildMobileAppConfig(variables: Environment): MobileAppConfig {
  const { ANDROID_PACKAGE_NAME: packageName, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints = [] } = variables;
  const certificateFingerprints = fingerprints.map((fingerprint) => fingerprint.toUpperCase());
  return {
    iosAppId: variables.IOS_APP_ID ?? null,
    android: packageName === undefined ? null : { packageName, certificateFingerprints },
    appStoreUrl: variables.APP_STORE_URL ?? null,
    playStoreUrl: variables.PLAY_STORE_URL ?? null,
  };
}

/** Throws an OperatorError that names every missing or invalid variable. */
export function parseProductionSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const variables = parseEnvironment(environment);
  const accessToken = variables.ROLLBAR_ACCESS_TOKEN;
  return {
    server: {
      databaseUrl: addDefaultUser(variables.DATABASE_URL),
      hashSecret: variables.HASH_SECRET,
      publicUrl: new URL(variables.PUBLIC_URL).origin,
      contactEmail: variables.CONTACT_EMAIL.trim(),
      mobileApp: buildMobileAppConfig(variables),
      trustedProxies: variables.TRUSTED_PROXIES ?? [],
      metricsToken: variables.METRICS_TOKEN ?? null,
    },
    listen: { host: variables.HOST, port: variables.PORT },
    mail: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    rollbar:
      accessToken === undefined
        ? null
        : { accessToken, environment: variables.ROLLBAR_ENVIRONMENT, endpoint: variables.ROLLBAR_ENDPOINT },
    expoAccessToken: variables.EXPO_ACCESS_TOKEN,
    logLevel: variables.LOG_LEVEL,
    shutdownTimeoutMs: variables.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS,
  };
}
