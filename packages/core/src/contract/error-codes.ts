import { authErrorStatuses } from './auth';
import { blockErrorStatuses } from './blocks';
import { chatErrorStatuses } from './chat';
import { checkInErrorStatuses } from './check-ins';
import { courtErrorStatuses } from './courts';
import { matchErrorStatuses } from './matches';
import { moderationErrorStatuses } from './moderation';
import { offerErrorStatuses } from './offers';
import { runErrorStatuses } from './runs';
import { teamErrorStatuses } from './teams';
import { tournamentErrorStatuses } from './tournaments';
import { userErrorStatuses } from './users';

const commonErrorStatuses = {
  invalid_input: 400,
  unauthenticated: 401,
  profile_required: 403,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  name_not_allowed: 422,
  rate_limited: 429,
  internal_error: 500,
} as const;

/** The HTTP status of every error code. */
export const ERROR_STATUSES = {
  ...commonErrorStatuses,
  ...courtErrorStatuses,
  ...userErrorStatuses,
  ...authErrorStatuses,
  ...blockErrorStatuses,
  ...chatErrorStatuses,
  ...teamErrorStatuses,
  ...runErrorStatuses,
  ...checkInErrorStatuses,
  ...matchErrorStatuses,
  ...offerErrorStatuses,
  ...tournamentErrorStatuses,
  ...moderationErrorStatuses,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;
