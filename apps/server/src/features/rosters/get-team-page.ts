import { ApiError } from '@streetball/core/contract/api-error';
import type { TeamPage } from '@streetball/core/contract/rosters';
import { getRosterRefusalReason } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildCompetitorSql } from '../matches/match-conditions';
import { listMatchHistory } from '../matches/match-lists';
import { findMatchSummaries } from '../matches/match-summaries';
import { createSide } from '../offers/offer-sides';
import { isOpponentAvailable, loadPairingFacts } from '../offers/pairing';
import { getRatingOverview } from '../ratings/rating-overview';
import { findRosters, isMember, type Roster } from '../teams/roster-queries';
import { findTeamTitles } from '../tournaments/titles';
import { getJoinRefusalReason } from './join-rules';
import { findTeamViews } from './team-views';

const OPEN_MATCH_COUNT = 20;
const HISTORY_MATCH_COUNT = 5;

/** Whether the team can be challenged. Create Offer explains what the viewer lacks, such as a team of their own. */
async function isChallengeable(context: QueryContext, viewer: Viewer, roster: Roster): Promise<boolean> {
  if (isMember(roster, viewer.id)) return false;
  const side = createSide(roster.captainId, roster.id, []);
  return isOpponentAvailable(await loadPairingFacts(context, viewer.id, [side]), side);
}

export async function getTeamPage(context: QueryContext, viewer: Viewer, teamId: string): Promise<TeamPage> {
  const [view] = await findTeamViews(context, viewer, [teamId]);
  if (!view) throw new ApiError('not_found', `Team ${teamId} does not exist`);
  // An archived team has no roster.
  const [roster] = await findRosters(context, [teamId]);

  return {
    ...view,
    ...(await getRatingOverview(context, '3v3', teamId)),
    rosterRefusalReason: roster && isMember(roster, viewer.id) ? getRosterRefusalReason(roster.members) : null,
    joinRefusalReason: roster
      ? await getJoinRefusalReason(context, roster, viewer, view.viewerStatus)
      : 'team_not_recruiting',
    canChallenge: roster !== undefined && (await isChallengeable(context, viewer, roster)),
    titles: await findTeamTitles(context.database, teamId),
    openMatches: await findMatchSummaries(context, viewer, (query) =>
      query
        .where(buildCompetitorSql('3v3', teamId))
        .where('closedAt', 'is', null)
        .orderBy('scheduledAt')
        .limit(OPEN_MATCH_COUNT),
    ),
    history: await listMatchHistory(context, viewer, { kind: 'team', id: teamId }, HISTORY_MATCH_COUNT),
  };
}
