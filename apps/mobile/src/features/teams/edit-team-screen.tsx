import type { TeamPage } from '@streetball/core/contract/rosters';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { QueryScreen, UnavailableState } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { TeamFields, useTeamForm } from './team-form';
import { useTeamPage } from './team-queries';

const SCREEN_PROPS = { kind: 'form', title: 'Edit team' } as const;

function EditTeamForm({ team }: { team: TeamPage }): ReactNode {
  const { name, homeCourt, isRecruiting } = team;
  const { form, onRefusal } = useTeamForm({ name, isRecruiting, homeCourtId: homeCourt?.id ?? null });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const updateTeam = useApiMutation('updateTeam', {
    onSuccess() {
      markSaved();
      navigateBack();
    },
    onRefusal,
  });
  const submitForm = form.handleSubmit((details) => updateTeam.mutate({ teamId: team.id, ...details }));
  return (
    <Screen
      {...SCREEN_PROPS}
      gap={20}
      footer={<Button label="Save changes" isLoading={updateTeam.isPending} onPress={() => void submitForm()} />}
    >
      <TeamFields form={form} initialCourt={homeCourt} />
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
            <UnavailableState title={ERROR_TEXTS.forbidden} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
