import type { Tournament } from '@streetball/core/contract/tournaments';
import { formatCalendarDate } from '../../ui/time';
import { getWallClock } from '../../ui/wall-clock';

export const AGE_REFUSAL_TEXT = 'Tournaments are 16+';

export function getEntrantKind({ format }: Pick<Tournament, 'format'>): 'player' | 'team' {
  return format === '1v1' ? 'player' : 'team';
}

/** "Jan 4, 2027", in the court's time zone. */
export function formatStartDate({ startsAt, court }: Pick<Tournament, 'startsAt' | 'court'>): string {
  return formatCalendarDate(getWallClock(startsAt, court.timeZone).date, 'MMM d, yyyy');
}

export function getTournamentLink({ id, name, format, court }: Tournament): { path: string; message: string } {
  return { path: `/tournaments/${id}`, message: `${name}: ${format} tournament at ${court.name}` };
}
