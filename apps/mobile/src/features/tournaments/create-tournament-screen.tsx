import type { CourtSummary } from '@streetball/core/contract/courts';
import { DAY_MS } from '@streetball/core/rules/durations';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { FormTextField } from '../../ui/text-field';
import { useProfile } from '../auth/account-provider';
import { CourtField } from '../courts/court-field';
import { InitialCourt } from '../courts/initial-court';
import { FormatField } from '../matches/format-field';
import { NAME_FIELD_PROPS, SizeField, StartField, TOURNAMENT_FIELDS_BY_ERROR_CODE } from './tournament-fields';
import { useCacheTournament } from './tournament-queries';
import { AGE_REFUSAL_TEXT } from './tournament-text';

const TITLE = 'New tournament';

function CreateTournamentForm({ initialCourt }: { initialCourt: CourtSummary | null }): ReactNode {
  const platform = usePlatform();
  const cacheTournament = useCacheTournament();
  const [court, setCourt] = useState(initialCourt);
  const form = useRouteForm('createTournament', {
    id: platform.createId(),
    courtId: initialCourt?.id ?? '',
    name: '',
    format: '1v1',
    size: 8,
    startsAt: roundToNearestMinutes(platform.getNow().getTime() + DAY_MS, { nearestTo: 30 }).toISOString(),
  });
  const { format, size, startsAt } = form.watch();
  const { errors } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmission('createTournament', form, {
    onSuccess(tournament) {
      cacheTournament(tournament);
      platform.haptics.playFeedback('success');
      router.replace(`/tournaments/${tournament.id}`);
    },
    fieldsByErrorCode: TOURNAMENT_FIELDS_BY_ERROR_CODE,
  });

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Open registration" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} {...NAME_FIELD_PROPS} />
      <CourtField
        value={court}
        error={errors.courtId?.message}
        onChange={(selectedCourt) => {
          setCourt(selectedCourt);
          form.setValue('courtId', selectedCourt.id, CHANGE_OPTIONS);
        }}
      />
      <FormatField value={format} onChange={(value) => form.setValue('format', value, CHANGE_OPTIONS)} />
      <StartField
        value={startsAt}
        timeZone={court?.timeZone ?? platform.timeZone}
        error={errors.startsAt?.message}
        onChange={(value) => form.setValue('startsAt', value, CHANGE_OPTIONS)}
      />
      <SizeField value={size} format={format} onChange={(value) => form.setValue('size', value, CHANGE_OPTIONS)} />
    </Screen>
  );
}

export function CreateTournamentScreen(): ReactNode {
  if (useProfile().isUnderSixteen) {
    return (
      <Screen kind="form" title={TITLE}>
        <EmptyState
          title={AGE_REFUSAL_TEXT}
          message="You can follow any bracket live, and pickup runs are open to you."
        >
          <Button label="Find a run" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }
  return <InitialCourt title={TITLE}>{(court) => <CreateTournamentForm initialCourt={court} />}</InitialCourt>;
}
