import type { CourtSummary } from '@streetball/core/contract/courts';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { MAX_PLAYER_CAP, MIN_PLAYER_CAP } from '@streetball/core/rules/runs';
import { MAX_SKILL_LEVEL, MIN_SKILL_LEVEL } from '@streetball/core/rules/skill';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { DayPicker, TimeButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Stepper } from '../../ui/stepper';
import { SwitchRow } from '../../ui/switch-row';
import { FormTextField } from '../../ui/text-field';
import { CourtField } from '../courts/court-field';
import { InitialCourt } from '../courts/initial-court';
import { NOTE_FIELD_PROPS } from './run-form';
import { useHandleRunEntry } from './run-queries';
import { describePlayerCap, describeWeeklySchedule } from './run-text';
import { SkillRangeField } from './skill-range';

const TITLE = 'Host a run';

function CreateRunForm({ initialCourt }: { initialCourt: CourtSummary | null }): ReactNode {
  const platform = usePlatform();
  const handleRunEntry = useHandleRunEntry();
  const [court, setCourt] = useState(initialCourt);
  const form = useRouteForm('createRun', {
    // The id is fixed for the life of the form, so a retry after a timeout creates no second run.
    id: platform.createId(),
    courtId: initialCourt?.id ?? '',
    startsAt: roundToNearestMinutes(platform.getNow().getTime() + HOUR_MS, { nearestTo: 30 }).toISOString(),
    skillMin: MIN_SKILL_LEVEL,
    skillMax: MAX_SKILL_LEVEL,
    playerCap: 10,
    isHostPlaying: true,
    isWeekly: false,
    note: '',
  });
  const values = form.watch();
  const { errors } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmission('createRun', form, {
    onSuccess(run) {
      handleRunEntry(run);
      router.replace(`/runs/${run.id}`);
    },
    fieldsByErrorCode: { start_too_soon: 'startsAt', start_too_late: 'startsAt' },
  });
  const startProps = {
    value: values.startsAt,
    timeZone: court?.timeZone ?? platform.timeZone,
    onChange: (startsAt: string) => form.setValue('startsAt', startsAt, CHANGE_OPTIONS),
  };

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Post run" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <CourtField
        value={court}
        error={errors.courtId?.message}
        onChange={(selectedCourt) => {
          setCourt(selectedCourt);
          form.setValue('courtId', selectedCourt.id, CHANGE_OPTIONS);
        }}
      />
      <Column gap={8}>
        <Field label="When" error={errors.startsAt?.message}>
          <DayPicker {...startProps} />
          <TimeButton label="Start time" {...startProps} />
        </Field>
        <ListCard>
          <SwitchRow
            title="Repeat weekly"
            subtitle={values.isWeekly ? describeWeeklySchedule(values.startsAt, startProps.timeZone) : undefined}
            value={values.isWeekly ?? false}
            onChange={(value) => form.setValue('isWeekly', value, CHANGE_OPTIONS)}
          />
        </ListCard>
      </Column>
      <SkillRangeField
        value={values}
        onChange={({ skillMin, skillMax }) => {
          form.setValue('skillMin', skillMin, CHANGE_OPTIONS);
          form.setValue('skillMax', skillMax, CHANGE_OPTIONS);
        }}
      />
      <Field label="Players">
        <Stepper
          unit="players"
          value={values.playerCap}
          min={MIN_PLAYER_CAP}
          max={MAX_PLAYER_CAP}
          caption={describePlayerCap(values.playerCap, values.isHostPlaying)}
          onChange={(playerCap) => form.setValue('playerCap', playerCap, CHANGE_OPTIONS)}
        />
        <ListCard>
          <SwitchRow
            title="I’m playing"
            value={values.isHostPlaying}
            onChange={(value) => form.setValue('isHostPlaying', value, CHANGE_OPTIONS)}
          />
        </ListCard>
      </Field>
      <FormTextField control={form.control} {...NOTE_FIELD_PROPS} />
    </Screen>
  );
}

export function CreateRunScreen(): ReactNode {
  return <InitialCourt title={TITLE}>{(court) => <CreateRunForm initialCourt={court} />}</InitialCourt>;
}
