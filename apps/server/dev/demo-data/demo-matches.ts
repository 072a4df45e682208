import { HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { submitClaim } from '../../src/features/matches/submit-claim';
import { getDemoTime, type DemoContext } from './demo-context';
import { createDemoMatch } from './demo-match';

export async function createDemoMatches(demo: DemoContext): Promise<void> {
  const { context, clock, now, players } = demo;
  const getRelativeTime = (offsetMs: number): Date =>
    roundToNearestMinutes(now.getTime() + offsetMs, { nearestTo: 15, roundingMethod: 'floor' });

  const lastEvening = getDemoTime(demo, -1, 18, 30);
  clock.setTime(new Date(lastEvening.getTime() + HOUR_MS));
  // Confirming this score takes the crown.
  const submittedId = await createDemoMatch(demo, ['Lefty', 'JayRock'], 'Riverside Park', lastEvening);
  await submitClaim(context, players.Lefty, submittedId, { a: 17, b: 21 });
  const disputedId = await createDemoMatch(demo, ['Ace', 'Buckets'], 'Mural Courts', lastEvening);
  await submitClaim(context, players.Ace, disputedId, { a: 21, b: 18 });
  await submitClaim(context, players.Buckets, disputedId, { a: 19, b: 21 });

  clock.setTime(getRelativeTime(-3 * HOUR_MS));
  await createDemoMatch(demo, ['DreDay', 'JayRock'], 'Riverside Park', getRelativeTime(-45 * MINUTE_MS));
  await createDemoMatch(demo, ['Kobi O', 'NiaHoops'], 'Lincoln Rec Center', getRelativeTime(2 * HOUR_MS));
  await createDemoMatch(demo, ['JayRock', 'Big Sol'], 'The Cage', getDemoTime(demo, 1, 19, 30));
  await createDemoMatch(demo, ['Riverside Kings', 'No Fouls'], 'Mural Courts', getDemoTime(demo, 3, 17));
  await createDemoMatch(demo, ['MikaB', 'TJay'], 'Riverside Park', getDemoTime(demo, 2, 18));
}
