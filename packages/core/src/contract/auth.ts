import * as v from 'valibot';
import { SIGN_IN_CODE_LENGTH } from '../rules/sign-in';
import { calendarDateSchema, emptySchema, idSchema, skillLevelSchema, timeZoneSchema } from './fields';
import type { RouteTable } from './route-definition';
import { displayNameSchema, profileSchema } from './users';

const INVALID_EMAIL_MESSAGE = 'Enter an email like you@example.com';

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, INVALID_EMAIL_MESSAGE),
  v.rfcEmail(INVALID_EMAIL_MESSAGE),
  v.regex(/@.+\..+$/, INVALID_EMAIL_MESSAGE),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter all ${SIGN_IN_CODE_LENGTH} digits`),
);

export const authRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Email a sign-in code, replacing any earlier one',
    access: 'public',
    input: v.object({ email: emailSchema }),
    output: emptySchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a sign-in code for a session token; profile is null until sign-up',
    access: 'public',
    input: v.object({ email: emailSchema, code: signInCodeSchema }),
    output: v.object({ token: v.string(), profile: v.nullable(profileSchema) }),
  },
  signUp: {
    method: 'POST',
    path: '/me',
    summary: 'Create the profile of a new account and accept the community rules',
    access: 'session',
    input: v.object({
      displayName: displayNameSchema,
      birthDate: calendarDateSchema,
      timeZone: timeZoneSchema,
      skillLevel: skillLevelSchema,
      homeCourtId: v.nullable(idSchema),
      hasAcceptedRules: v.pipe(v.boolean(), v.value(true as boolean, 'Accept the community rules to continue')),
    }),
    output: profileSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'End the session and close its sockets',
    access: 'session',
    input: emptySchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;

export const authErrorStatuses = {
  code_incorrect: 400,
  code_expired: 400,
  code_locked: 429,
  sign_in_locked: 429,
  mail_unavailable: 503,
  account_suspended: 403,
} as const;
