import type { TeamListItem } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { LocationNeededState } from '../location/location-needed-state';
import { useNearbyCenter } from '../location/use-nearby-center';
import { CompetitorCardsSkeleton } from './competitor-cards-skeleton';
import { TeamCard } from './team-card';
import { useJoinTeam } from './team-queries';

function RecruitingTeamCard({ team }: { team: TeamListItem }): ReactNode {
  const joinTeam = useJoinTeam();
  return (
    <TeamCard team={team}>
      {team.viewerStatus === null && (
        <Button
          label="Ask to join"
          accessibilityLabel={`Ask to join ${team.name}`}
          variant="secondary"
          size="small"
          isLoading={joinTeam.isPending}
          onPress={() => joinTeam.mutate({ teamId: team.id })}
        />
      )}
    </TeamCard>
  );
}

export function RecruitingTeamsScreen(): ReactNode {
  const position = useNearbyCenter() ?? {};
  const query = useApiQuery('listRecruitingTeams', position, { topics: ['account:teams'], keepsPreviousData: true });
  return (
    <Screen title="Recruiting nearby" gap={10} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CompetitorCardsSkeleton kind="team" />}>
        {({ center, teams }) => {
          if (!center) return <LocationNeededState subject="teams" />;
          if (teams.length > 0) return teams.map((team) => <RecruitingTeamCard key={team.id} team={team} />);
          return (
            <EmptyState title="No one’s recruiting" message="Start your own team and let nearby players find you.">
              <Button label="Create team" onPress={() => router.replace('/teams/new')} />
            </EmptyState>
          );
        }}
      </QueryView>
    </Screen>
  );
}
