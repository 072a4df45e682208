import { ApiError } from '@streetball/core/contract/api-error';
import { MIN_ENTRANT_COUNT } from '@streetball/core/rules/bracket';
import { sortBySeed } from '@streetball/core/rules/tournaments';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { findRatedEntries } from './entrants';
import { getTournamentState, type TournamentState } from './tournament-state';

export function assertEnoughEntrants(entrantCount: number): void {
  if (entrantCount >= MIN_ENTRANT_COUNT) return;
  throw new ApiError(
    'too_few_entrants',
    `A bracket needs ${MIN_ENTRANT_COUNT} entrants, but would have ${entrantCount}`,
  );
}

/** Seeds `tournament.entries` by their current ratings, and returns the state with the resulting bracket. */
export async function seedBracket(
  { database }: TransactionContext,
  tournament: TournamentState,
): Promise<TournamentState> {
  const entrantIds = sortBySeed(await findRatedEntries(database, tournament)).map((entry) => entry.entrantId);
  await database
    .updateTable('tournamentEntries')
    .set({ seed: sql`array_position(${entrantIds}::uuid[], entrant_id)` })
    .where('tournamentId', '=', tournament.id)
    .execute();
  return getTournamentState(database, tournament.id);
}
