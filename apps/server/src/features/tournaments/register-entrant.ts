import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Tournament } from '@streetball/core/contract/tournaments';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { lockTeams } from '../teams/team-lock';
import { insertEntry } from './entries';
import { getTournament } from './get-tournament';
import { findCandidates, getCandidateRefusalReason, getViewerRefusalReason } from './registration-rules';
import { changeTournament } from './tournament-lock';
import { notifyPlayers } from './tournament-notifications';
import { findEntry } from './tournament-state';

export function registerEntrant(
  context: ServerContext,
  viewer: Viewer,
  { tournamentId, entrantId }: RouteParsedInput<'registerEntrant'>,
): Promise<Tournament> {
  return runTransaction(context, async (transaction) => {
    // Matches no row when the entrant is a player.
    await lockTeams(transaction, [entrantId]);
    await changeTournament(transaction, tournamentId, async (tournament) => {
      const candidates = await findCandidates(transaction, viewer, tournament);
      const candidate = candidates.find((option) => option.entrantId === entrantId);
      if (!candidate) {
        throw new ApiError(
          'forbidden',
          `entrantId must be the viewer in 1v1 or a captained team in 3v3, received ${entrantId}`,
        );
      }
      if (findEntry(tournament, entrantId)) return;

      const reason =
        (await getViewerRefusalReason(transaction, viewer, tournament)) ??
        getCandidateRefusalReason(tournament, candidate);
      if (reason) throw new ApiError(reason, `Entrant ${entrantId} cannot enter tournament ${tournamentId}: ${reason}`);

      await insertEntry(transaction, tournament, candidate);
      const teammateIds = candidate.playerIds.filter((playerId) => playerId !== viewer.id);
      await notifyPlayers(transaction, tournament, teammateIds, 'Your captain entered your team.');
    });
    return getTournament(transaction, viewer, tournamentId);
  });
}
