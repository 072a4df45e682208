import { HOUR_MS } from '@streetball/core/rules/durations';
import { sql } from 'kysely';
import { confirmMatch } from '../../src/features/matches/confirm-match';
import { lockMatch } from '../../src/features/matches/match-lock';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import { getDemoTime, type DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';
import { createDemoMatch, type DemoCompetitorName } from './demo-match';
import { DEMO_PLAYER_RESULTS, DEMO_TEAM_RESULTS, type DemoResult } from './demo-results';

/** Oldest first, because each rating change depends on the earlier ones. */
function listResults(): { courtName: DemoCourtName; result: DemoResult<DemoCompetitorName> }[] {
  return [DEMO_PLAYER_RESULTS, DEMO_TEAM_RESULTS]
    .flatMap((resultsByCourt) => Object.entries<DemoResult<DemoCompetitorName>[]>(resultsByCourt))
    .flatMap(([courtName, results]) => results.map((result) => ({ courtName: courtName as DemoCourtName, result })))
    .sort((left, right) => right.result[0] - left.result[0]);
}

/** Months of history would otherwise greet each demo account as unread. */
async function markHistoryRead({ context, now }: DemoContext): Promise<void> {
  const { database } = context;
  await database.updateTable('matchPlayers').set({ hasSeenResult: true }).execute();
  await database.updateTable('notifications').set({ readAt: now }).where('category', '=', 'ranked').execute();
  await sql`
    update channel_members set last_read_sequence_number = channels.last_sequence_number
    from channels where channels.id = channel_id and channels.kind = 'match'
  `.execute(database);
}

export async function createDemoMatchHistory(demo: DemoContext): Promise<void> {
  for (const { courtName, result } of listResults()) {
    const [ageDayCount, winnerName, loserName, winnerScore, loserScore] = result;
    const scheduledAt = getDemoTime(demo, -ageDayCount, 15 + (ageDayCount % 5));
    demo.clock.setTime(scheduledAt);
    const matchId = await createDemoMatch(demo, [winnerName, loserName], courtName, scheduledAt);

    demo.clock.advanceTime(HOUR_MS);
    const confirmation = { score: { a: winnerScore, b: loserScore }, method: 'agreement' } as const;
    await runTransaction(demo.context, async (transaction) =>
      confirmMatch(transaction, await lockMatch(transaction, matchId), confirmation),
    );
  }
  await markHistoryRead(demo);
}
