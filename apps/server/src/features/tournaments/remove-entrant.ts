import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Tournament } from '@streetball/core/contract/tournaments';
import { hasAnyResult } from '@streetball/core/rules/bracket';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { markEntryRemoved } from './entries';
import { assertEnoughEntrants, seedBracket } from './seed-bracket';
import { assertNotCancelled, changeOwnTournament } from './tournament-lock';
import { notifyPlayers, notifySeeding } from './tournament-notifications';
import { findEntry } from './tournament-state';

export function removeEntrant(
  context: ServerContext,
  viewer: Viewer,
  { tournamentId, entrantId }: RouteParsedInput<'removeEntrant'>,
): Promise<Tournament> {
  return changeOwnTournament(context, viewer, tournamentId, async (transaction, tournament) => {
    assertNotCancelled(tournament);
    const entry = findEntry(tournament, entrantId);
    if (!entry) return;
    if (hasAnyResult(tournament.bracket)) {
      throw new ApiError('seeding_locked', `Tournament ${tournamentId} has a result; record a forfeit instead`);
    }
    await markEntryRemoved(transaction, tournamentId, entrantId);
    const removedPlayerIds = entry.playerIds.filter((playerId) => playerId !== viewer.id);
    await notifyPlayers(transaction, tournament, removedPlayerIds, 'The organiser removed your entry.');
    if (tournament.status === 'registering') return;

    const entries = tournament.entries.filter((other) => other !== entry);
    assertEnoughEntrants(entries.length);
    const reseededTournament = await seedBracket(transaction, { ...tournament, entries });
    await notifySeeding(transaction, reseededTournament, 'The bracket was redrawn.');
  });
}
