import { MAX_ROSTER_SIZE } from '@streetball/core/rules/teams';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { findCourt } from '../courts/court-queries';
import { getCompetitor } from '../ratings/competitors';
import { formatCount } from './page-text';
import type { Page } from './send-page';

/** Members are counted and never named, so that the absence of a name cannot reveal a player under 16. */
export async function buildTeamPage({ database }: QueryContext, teamId: string): Promise<Page | undefined> {
  const team = await database
    .selectFrom('teams')
    .select(['name', 'homeCourtId', 'isRecruiting'])
    .select(
      sql<number>`(select count(*) from team_members where team_id = teams.id and status = 'active')`.as('memberCount'),
    )
    .where('id', '=', teamId)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
  if (!team) return undefined;

  const { rating, winCount, lossCount } = await getCompetitor(database, '3v3', teamId);
  const homeCourt = team.homeCourtId === null ? undefined : await findCourt(database, team.homeCourtId);
  const facts = [formatCount(team.memberCount, 'player'), `Rating ${rating}`];
  if (team.isRecruiting) facts.push('Recruiting');
  return {
    template: 'team',
    path: `/teams/${teamId}`,
    title: team.name,
    description: facts.join(' · '),
    opensApp: true,
    values: { team, homeCourt, rating, winCount, lossCount, maxRosterSize: MAX_ROSTER_SIZE },
  };
}
