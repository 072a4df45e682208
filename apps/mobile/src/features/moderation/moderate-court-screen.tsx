import type { ModeratedCourt } from '@streetball/core/contract/moderation-views';
import type { Coordinates } from '@streetball/core/rules/geography';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/list-row';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { SwitchRow } from '../../ui/switch-row';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { LightsField, SurfaceField } from '../courts/court-amenity-fields';
import { HoopCountField, IndoorField } from '../courts/court-detail-fields';
import { PinDropField } from '../courts/pin-drop-field';
import { NOTE_FIELD_PROPS } from './action-sheet';

const TITLE = 'Edit court';
/** Fails validation, so that a pin without a precise position is reported on submit. */
const MISSING_POSITION = { lat: NaN, lng: NaN };

function ModerateCourtForm({ court, reportId }: { court: ModeratedCourt; reportId?: string }): ReactNode {
  const [isPinShown, setIsPinShown] = useState(false);
  const form = useRouteForm('editCourt', {
    id: usePlatform().createId(),
    courtId: court.id,
    reportId,
    note: '',
    details: {
      name: court.isNamed ? court.name : undefined,
      hoopCount: court.hoopCount ?? undefined,
      isIndoor: court.isIndoor ?? undefined,
      hasLights: court.hasLights ?? undefined,
      surface: court.surface ?? undefined,
      accessNotes: court.accessNotes,
    },
  });
  const { details } = form.watch();
  const { submitForm, isSubmitting } = useFormSubmission('editCourt', form, {
    onSuccess() {
      showToast('Court updated');
      navigateBack();
    },
  });

  function setPosition(position: Coordinates | undefined): void {
    form.setValue('position', position, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function togglePin(isShown: boolean): void {
    setIsPinShown(isShown);
    setPosition(isShown ? MISSING_POSITION : undefined);
  }

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Save changes" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="details.name" label="Name" autoCapitalize="words" />
      <ListCard>
        <SwitchRow title="Move the pin" value={isPinShown} onChange={togglePin} />
      </ListCard>
      {isPinShown && (
        <PinDropField
          initialCenter={{ lat: court.lat, lng: court.lng }}
          isMissing={form.formState.errors.position !== undefined}
          onChange={(position) => setPosition(position ?? MISSING_POSITION)}
        />
      )}
      <HoopCountField
        value={details.hoopCount}
        onChange={(value) => form.setValue('details.hoopCount', value, CHANGE_OPTIONS)}
      />
      <IndoorField
        value={details.isIndoor}
        onChange={(value) => form.setValue('details.isIndoor', value, CHANGE_OPTIONS)}
      />
      <LightsField
        value={details.hasLights}
        onChange={(value) => form.setValue('details.hasLights', value, CHANGE_OPTIONS)}
      />
      <SurfaceField
        value={details.surface}
        onChange={(value) => form.setValue('details.surface', value, CHANGE_OPTIONS)}
      />
      <FormTextField control={form.control} name="details.accessNotes" label="Access notes" multiline />
      <FormTextField control={form.control} name="note" {...NOTE_FIELD_PROPS} />
    </Screen>
  );
}

export function ModerateCourtScreen(): ReactNode {
  const { courtId, reportId } = useLocalSearchParams<{ courtId: string; reportId?: string }>();
  const query = useApiQuery('getModerationCase', { targetType: 'court', targetId: courtId });
  return (
    <QueryScreen query={query} title={TITLE} kind="form">
      {({ target }) => target.type === 'court' && <ModerateCourtForm court={target} reportId={reportId} />}
    </QueryScreen>
  );
}
