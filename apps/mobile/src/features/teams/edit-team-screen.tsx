import type { TeamPage } from '@streetball/core/contract/rosters';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useFormSubmission } from '../../api/use-form-submission';
import { useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { TEAM_FIELDS_BY_ERROR_CODE, TeamFields } from './team-fields';
import { useTeamPage } from './team-queries';

const SCREEN_PROPS = { kind: 'form', title: 'Edit team' } as const;

function EditTeamForm({ team }: { team: TeamPage }): ReactNode {
  const { name, homeCourt, isRecruiting } = team;
  const form = useRouteForm('updateTeam', { teamId: team.id, name, isRecruiting, homeCourtId: homeCourt?.id ?? null });
  const { submitForm, isSubmitting } = useFormSubmission('updateTeam', form, {
    onSuccess: navigateBack,
    fieldsByErrorCode: TEAM_FIELDS_BY_ERROR_CODE,
  });
  return (
    <Screen
      {...SCREEN_PROPS}
      gap={20}
      footer={<Button label="Save changes" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <TeamFields initialCourt={homeCourt} />
      </FormProvider>
    </Screen>
  );
}

export function EditTeamScreen(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <QueryScreen query={useTeamPage(teamId)} {...SCREEN_PROPS}>
      {(team) =>
        team.isCaptain ? (
          <EditTeamForm team={team} />
        ) : (
          <Screen {...SCREEN_PROPS}>
            <EmptyState title={ERROR_TEXTS.forbidden} message="Only the captain can edit a team.">
              <Button label="Open the team" onPress={() => router.dismissTo(`/teams/${team.id}`)} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
