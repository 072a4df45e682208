import type { AvailabilitySlot, MatchupOutlook } from '@streetball/core/rules/offers';
import { formatShortDay, formatTime } from '../../ui/time';

export const OUTLOOK_TEXTS: Record<MatchupOutlook, string> = {
  favored: 'You’re favoured',
  even: 'Even match',
  tough: 'Tough',
};

/** "Sat 2–5 PM", "Today 11:30 AM–1 PM" or "Jan 17, 12–4 PM". */
export function formatSlot(slot: AvailabilitySlot, timeZone: string, now: Date): string {
  const [fromTime, fromPeriod] = formatTime(slot.from, timeZone).replace(':00', '').split(' ');
  const toText = formatTime(slot.to, timeZone).replace(':00', '');
  const fromText = toText.endsWith(` ${fromPeriod}`) ? fromTime : `${fromTime} ${fromPeriod}`;
  const day = formatShortDay(slot.from, timeZone, now);
  const endsWithDigit = /\d$/.test(day);
  return `${day}${endsWithDigit ? ',' : ''} ${fromText}–${toText}`;
}
