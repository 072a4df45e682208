import { DAY_MS, MINUTE_MS } from './durations';
import { ROSTER_REFUSAL_REASONS } from './teams';

export const TOURNAMENT_SIZES = [4, 8, 16] as const;
export type TournamentSize = (typeof TOURNAMENT_SIZES)[number];

export const TOURNAMENT_NAME_MIN_LENGTH = 3;
export const TOURNAMENT_NAME_MAX_LENGTH = 40;
const MIN_TOURNAMENT_LEAD_TIME_MS = 15 * MINUTE_MS;
export const MAX_TOURNAMENT_LEAD_TIME_MS = 60 * DAY_MS;

/** An unfinished tournament leaves the map this long after its start. Its organiser can still finish it. */
export const TOURNAMENT_LISTING_DURATION_MS = 3 * DAY_MS;

export const TOURNAMENT_STATUSES = ['registering', 'live', 'finished', 'cancelled'] as const;
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];

export const REGISTRATION_REFUSAL_REASONS = [
  'tournament_cancelled',
  'registration_closed',
  'ranked_age_required',
  'forbidden',
  'tournament_full',
  'removed_from_tournament',
  'player_already_entered',
  ...ROSTER_REFUSAL_REASONS,
] as const;
export type RegistrationRefusalReason = (typeof REGISTRATION_REFUSAL_REASONS)[number];

export function getTournamentStartRefusalReason(
  startsAt: Date,
  now: Date,
): 'tournament_start_too_soon' | 'tournament_start_too_late' | null {
  const leadTimeMs = startsAt.getTime() - now.getTime();
  if (leadTimeMs < MIN_TOURNAMENT_LEAD_TIME_MS) return 'tournament_start_too_soon';
  return leadTimeMs > MAX_TOURNAMENT_LEAD_TIME_MS ? 'tournament_start_too_late' : null;
}

/** Registration closes at `startsAt`, even if the scheduled start has not run yet. */
export function getRegistrationClosureReason(
  tournament: { status: TournamentStatus; startsAt: Date },
  now: Date,
): 'tournament_cancelled' | 'registration_closed' | null {
  if (tournament.status === 'cancelled') return 'tournament_cancelled';
  return tournament.status === 'registering' && now < tournament.startsAt ? null : 'registration_closed';
}

/** Highest rating first, then earliest registration. */
export function sortBySeed<Entrant extends { rating: number; registrationNumber: number }>(
  entrants: Entrant[],
): Entrant[] {
  return [...entrants].sort(
    (first, second) => second.rating - first.rating || first.registrationNumber - second.registrationNumber,
  );
}
