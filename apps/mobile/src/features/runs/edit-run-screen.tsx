import type { ApiError } from '@streetball/core/contract/api-error';
import type { Run } from '@streetball/core/contract/runs';
import { MAX_PLAYER_CAP, MIN_PLAYER_CAP } from '@streetball/core/rules/runs';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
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
import { useDiscardGuard } from '../../ui/use-discard-guard';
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
  const { errors, isDirty } = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  const createErrorHandler = (name: 'startsAt' | 'playerCap') => (error: ApiError) =>
    form.setError(name, { message: getErrorText(error) });
  const updateRun = useApiMutation('updateRun', {
    onSuccess(updatedRun) {
      cacheRun(updatedRun);
      markSaved();
      showToast('Run updated');
      navigateBack();
    },
    onRefusal: {
      start_too_soon: createErrorHandler('startsAt'),
      start_too_late: createErrorHandler('startsAt'),
      cap_below_player_count: createErrorHandler('playerCap'),
    },
  });
  const submitForm = form.handleSubmit((input) => updateRun.mutate(input));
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
      footer={<Button label="Save changes" isLoading={updateRun.isPending} onPress={() => void submitForm()} />}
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
