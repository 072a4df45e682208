import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** "Sun, Jan 10, 3:00 PM". For stored text, such as a notification, in which "today" would become false. */
export function formatCourtTime(time: Date, timeZone: string): string {
  return format(time, 'EEE, MMM d, h:mm a', { in: tz(timeZone) });
}
