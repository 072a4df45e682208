import type { Run } from '@streetball/core/contract/runs';
import { MAX_PLAYER_CAP, MIN_PLAYER_CAP } from '@streetball/core/rules/runs';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { DayPicker, TimeButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Stepper } from '../../ui/stepper';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { HostFormScreen } from './host-form-screen';
import { NOTE_FIELD_PROPS } from './run-form';
import { useCacheRun } from './run-queries';
import { describePlayerCap } from './run-text';

const TITLE = 'Edit run';

function describeCapLimit({ playerCount, waitlistLength }: Run, playerCap: number): string | undefined {
  if (waitlistLength > 0) return `${formatCount(waitlistLength, 'player')} waiting. Extra spots go to them first.`;
  return playerCap === playerCount && playerCount > MIN_PLAYER_CAP
    ? `${playerCount} are already in. To go lower, remove a player first.`
    : undefined;
}

function EditRunForm({ run }: { run: Run }): ReactNode {
  const cacheRun = useCacheRun();
  const form = useRouteForm('updateRun', {
    runId: run.id,
    startsAt: run.startsAt,
    playerCap: run.playerCap,
    note: run.note,
  });
  const { startsAt, playerCap } = form.watch();
  const { errors } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmission('updateRun', form, {
    onSuccess(updatedRun) {
      cacheRun(updatedRun);
      showToast('Run updated');
      navigateBack();
    },
    fieldsByErrorCode: { start_too_soon: 'startsAt', start_too_late: 'startsAt', cap_below_player_count: 'playerCap' },
  });
  const startProps = {
    value: startsAt,
    timeZone: run.court.timeZone,
    onChange: (value: string) => form.setValue('startsAt', value, CHANGE_OPTIONS),
  };

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Save changes" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Notice
        icon={InfoIcon}
        title={run.court.name}
        message={`${run.isWeekly ? 'Changes apply to this week only. ' : ''}Everyone who joined is notified.`}
      />
      <Field label="When" error={errors.startsAt?.message}>
        <DayPicker {...startProps} />
        <TimeButton label="Start time" {...startProps} />
      </Field>
      <Field label="Players" hint={describeCapLimit(run, playerCap)} error={errors.playerCap?.message}>
        <Stepper
          unit="players"
          value={playerCap}
          min={Math.max(MIN_PLAYER_CAP, run.playerCount)}
          max={MAX_PLAYER_CAP}
          caption={describePlayerCap(playerCap, run.isJoined)}
          onChange={(value) => form.setValue('playerCap', value, CHANGE_OPTIONS)}
        />
      </Field>
      <FormTextField control={form.control} {...NOTE_FIELD_PROPS} />
    </Screen>
  );
}

export function EditRunScreen(): ReactNode {
  return <HostFormScreen title={TITLE}>{(run) => <EditRunForm run={run} />}</HostFormScreen>;
}
