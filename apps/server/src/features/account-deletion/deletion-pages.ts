import formBody from '@fastify/formbody';
import { ApiError } from '@streetball/core/contract/api-error';
import { emailSchema, signInCodeSchema } from '@streetball/core/contract/auth';
import { ERROR_STATUSES, type ErrorCode } from '@streetball/core/contract/error-codes';
import { ERASED_DATA_DESCRIPTIONS, RETAINED_DATA_DESCRIPTIONS } from '@streetball/core/rules/account-deletion';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../infrastructure/context';
import { sendCode } from '../auth/send-code';
import { sendPage, type Page } from '../public-pages/send-page';
import { deleteAccountByCode } from './delete-account-by-code';

const PATH = '/delete-account';

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Send a new one.',
  code_locked: 'Too many wrong tries. Send a new code.',
  sign_in_locked: 'Too many wrong tries. Try again later.',
  rate_limited: 'Too many codes were requested. Try again in an hour.',
  mail_unavailable: 'We couldn’t send the email. Try again in a few minutes.',
};

// A field that is missing or repeated reads as empty, and then fails its own schema.
const fieldSchema = v.fallback(v.string(), '');
const formSchema = v.fallback(v.object({ email: fieldSchema, code: fieldSchema }), { email: '', code: '' });

interface PageResponse {
  status: number;
  step: 'email' | 'code' | 'deleted' | 'no-account';
  email: string;
  errorText?: string;
}

function buildPage({ step, email, errorText }: PageResponse): Page {
  return {
    template: 'delete-account',
    path: PATH,
    title: step === 'deleted' ? 'Account deleted' : 'Delete your account',
    description: 'Permanently delete your Streetball account and personal data, without the app.',
    values: {
      step,
      email,
      errorText,
      erasedItems: ERASED_DATA_DESCRIPTIONS,
      retainedItems: RETAINED_DATA_DESCRIPTIONS,
    },
  };
}

/** Rethrows an error that the visitor cannot act on. */
function describeRefusal(error: unknown): Pick<PageResponse, 'status' | 'errorText'> {
  if (v.isValiError(error)) return { status: ERROR_STATUSES.invalid_input, errorText: error.message };
  if (!(error instanceof ApiError && ERROR_TEXTS[error.code])) throw error;
  return { status: ERROR_STATUSES[error.code], errorText: ERROR_TEXTS[error.code] };
}

async function submitEmail(context: ServerContext, request: FastifyRequest): Promise<PageResponse> {
  const form = v.parse(formSchema, request.body);
  try {
    const email = v.parse(emailSchema, form.email);
    await sendCode(context, { email, ipAddress: request.ip }, 'deleteAccount');
    return { status: 200, step: 'code', email };
  } catch (error) {
    return { ...describeRefusal(error), step: 'email', email: form.email };
  }
}

async function submitCode(context: ServerContext, request: FastifyRequest): Promise<PageResponse> {
  const form = v.parse(formSchema, request.body);
  try {
    const email = v.parse(emailSchema, form.email);
    const code = v.parse(signInCodeSchema, form.code);
    const isDeleted = await deleteAccountByCode(context, { email, ipAddress: request.ip }, code);
    return { status: 200, step: isDeleted ? 'deleted' : 'no-account', email };
  } catch (error) {
    return { ...describeRefusal(error), step: 'code', email: form.email };
  }
}

/** The forms need no CSRF token: they use no cookie, and only the emailed code authorises a deletion. */
export async function registerDeletionPages(http: FastifyInstance, context: ServerContext): Promise<void> {
  await http.register(formBody);
  http.get(PATH, (_request, reply) =>
    sendPage(reply, context.config, buildPage({ status: 200, step: 'email', email: '' })),
  );
  for (const [path, submitForm] of [
    [PATH, submitEmail],
    [`${PATH}/confirmation`, submitCode],
  ] as const) {
    http.post(path, async (request, reply) => {
      const response = await submitForm(context, request);
      return sendPage(reply.status(response.status), context.config, buildPage(response));
    });
  }
}
