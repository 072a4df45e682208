import { DAY_MS } from './durations';

export const BUSY_HOURS_WINDOW_DAYS = 56;

// A day counts as data only with several players at once, so that the chart cannot show one person's routine.
const MIN_ACTIVE_DAY_COUNT = 8;
const MIN_ACTIVE_PLAYER_COUNT = 3;

const WEEKDAY_COUNT = 7;
const HOUR_COUNT = 24;

interface HourlyCount {
  /** YYYY-MM-DD in the court's time zone. */
  localDate: string;
  localHour: number;
  playerCount: number;
}

function countWeekdayOccurrences(weekday: number, firstDateMs: number, endDateMs: number): number {
  let occurrenceCount = 0;
  for (let dateMs = firstDateMs; dateMs < endDateMs; dateMs += DAY_MS) {
    if (new Date(dateMs).getUTCDay() === weekday) occurrenceCount += 1;
  }
  return occurrenceCount;
}

/**
 * Returns the average player count by weekday (Sunday is 0) and hour, or null without enough data. The average covers
 * the complete days of the window from the first count on, and an hour without a count had no players.
 */
export function calculateBusyHours(hourlyCounts: HourlyCount[], today: string): number[][] | null {
  const todayMs = Date.parse(today);
  const counts = hourlyCounts
    .map((count) => ({ dateMs: Date.parse(count.localDate), ...count }))
    .filter(({ dateMs }) => dateMs < todayMs && dateMs >= todayMs - BUSY_HOURS_WINDOW_DAYS * DAY_MS);
  const activeCounts = counts.filter((count) => count.playerCount >= MIN_ACTIVE_PLAYER_COUNT);
  if (new Set(activeCounts.map((count) => count.localDate)).size < MIN_ACTIVE_DAY_COUNT) return null;

  const firstDateMs = Math.min(...counts.map((count) => count.dateMs));
  return Array.from({ length: WEEKDAY_COUNT }, (_, weekday) => {
    const weekdayCounts = counts.filter((count) => new Date(count.dateMs).getUTCDay() === weekday);
    const dayCount = countWeekdayOccurrences(weekday, firstDateMs, todayMs);
    return Array.from({ length: HOUR_COUNT }, (_, hour) => {
      const total = weekdayCounts.reduce((sum, count) => sum + (count.localHour === hour ? count.playerCount : 0), 0);
      return Math.round((total / dayCount) * 10) / 10;
    });
  });
}
