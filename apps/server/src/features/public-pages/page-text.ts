import { tz } from '@date-fns/tz';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { format } from 'date-fns';

export interface StatusTag {
  label: string;
  tone: 'accent' | 'success' | 'danger' | 'neutral';
}

export interface CourtTime {
  weekday: string;
  date: string;
  time: string;
}

/** A link preview is cached for days, so a page never says "today". */
export function formatCourtTime(instant: Date | string, timeZone: string): CourtTime {
  const options = { in: tz(timeZone) };
  return {
    weekday: format(instant, 'EEE', options),
    date: format(instant, 'MMM d', options),
    time: format(instant, 'h:mm a', options),
  };
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function listCourtFacts({ isIndoor, hoopCount }: CourtSummary): string[] {
  const facts: string[] = [];
  if (isIndoor !== null) facts.push(isIndoor ? 'Indoor' : 'Outdoor');
  if (hoopCount !== null) facts.push(formatCount(hoopCount, 'hoop'));
  return facts;
}

export function buildDirectionsUrl({ lat, lng }: CourtSummary): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
