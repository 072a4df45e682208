import type { TeamListItem } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useProfile } from '../auth/account-provider';
import { CompetitorCardsSkeleton } from './competitor-cards-skeleton';
import { InvitationButtons } from './invitation-buttons';
import { TeamCard } from './team-card';
import { useMyTeams } from './team-queries';

const RECRUITING_LABEL = 'Find a team that’s recruiting';

const SECTIONS = [
  { status: 'invited', title: 'Invites' },
  { status: 'active', title: 'My teams' },
  { status: 'requested', title: 'Waiting on the captain' },
] as const;

const openCreateTeam = (): void => router.push('/teams/new');
const openRecruitingTeams = (): void => router.push('/teams/recruiting');

function TeamSections({ teams }: { teams: TeamListItem[] }): ReactNode {
  const { isUnderSixteen } = useProfile();
  if (teams.length === 0) {
    const benefit = isUnderSixteen ? 'plan your games in the team chat' : 'take on 3v3 offers nearby';
    return (
      <EmptyState title="You need two more" message={`Start a team, invite your people and ${benefit}.`}>
        <Button label="Create team" onPress={openCreateTeam} />
        <Button label={RECRUITING_LABEL} variant="link" onPress={openRecruitingTeams} />
      </EmptyState>
    );
  }
  return (
    <>
      {SECTIONS.map(({ status, title }) => {
        const sectionTeams = teams.filter((team) => team.viewerStatus === status);
        if (sectionTeams.length === 0) return null;
        return (
          <Section key={status} title={title} gap={10}>
            {sectionTeams.map((team) => (
              <TeamCard key={team.id} team={team}>
                {status === 'invited' && <InvitationButtons team={team} size="small" />}
              </TeamCard>
            ))}
          </Section>
        );
      })}
      <ListCard>
        <ListRow
          icon={UserPlusIcon}
          title={RECRUITING_LABEL}
          subtitle="You can be on more than one"
          onPress={openRecruitingTeams}
        />
      </ListCard>
    </>
  );
}

export function TeamsScreen(): ReactNode {
  const query = useMyTeams();
  // The empty state has its own button.
  const hasCreateButton = query.data?.teams.length !== 0;
  return (
    <Screen
      kind="tab"
      title="Teams"
      gap={20}
      onRefresh={query.refetch}
      actions={
        hasCreateButton && <IconButton label="Create team" icon={PlusIcon} variant="primary" onPress={openCreateTeam} />
      }
    >
      <QueryView query={query} skeleton={<CompetitorCardsSkeleton kind="team" />}>
        {({ teams }) => <TeamSections teams={teams} />}
      </QueryView>
    </Screen>
  );
}
