import { ApiError } from '@streetball/core/contract/api-error';
import { getTournamentStartRefusalReason } from '@streetball/core/rules/tournaments';

export function assertTournamentStartTime(startsAt: Date, now: Date): void {
  const reason = getTournamentStartRefusalReason(startsAt, now);
  if (!reason) return;
  throw new ApiError(reason, `startsAt must be 15 minutes to 60 days after now, received ${startsAt.toISOString()}`);
}
