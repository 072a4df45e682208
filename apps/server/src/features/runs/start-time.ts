import { ApiError } from '@streetball/core/contract/api-error';
import { getStartTimeRefusalReason } from '@streetball/core/rules/runs';

export function assertRunStartTime(startsAt: Date, now: Date): void {
  const reason = getStartTimeRefusalReason(startsAt, now);
  if (!reason) return;
  const requirement = reason === 'start_too_soon' ? 'at least 15 minutes' : 'at most 14 days';
  throw new ApiError(reason, `startsAt must be ${requirement} after now, received ${startsAt.toISOString()}`);
}
