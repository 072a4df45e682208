import type { Entrant } from '@streetball/core/contract/tournaments';
import { sortBySeed } from '@streetball/core/rules/tournaments';
import type { Database } from '../../infrastructure/database/database';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';
import type { Entry, TournamentState } from './tournament-state';

/** The entries with their current names and ratings, in the order of `tournament.entries`. */
export async function findRatedEntries(database: Database, tournament: TournamentState): Promise<(Entry & Entrant)[]> {
  const entrantIds = tournament.entries.map((entry) => entry.entrantId);
  const competitors = await findCompetitors(database, tournament.format, entrantIds);
  return tournament.entries.map((entry) => {
    const { id, name, rating } = pickCompetitor(competitors, entry.entrantId);
    return { id, name, rating, ...entry };
  });
}

/** In seed order. Before the start, that is the order which the current ratings would give. */
export async function findEntrants(database: Database, tournament: TournamentState): Promise<Entrant[]> {
  const entries = await findRatedEntries(database, tournament);
  const seededEntries = tournament.bracket.length > 0 ? entries : sortBySeed(entries);
  return seededEntries.map(({ id, name, rating }) => ({ id, name, rating }));
}
