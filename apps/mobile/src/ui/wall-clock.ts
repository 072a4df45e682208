import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// @date-fns/tz needs Intl options that Hermes lacks, so the app converts zones with Intl.DateTimeFormat directly.

export type Instant = Date | string;

/** A date (YYYY-MM-DD) and a time (HH:mm) as read in some time zone. */
export interface WallClock {
  date: string;
  time: string;
}

// A memoisation cache: constructing a formatter takes milliseconds on Hermes.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const fields = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', hour12: false, ...fields });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function getWallClock(instant: Instant, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  // With hour12: false, some engines write midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${String(Number(hour) % 24).padStart(2, '0')}:${minute}` };
}

function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns an ISO timestamp. The second pass corrects the offset when a daylight-saving change lies in between. */
export function convertToInstant(wallClock: WallClock, timeZone: string): string {
  const targetMs = parseAsUtc(wallClock);
  const correctEstimate = (estimateMs: number): number =>
    estimateMs + targetMs - parseAsUtc(getWallClock(new Date(estimateMs), timeZone));
  return new Date(correctEstimate(correctEstimate(targetMs))).toISOString();
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
