import type { RunSummary } from '@streetball/core/contract/runs';
import { formatCount } from '../../ui/format';
import { formatCalendarDate, formatTime } from '../../ui/time';
import { getWallClock } from '../../ui/wall-clock';

export function describeRemainingCapacity({ playerCap, playerCount }: RunSummary): string {
  return playerCount >= playerCap ? 'Full' : `${formatCount(playerCap - playerCount, 'spot')} left`;
}

export function describePlayerCap(playerCap: number, isHostPlaying: boolean): string {
  const sideSize = Math.min(5, Math.floor(playerCap / 2));
  const game = `${sideSize} on ${sideSize}${playerCap > 2 * sideSize ? ' with subs' : ''}`;
  return isHostPlaying ? `${game}, you included` : game;
}

/** "Every Tuesday at 7:30 PM" */
export function describeWeeklySchedule(startsAt: string, timeZone: string): string {
  return `Every ${formatCalendarDate(getWallClock(startsAt, timeZone).date, 'EEEE')} at ${formatTime(startsAt, timeZone)}`;
}

/** The date is absolute, because the recipient can read the message on another day. */
export function buildRunLink({ id, court, startsAt }: RunSummary): { path: string; message: string } {
  const day = formatCalendarDate(getWallClock(startsAt, court.timeZone).date, 'EEE, MMM d');
  return { path: `/runs/${id}`, message: `Run at ${court.name}: ${day}, ${formatTime(startsAt, court.timeZone)}` };
}
