import type { Tournament } from '@streetball/core/contract/tournaments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { FormTextField } from '../../ui/text-field';
import { NAME_FIELD_PROPS, SizeField, StartField, TOURNAMENT_FIELDS_BY_ERROR_CODE } from './tournament-fields';
import { useCacheTournament, useRouteTournament } from './tournament-queries';

const TITLE = 'Edit tournament';

function EditTournamentForm({ tournament }: { tournament: Tournament }): ReactNode {
  const cacheTournament = useCacheTournament();
  const { id: tournamentId, name, size, startsAt } = tournament;
  const form = useRouteForm('updateTournament', { tournamentId, name, size, startsAt });
  const values = form.watch();
  const { errors } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmission('updateTournament', form, {
    onSuccess(updatedTournament) {
      cacheTournament(updatedTournament);
      navigateBack();
    },
    fieldsByErrorCode: TOURNAMENT_FIELDS_BY_ERROR_CODE,
  });

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Save changes" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} {...NAME_FIELD_PROPS} />
      <StartField
        value={values.startsAt}
        timeZone={tournament.court.timeZone}
        error={errors.startsAt?.message}
        onChange={(value) => form.setValue('startsAt', value, CHANGE_OPTIONS)}
      />
      <SizeField
        value={values.size}
        format={tournament.format}
        error={errors.size?.message}
        onChange={(value) => form.setValue('size', value, CHANGE_OPTIONS)}
      />
    </Screen>
  );
}

function EditRefusal({ tournament }: { tournament: Tournament }): ReactNode {
  return (
    <Screen kind="form" title={TITLE}>
      <EmptyState
        title={ERROR_TEXTS[tournament.isOrganiser ? 'registration_closed' : 'forbidden']}
        message="The organiser can change the name, time and size while registration is open."
      >
        <Button label="Open the tournament" onPress={() => router.dismissTo(`/tournaments/${tournament.id}`)} />
      </EmptyState>
    </Screen>
  );
}

export function EditTournamentScreen(): ReactNode {
  return (
    <QueryScreen query={useRouteTournament()} title={TITLE} kind="form">
      {(tournament) =>
        tournament.isOrganiser && tournament.status === 'registering' ? (
          <EditTournamentForm tournament={tournament} />
        ) : (
          <EditRefusal tournament={tournament} />
        )
      }
    </QueryScreen>
  );
}
