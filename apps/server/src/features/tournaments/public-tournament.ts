import type { PublicTournament } from '@streetball/core/contract/tournaments';
import type { Database } from '../../infrastructure/database/database';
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

export async function findPublicTournament(database: Database, id: string): Promise<PublicTournament | undefined> {
  const state = await findTournamentState(database, id);
  return state && buildPublicTournament(database, state);
}
