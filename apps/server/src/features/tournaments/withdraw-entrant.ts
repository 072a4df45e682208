import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Tournament } from '@streetball/core/contract/tournaments';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { deleteUnseededEntry } from './entries';
import { getTournament } from './get-tournament';
import { assertRegistrationOpen, changeTournament } from './tournament-lock';
import { notifyPlayers } from './tournament-notifications';
import { findEntry } from './tournament-state';

export function withdrawEntrant(
  context: ServerContext,
  viewer: Viewer,
  { tournamentId, entrantId }: RouteParsedInput<'withdrawEntrant'>,
): Promise<Tournament> {
  return runTransaction(context, async (transaction) => {
    await changeTournament(transaction, tournamentId, async (tournament) => {
      const entry = findEntry(tournament, entrantId);
      if (!entry) return;
      if (entry.representativeId !== viewer.id) {
        throw new ApiError('forbidden', `Only the player or the team's captain may withdraw entrant ${entrantId}`);
      }
      assertRegistrationOpen(tournament, transaction.now);
      await deleteUnseededEntry(transaction, tournament, entrantId);
      const teammateIds = entry.playerIds.filter((playerId) => playerId !== viewer.id);
      await notifyPlayers(transaction, tournament, teammateIds, 'Your captain withdrew your team.');
    });
    return getTournament(transaction, viewer, tournamentId);
  });
}
