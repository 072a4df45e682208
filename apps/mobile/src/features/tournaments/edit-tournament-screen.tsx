import type { Tournament } from '@streetball/core/contract/tournaments';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { QueryScreen, UnavailableState } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { FormTextField } from '../../ui/text-field';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { createFieldRefusalHandlers, NAME_FIELD_PROPS, SizeField, StartField } from './tournament-fields';
import { useCacheTournament, useRouteTournament } from './tournament-queries';

const TITLE = 'Edit tournament';

function EditTournamentForm({ tournament }: { tournament: Tournament }): ReactNode {
  const cacheTournament = useCacheTournament();
  const { id: tournamentId, name, size, startsAt } = tournament;
  const form = useRouteForm('updateTournament', { tournamentId, name, size, startsAt });
  const values = form.watch();
  const { errors, isDirty } = form.formState;
  const markSaved = useDiscardGuard(isDirty);
  const updateTournament = useApiMutation('updateTournament', {
    onSuccess(updatedTournament) {
      cacheTournament(updatedTournament);
      markSaved();
      navigateBack();
    },
    onRefusal: createFieldRefusalHandlers(form.setError),
  });
  const submitForm = form.handleSubmit((input) => updateTournament.mutate(input));

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Save changes" isLoading={updateTournament.isPending} onPress={() => void submitForm()} />}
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

export function EditTournamentScreen(): ReactNode {
  return (
    <QueryScreen query={useRouteTournament()} title={TITLE} kind="form">
      {(tournament) =>
        tournament.isOrganiser && tournament.status === 'registering' ? (
          <EditTournamentForm tournament={tournament} />
        ) : (
          <Screen kind="form" title={TITLE}>
            <UnavailableState title={ERROR_TEXTS[tournament.isOrganiser ? 'registration_closed' : 'forbidden']} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
