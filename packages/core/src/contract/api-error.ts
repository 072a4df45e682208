import * as v from 'valibot';
import { ERROR_STATUSES, type ErrorCode } from './error-codes';

const errorBodySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: v.string(),
  details: v.optional(v.record(v.string(), v.union([v.string(), v.number()]))),
});

export type ErrorBody = v.InferOutput<typeof errorBodySchema>;

/** A refused call. `message` is for developers; the app selects its own text by `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorBody['details'];

  constructor(code: ErrorCode, message: string, details?: ErrorBody['details']) {
    super(message);
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** A body from a proxy, or with a code that this client version does not know, becomes `internal_error`. */
export function parseApiError(body: unknown, status: number): ApiError {
  const result = v.safeParse(errorBodySchema, body);
  if (!result.success) return new ApiError('internal_error', `Unrecognised error response with status ${status}`);
  return new ApiError(result.output.code, result.output.message, result.output.details);
}
