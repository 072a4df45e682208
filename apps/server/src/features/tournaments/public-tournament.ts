import type { PublicTournament } from '@streetball/core/contract/tournaments';
import type { QueryContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import { anonymizeTournament } from './anonymize-tournament';
import { findEntrants } from './entrants';
import { findTournamentState, type TournamentState } from './tournament-state';

export async function buildPublicTournament(database: Database, state: TournamentState): Promise<PublicTournament> {
  const { entries, removedEntrantIds, startsAt, ...publicFields } = state;
  return {
    ...publicFields,
    startsAt: startsAt.toISOString(),
    entrantCount: entries.length,
    entrants: await findEntrants(database, state),
  };
}

/** What a visitor without an account may see. */
export async function findPublicTournament(context: QueryContext, id: string): Promise<PublicTournament | undefined> {
  const state = await findTournamentState(context.database, id);
  return state && anonymizeTournament(context, await buildPublicTournament(context.database, state));
}
