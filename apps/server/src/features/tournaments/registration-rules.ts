import { getRosterRefusalReason, type RosterRefusalReason } from '@streetball/core/rules/teams';
import { getRegistrationClosureReason, type RegistrationRefusalReason } from '@streetball/core/rules/tournaments';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { isBlockedBetween } from '../blocks/block-queries';
import { findCaptainedRosters, getMemberIds } from '../teams/roster-queries';
import { findPlayerEntry, type TournamentState } from './tournament-state';

/** A player or team that the viewer may act for. */
export interface Candidate {
  entrantId: string;
  name: string;
  playerIds: string[];
  rosterRefusalReason: RosterRefusalReason | null;
}

export async function findCandidates(
  context: QueryContext,
  viewer: Viewer,
  tournament: TournamentState,
): Promise<Candidate[]> {
  if (tournament.format === '1v1') {
    return [{ entrantId: viewer.id, name: viewer.displayName, playerIds: [viewer.id], rosterRefusalReason: null }];
  }
  const rosters = await findCaptainedRosters(context, viewer.id);
  return rosters.map((roster) => ({
    entrantId: roster.id,
    name: roster.name,
    playerIds: getMemberIds(roster),
    rosterRefusalReason: getRosterRefusalReason(roster.members),
  }));
}

/** The reasons that apply to every candidate of the viewer. A block gives `forbidden`, which does not reveal it. */
export async function getViewerRefusalReason(
  { database, now }: QueryContext,
  viewer: Viewer,
  tournament: TournamentState,
): Promise<RegistrationRefusalReason | null> {
  const closureReason = getRegistrationClosureReason(tournament, now);
  if (closureReason) return closureReason;
  if (viewer.isUnderSixteen) return 'ranked_age_required';
  if (await isBlockedBetween(database, viewer.id, tournament.organiser.id)) return 'forbidden';
  return tournament.entries.length >= tournament.size ? 'tournament_full' : null;
}

export function getCandidateRefusalReason(
  tournament: TournamentState,
  candidate: Candidate,
): RegistrationRefusalReason | null {
  if (tournament.removedEntrantIds.includes(candidate.entrantId)) return 'removed_from_tournament';
  if (candidate.playerIds.some((playerId) => findPlayerEntry(tournament, playerId))) return 'player_already_entered';
  return candidate.rosterRefusalReason;
}
