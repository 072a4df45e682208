import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';

/** Counts from the first occurrence, so a local time that a daylight-saving change skips shifts one week only. */
export function calculateOccurrenceStart(firstStartsAt: Date, weekIndex: number, timeZone: string): Date {
  return new Date(addWeeks(new TZDate(firstStartsAt, timeZone), weekIndex).getTime());
}
