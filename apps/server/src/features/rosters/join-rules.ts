import type { TeamJoinRefusalReason } from '@streetball/core/contract/rosters';
import { MAX_JOIN_REQUEST_COUNT, type MemberStatus } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { isBlockedBetween } from '../blocks/block-queries';
import { buildCompetitorSql } from '../matches/match-conditions';
import { hasOpenOfferOrRequest } from '../offers/apply-roster-change';
import { countMembers, findMemberTeamIds, hasReachedTeamLimit, isRosterFull } from '../teams/memberships';
import type { Roster } from '../teams/roster-queries';
import { hasActiveTournamentEntry } from '../tournaments/tournament-summaries';

/** The teams that this team meets in a match that is neither confirmed nor void. */
async function findOpenOpponentIds({ database }: QueryContext, teamId: string): Promise<string[]> {
  const matches = await database
    .selectFrom('matches')
    .select(['competitorIdA', 'competitorIdB'])
    .where('closedAt', 'is', null)
    .where(buildCompetitorSql('3v3', teamId))
    .execute();
  return matches.map((match) => (match.competitorIdA === teamId ? match.competitorIdB : match.competitorIdA));
}

/** Returns why the player cannot become an active member, apart from the size of the roster. */
export async function getMembershipRefusalReason(
  context: QueryContext,
  teamId: string,
  player: Viewer,
): Promise<TeamJoinRefusalReason | null> {
  if (await hasReachedTeamLimit(context.database, player.id)) return 'team_limit_reached';
  const opponentIds = await findOpenOpponentIds(context, teamId);
  const playerTeamIds = await findMemberTeamIds(context.database, player.id);
  if (opponentIds.some((opponentId) => playerTeamIds.includes(opponentId))) return 'rosters_overlap';
  if (!player.isUnderSixteen) return null;

  const isInRankedPlay =
    opponentIds.length > 0 ||
    (await hasOpenOfferOrRequest(context, teamId)) ||
    (await hasActiveTournamentEntry(context, teamId));
  return isInRankedPlay ? 'team_in_ranked_play' : null;
}

/** Returns why the viewer cannot accept an invitation or ask to join. A block reads as a team that is not recruiting. */
export async function getJoinRefusalReason(
  context: QueryContext,
  roster: Roster,
  viewer: Viewer,
  viewerStatus: MemberStatus | null,
): Promise<TeamJoinRefusalReason | null> {
  const { database } = context;
  if (viewerStatus === 'active' || viewerStatus === 'requested') return null;
  // An invitation outlives its captain, so the block with the present captain is checked for an invitee too.
  if (await isBlockedBetween(database, viewer.id, roster.captainId)) return 'team_not_recruiting';
  if (viewerStatus === null) {
    const isOpenToRequest =
      roster.isRecruiting && (await countMembers(database, roster.id, ['requested'])) < MAX_JOIN_REQUEST_COUNT;
    if (!isOpenToRequest) return 'team_not_recruiting';
    if (await isRosterFull(database, roster.id)) return 'roster_full';
  }
  return getMembershipRefusalReason(context, roster.id, viewer);
}
