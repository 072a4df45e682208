import { ApiError } from '@streetball/core/contract/api-error';
import type { TeamPage } from '@streetball/core/contract/rosters';
import { getRosterRefusalReason } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildCompetitorSql } from '../matches/match-conditions';
import { listMatchHistory } from '../matches/match-lists';
import { findMatchSummaries } from '../matches/match-summaries';
import { getRatingOverview } from '../ratings/rating-overview';
import { findRosters, isMember, type Roster } from '../teams/roster-queries';
import { findTeamTitles } from '../tournaments/titles';
import { getJoinRefusalReason } from './join-rules';
import { findTeamViews } from './team-views';

const OPEN_MATCH_COUNT = 20;
const HISTORY_MATCH_COUNT = 5;

/** Ignores blocks, which a missing Challenge button would disclose. `getOfferOptions` gives the viewer's refusal. */
function isChallengeable(viewer: Viewer, roster: Roster): boolean {
  return !viewer.isUnderSixteen && !isMember(roster, viewer.id) && getRosterRefusalReason(roster.members) === null;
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
    canChallenge: roster !== undefined && isChallengeable(viewer, roster),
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
