import { ApiError } from '@streetball/core/contract/api-error';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import { NetworkError } from '../client';
import { authErrorTexts } from './auth';
import { blockErrorTexts } from './blocks';
import { chatErrorTexts } from './chat';
import { checkInErrorTexts } from './check-ins';
import { commonErrorTexts } from './common';
import { courtErrorTexts } from './courts';
import { matchErrorTexts } from './matches';
import { moderationErrorTexts } from './moderation';
import { offerErrorTexts } from './offers';
import { runErrorTexts } from './runs';
import { teamErrorTexts } from './teams';
import { tournamentErrorTexts } from './tournaments';
import { userErrorTexts } from './users';

/** What the user reads for each error code. The type requires a text for every code. */
export const ERROR_TEXTS: Record<ErrorCode | NetworkError['code'], string> = {
  no_connection: 'No connection',
  timeout: 'That took too long. Try again.',
  ...commonErrorTexts,
  ...courtErrorTexts,
  ...userErrorTexts,
  ...authErrorTexts,
  ...runErrorTexts,
  ...blockErrorTexts,
  ...chatErrorTexts,
  ...teamErrorTexts,
  ...matchErrorTexts,
  ...offerErrorTexts,
  ...tournamentErrorTexts,
  ...moderationErrorTexts,
  ...checkInErrorTexts,
};

export function getErrorText(error: unknown): string {
  const hasCode = error instanceof ApiError || error instanceof NetworkError;
  return hasCode ? ERROR_TEXTS[error.code] : 'Something went wrong. Try again.';
}
