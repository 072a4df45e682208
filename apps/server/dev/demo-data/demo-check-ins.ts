import { tz } from '@date-fns/tz';
import { BUSY_HOURS_WINDOW_DAYS } from '@streetball/core/rules/busy-hours';
import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';
import { checkIn } from '../../src/features/check-ins/check-in';
import { getCourt } from '../../src/features/courts/court-queries';
import { DEMO_TIME_ZONE, type DemoPlayerName } from './demo-accounts';
import { getDemoTime, type DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';

const CHECK_INS: [DemoCourtName, DemoPlayerName[]][] = [
  ['Riverside Park', ['Zee', 'Moe', 'Lil Theo']],
  ['Reservoir Courts', ['Old Man Winter', 'Coach Lou', 'Ref Rae']],
];

/** A court and its player count at the busiest hour. */
const PEAK_PLAYER_COUNTS: [DemoCourtName, number][] = [
  ['Riverside Park', 14],
  ['The Cage', 10],
  ['Lincoln Rec Center', 18],
  ['Mural Courts', 7],
];

/** The percentage of the peak in each hour of the day. */
const WEEKDAY_LOAD = [0, 0, 0, 0, 0, 0, 5, 15, 10, 5, 10, 15, 30, 25, 20, 35, 55, 75, 95, 100, 70, 35, 5, 0];
const WEEKEND_LOAD = [0, 0, 0, 0, 0, 0, 0, 10, 30, 60, 90, 100, 80, 65, 60, 70, 75, 60, 45, 30, 20, 10, 0, 0];

/** Written directly, because replaying eight weeks of check-ins would take minutes. */
async function insertHourlyCounts(demo: DemoContext, courtId: string, peakPlayerCount: number): Promise<void> {
  const options = { in: tz(DEMO_TIME_ZONE) };
  const rows = Array.from({ length: BUSY_HOURS_WINDOW_DAYS }, (_, dayIndex) => {
    const day = getDemoTime(demo, -1 - dayIndex, 12);
    const dayFactor = 0.7 + 0.05 * ((dayIndex * 3) % 7);
    return (isWeekend(day, options) ? WEEKEND_LOAD : WEEKDAY_LOAD).map((percentage, localHour) => ({
      courtId,
      localDate: format(day, 'yyyy-MM-dd', options),
      localHour,
      playerCount: Math.round((peakPlayerCount * dayFactor * percentage) / 100),
    }));
  });
  await demo.context.database
    .insertInto('courtHourlyCounts')
    .values(rows.flat().filter((row) => row.playerCount > 0))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function createDemoCheckIns(demo: DemoContext): Promise<void> {
  const { context, players, courtIds } = demo;
  for (const [courtName, playerNames] of CHECK_INS) {
    const { id, lat, lng } = await getCourt(context.database, courtIds[courtName]);
    for (const name of playerNames) await checkIn(context, players[name], { courtId: id, lat, lng });
  }
  for (const [courtName, peakPlayerCount] of PEAK_PLAYER_COUNTS) {
    await insertHourlyCounts(demo, courtIds[courtName], peakPlayerCount);
  }
}
