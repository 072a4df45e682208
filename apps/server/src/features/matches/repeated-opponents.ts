import { DAY_MS } from '@streetball/core/rules/durations';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createSystemReport } from '../reports/create-report';

const WINDOW_DAY_COUNT = 7;
const MAX_UNREPORTED_MATCH_COUNT = 5;

/** Raises a report when two opposing players of a just confirmed match have met too often, in any format or team. */
export async function reportRepeatedOpponents(transaction: TransactionContext, matchId: string): Promise<void> {
  const windowStart = new Date(transaction.now.getTime() - WINDOW_DAY_COUNT * DAY_MS);
  const { rows } = await sql<{ matchCount: number }>`
    select count(*) as match_count
    from match_players as player
    join match_players as player_history on player_history.user_id = player.user_id
    join matches on matches.id = player_history.match_id
    join match_players as opponent_history
      on opponent_history.match_id = matches.id and opponent_history.side <> player_history.side
    join match_players as opponent on opponent.match_id = player.match_id and opponent.user_id = opponent_history.user_id
    where player.match_id = ${matchId} and player.side = 'a' and opponent.side = 'b'
      and matches.status = 'confirmed' and matches.closed_at > ${windowStart}
    group by player.user_id, opponent.user_id
    order by match_count desc
    limit 1
  `.execute(transaction.database);

  const matchCount = rows[0]?.matchCount ?? 0;
  if (matchCount <= MAX_UNREPORTED_MATCH_COUNT) return;
  await createSystemReport(transaction, {
    matchId,
    reason: 'repeated_opponents',
    evidence: `Two players in this match have had ${matchCount} matches against each other confirmed in ${WINDOW_DAY_COUNT} days.`,
  });
}
