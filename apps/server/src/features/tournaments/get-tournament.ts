import type { Tournament } from '@streetball/core/contract/tournaments';
import { getRegistrationClosureReason } from '@streetball/core/rules/tournaments';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { anonymizeTournament } from './anonymize-tournament';
import { buildPublicTournament } from './public-tournament';
import { findCandidates, getCandidateRefusalReason, getViewerRefusalReason } from './registration-rules';
import { findPlayerEntry, getTournamentState } from './tournament-state';

export async function getTournament(context: QueryContext, viewer: Viewer, tournamentId: string): Promise<Tournament> {
  const { database, now } = context;
  const state = await getTournamentState(database, tournamentId);
  const ownEntry = findPlayerEntry(state, viewer.id);
  const refusalReason = ownEntry ? null : await getViewerRefusalReason(context, viewer, state);
  const candidates = ownEntry || refusalReason ? [] : await findCandidates(context, viewer, state);
  const isOrganiser = state.organiser.id === viewer.id;
  const isOutsider = !isOrganiser && !ownEntry && !viewer.isModerator;
  const tournament = await buildPublicTournament(database, state);
  return {
    ...(isOutsider ? await anonymizeTournament(context, tournament) : tournament),
    isOrganiser,
    ownEntrantId: ownEntry?.entrantId ?? null,
    canWithdraw: ownEntry?.representativeId === viewer.id && !getRegistrationClosureReason(state, now),
    registrationRefusalReason: refusalReason,
    registrationOptions: candidates.map((candidate) => ({
      entrantId: candidate.entrantId,
      name: candidate.name,
      refusalReason: getCandidateRefusalReason(state, candidate),
    })),
  };
}
