import * as v from 'valibot';
import type { SmtpSettings } from '../mail/smtp-mailer';
import { OperatorError } from '../run-command';
import { addDefaultUser } from './database-url';
import type { ServerConfig } from './server-config';

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const message = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(' or ')}`;
  return v.pipe(
    v.string(),
    v.check((value) => URL.canParse(value) && protocols.includes(new URL(value).protocol), message),
  );
}

const environmentSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
    HASH_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    PUBLIC_URL: createUrlSchema(['https:', 'http:']),
    SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.optional(v.pipe(v.string(), v.digits('must be an integer'), v.toNumber(), v.maxValue(65_535)), '3000'),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'), 'info'),
  },
  'is required',
);

export interface ProductionSettings {
  server: ServerConfig;
  listen: { host: string; port: number };
  mail: SmtpSettings;
  logLevel: string;
}

export function parseProductionSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const result = v.safeParse(environmentSchema, environment);
  if (!result.success) {
    const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
    throw new OperatorError(['Invalid configuration (see .env.example):', ...lines].join('\n'));
  }
  const variables = result.output;
  return {
    server: {
      databaseUrl: addDefaultUser(variables.DATABASE_URL),
      hashSecret: variables.HASH_SECRET,
      publicUrl: new URL(variables.PUBLIC_URL).origin,
    },
    listen: { host: variables.HOST, port: variables.PORT },
    mail: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    logLevel: variables.LOG_LEVEL,
  };
}
