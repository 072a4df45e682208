import { DAY_MS, HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getWallClock, type Instant } from './wall-clock';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats a calendar date (YYYY-MM-DD) with a date-fns pattern. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** 0 for today, 1 for tomorrow and -1 for yesterday, in `timeZone`. */
export function getDayOffset(instant: Instant, timeZone: string, now: Date): number {
  return differenceInCalendarDays(
    parseISO(getWallClock(instant, timeZone).date),
    parseISO(getWallClock(now, timeZone).date),
  );
}

/** "7:30 PM" */
export function formatTime(instant: Instant, timeZone: string): string {
  const { time } = getWallClock(instant, timeZone);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Today", "Sat" within the next six days, or "Jan 23". */
export function formatShortDay(instant: Instant, timeZone: string, now: Date): string {
  const dayOffset = getDayOffset(instant, timeZone, now);
  if (dayOffset === 0) return 'Today';
  return formatCalendarDate(getWallClock(instant, timeZone).date, dayOffset > 0 && dayOffset < 7 ? 'EEE' : 'MMM d');
}

/** Like formatShortDay, with "Yesterday" and "Tomorrow". */
export function formatDay(instant: Instant, timeZone: string, now: Date): string {
  return RELATIVE_DAY_NAMES.get(getDayOffset(instant, timeZone, now)) ?? formatShortDay(instant, timeZone, now);
}

/** "Today, 7:30 PM" */
export function formatDayAndTime(instant: Instant, timeZone: string, now: Date): string {
  return `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** "18 min", "1 h 18 min", "31 h" or "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs > 2 * DAY_MS) return `${Math.round(durationMs / DAY_MS)} days`;
  if (durationMs >= 6 * HOUR_MS) return `${Math.round(durationMs / HOUR_MS)} h`;
  const minuteCount = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = minuteCount >= 60 ? `${Math.floor(minuteCount / 60)} h` : '';
  const minutes = minuteCount % 60 > 0 ? `${minuteCount % 60} min` : '';
  return `${hours} ${minutes}`.trim();
}
