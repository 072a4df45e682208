import { emailSchema } from '@streetball/core/contract/auth';
import * as v from 'valibot';

// No message quotes the received value, because several variables are secrets.

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const message = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(' or ')}`;
  return v.pipe(
    v.string(),
    v.check((value) => URL.canParse(value) && protocols.includes(new URL(value).protocol), message),
  );
}

function createIntegerTextSchema(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(v.string(), v.digits(message), v.toNumber(), v.minValue(min, message), v.maxValue(max, message));
}

function createListSchema(
  isItem: (item: string) => boolean,
  itemDescription: string,
): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform((list) => list.split(',').map((item) => item.trim())),
    v.check((items) => items.every(isItem), `must be a comma-separated list of ${itemDescription}`),
  );
}

function isAddressOrRange(item: string): boolean {
  const [, address = '', prefixLength] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(item) ?? [];
  const maxPrefixLength = address.includes(':') ? 128 : 32;
  return v.is(v.pipe(v.string(), v.ip()), address) && Number(prefixLength ?? 1) <= maxPrefixLength;
}

function isCertificateFingerprint(item: string): boolean {
  return /^[\dA-F]{2}(:[\dA-F]{2}){31}$/i.test(item);
}

const secretSchema = v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters'));
const webUrlSchema = createUrlSchema(['https:', 'http:']);

export const databaseUrlSchema = createUrlSchema(['postgres:', 'postgresql:']);

/** .env.example documents each variable. */
export const environmentSchema = v.object(
  {
    DATABASE_URL: databaseUrlSchema,
    HASH_SECRET: secretSchema,
    PUBLIC_URL: webUrlSchema,
    CONTACT_EMAIL: v.pipe(
      v.string(),
      v.check((value) => v.is(emailSchema, value), 'must be an email address'),
    ),
    SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.optional(createIntegerTextSchema(0, 65_535), '3000'),
    TRUSTED_PROXIES: v.optional(createListSchema(isAddressOrRange, 'IP addresses or CIDR ranges')),
    SHUTDOWN_TIMEOUT_SECONDS: v.optional(createIntegerTextSchema(1, 3600), '20'),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'), 'info'),
    METRICS_TOKEN: v.optional(secretSchema),
    ROLLBAR_ACCESS_TOKEN: v.optional(v.string()),
    ROLLBAR_ENVIRONMENT: v.optional(v.string(), 'production'),
    ROLLBAR_ENDPOINT: v.optional(webUrlSchema, 'https://api.rollbar.com/api/1/item/'),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
    IOS_APP_ID: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID, like ABCDE12345.com.example.app'),
      ),
    ),
    ANDROID_PACKAGE_NAME: v.optional(
      v.pipe(v.string(), v.regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name like com.example.app')),
    ),
    ANDROID_CERTIFICATE_FINGERPRINTS: v.optional(
      createListSchema(isCertificateFingerprint, 'SHA-256 fingerprints like 14:6D:…:E5'),
    ),
    APP_STORE_URL: v.optional(createUrlSchema(['https:'])),
    PLAY_STORE_URL: v.optional(createUrlSchema(['https:'])),
  },
  'is required',
);

export type Environment = v.InferOutput<typeof environmentSchema>;
