import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { ServerContext } from '../../src/infrastructure/context';
import type { Viewer } from '../../src/infrastructure/session';
import type { AdjustableClock } from '../adjustable-clock';
import { DEMO_TIME_ZONE, type DemoPlayerName } from './demo-accounts';
import type { DemoCourtName } from './demo-courts';

/** Demo data is written through the use cases. To create history, set `clock` to a past time first. */
export interface DemoContext {
  context: ServerContext;
  /** The clock of `context`. It is reset to `now` before each loader. */
  clock: AdjustableClock;
  now: Date;
  players: Record<DemoPlayerName, Viewer>;
  courtIds: Record<DemoCourtName, string>;
}

/** Returns a wall-clock time in the demo city, `dayOffset` days from today. */
export function getDemoTime({ now }: DemoContext, dayOffset: number, hours: number, minutes = 0): Date {
  const day = addDays(new TZDate(now, DEMO_TIME_ZONE), dayOffset);
  return new Date(set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime());
}
