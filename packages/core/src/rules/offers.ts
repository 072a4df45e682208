import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

export const MAX_OPEN_OFFER_COUNT = 5;
export const MAX_PENDING_REQUEST_COUNT = 50;
export const REQUEST_MESSAGE_MAX_LENGTH = 140;

export const MAX_SLOT_COUNT = 5;
export const MIN_SLOT_DURATION_MS = 30 * MINUTE_MS;
export const MAX_SLOT_DURATION_MS = 12 * HOUR_MS;
const DEFAULT_SLOT_DURATION_MS = 2 * HOUR_MS;
const MAX_SLOT_LEAD_MS = 30 * DAY_MS;

const START_TIME_STEP_MS = 30 * MINUTE_MS;
const EARLIEST_START_STEP_MS = 15 * MINUTE_MS;
const EVEN_MATCHUP_MAX_RATING_GAP = 50;
const IMMEDIATE_REMATCH_WINDOW_MS = 3 * HOUR_MS;

/** Only a challenge can be `declined`. */
export const OFFER_STATUSES = ['open', 'matched', 'withdrawn', 'expired', 'declined'] as const;
export const REQUEST_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn', 'expired'] as const;
export const MATCHUP_OUTLOOKS = ['favored', 'even', 'tough'] as const;

export type OfferStatus = (typeof OFFER_STATUSES)[number];
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type MatchupOutlook = (typeof MATCHUP_OUTLOOKS)[number];

/** ISO timestamps. The slot includes `from` and excludes `to`. */
export interface AvailabilitySlot {
  from: string;
  to: string;
}

export function createSlot(fromMs: number, durationMs = DEFAULT_SLOT_DURATION_MS): AvailabilitySlot {
  return { from: new Date(fromMs).toISOString(), to: new Date(fromMs + durationMs).toISOString() };
}

export function getSlotDurationMs({ from, to }: AvailabilitySlot): number {
  return Date.parse(to) - Date.parse(from);
}

export function sortSlots(slots: AvailabilitySlot[]): AvailabilitySlot[] {
  return [...slots].sort((first, second) => Date.parse(first.from) - Date.parse(second.from));
}

export function hasOverlappingSlots(slots: AvailabilitySlot[]): boolean {
  return slots.some((slot, index) =>
    slots
      .slice(index + 1)
      .some((other) => Date.parse(slot.from) < Date.parse(other.to) && Date.parse(other.from) < Date.parse(slot.to)),
  );
}

export function hasSlotEnded(slot: AvailabilitySlot, now: Date): boolean {
  return Date.parse(slot.to) <= now.getTime();
}

export function getSlotRefusalReason(slot: AvailabilitySlot, now: Date): 'slot_passed' | 'slot_too_late' | null {
  if (hasSlotEnded(slot, now)) return 'slot_passed';
  if (Date.parse(slot.from) > now.getTime() + MAX_SLOT_LEAD_MS) return 'slot_too_late';
  return null;
}

export function isWithinSlots(time: Date, slots: AvailabilitySlot[]): boolean {
  return slots.some(({ from, to }) => Date.parse(from) <= time.getTime() && time.getTime() < Date.parse(to));
}

/** The start times that the app suggests: every half hour, and the next quarter hour of a slot that has begun. */
export function getStartTimeOptions(slot: AvailabilitySlot, now: Date): string[] {
  const fromMs = Date.parse(slot.from);
  const toMs = Date.parse(slot.to);
  const nextStepMs = (Math.floor(now.getTime() / EARLIEST_START_STEP_MS) + 1) * EARLIEST_START_STEP_MS;
  const earliestMs = fromMs > now.getTime() ? fromMs : nextStepMs;
  const timesMs = earliestMs < toMs ? [earliestMs] : [];
  for (let timeMs = fromMs; timeMs < toMs; timeMs += START_TIME_STEP_MS) {
    if (timeMs > earliestMs) timesMs.push(timeMs);
  }
  return timesMs.map((timeMs) => new Date(timeMs).toISOString());
}

/** An offer reads as expired from its deadline, even before the scheduler has stored that status. */
export function getOfferStatus(offer: { status: OfferStatus; expiresAt: Date }, now: Date): OfferStatus {
  return offer.status === 'open' && offer.expiresAt <= now ? 'expired' : offer.status;
}

/** A request reads as expired from its proposed time, even before the scheduler has stored that status. */
export function getRequestStatus(request: { status: RequestStatus; startsAt: Date }, now: Date): RequestStatus {
  return request.status === 'pending' && request.startsAt <= now ? 'expired' : request.status;
}

export function getMatchupOutlook(rating: number, opponentRating: number): MatchupOutlook {
  if (Math.abs(rating - opponentRating) <= EVEN_MATCHUP_MAX_RATING_GAP) return 'even';
  return rating > opponentRating ? 'favored' : 'tough';
}

/** The match's local time on each of the next three days and, just after a match, the next two hours. */
export function getRematchSlots(scheduledAt: Date, timeZone: string, now: Date): AvailabilitySlot[] {
  const localStart = new TZDate(scheduledAt, timeZone);
  const elapsedDayCount = differenceInCalendarDays(new TZDate(now, timeZone), localStart);
  const slots = [1, 2, 3].map((dayOffset) => createSlot(addDays(localStart, elapsedDayCount + dayOffset).getTime()));
  // Negative for a match that was cancelled before its start.
  const elapsedMs = now.getTime() - scheduledAt.getTime();
  if (elapsedMs < 0 || elapsedMs > IMMEDIATE_REMATCH_WINDOW_MS) return slots;

  const immediateSlot = createSlot(Math.ceil(now.getTime() / EARLIEST_START_STEP_MS) * EARLIEST_START_STEP_MS);
  return [immediateSlot, ...slots];
}
