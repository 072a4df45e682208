import type { ApiError } from '@streetball/core/contract/api-error';
import type { Coordinates } from '@streetball/core/rules/geography';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormSubmission } from '../../api/use-form-submission';
import { useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useProfile } from '../auth/account-provider';
import { useLocation } from '../location/location-provider';
import { AlreadyListedNotice } from './already-listed-notice';
import { HoopCountField, IndoorField } from './court-detail-fields';
import { PinDropField } from './pin-drop-field';

function useInitialCenter(): Coordinates | null {
  const { lat, lng } = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const { position } = useLocation();
  const { homeCourt } = useProfile();
  const center = { lat: Number(lat), lng: Number(lng) };
  if (Math.abs(center.lat) <= 90 && Math.abs(center.lng) <= 180) return center;
  return position ?? (homeCourt && { lat: homeCourt.lat, lng: homeCourt.lng });
}

export function AddCourtScreen(): ReactNode {
  const { createId, haptics, map } = usePlatform();
  const { origin } = useLocalSearchParams<{ origin?: 'picker' }>();
  const initialCenter = useInitialCenter();
  const [duplicateError, setDuplicateError] = useState<ApiError | null>(null);
  const form = useRouteForm('addCourt', {
    id: createId(),
    name: '',
    hoopCount: 2,
    isIndoor: false,
    ...(map.isSupported && initialCenter),
  });
  const { name, hoopCount, isIndoor } = form.watch();
  const { submitForm, isSubmitting } = useFormSubmission('addCourt', form, {
    hasUnsavedInput: name !== '',
    onSuccess(court) {
      haptics.playFeedback('success');
      showToast('Court added');
      if (origin === 'picker') navigateBack();
      else router.replace(`/courts/${court.id}`);
    },
    fieldsByErrorCode: { name_not_allowed: 'name' },
    onRefusal: { court_already_listed: setDuplicateError },
  });

  function saveCourt(): void {
    setDuplicateError(null);
    submitForm();
  }

  function changePosition(position: Coordinates | null): void {
    // NaN fails validation, which reports the missing pin on submit.
    form.setValue('lat', position?.lat ?? NaN, { shouldValidate: form.formState.isSubmitted });
    form.setValue('lng', position?.lng ?? NaN);
  }

  return (
    <Screen
      kind="form"
      title="Add court"
      gap={20}
      footer={
        <>
          {duplicateError && <AlreadyListedNotice error={duplicateError} />}
          <Button label="Save court" isLoading={isSubmitting} onPress={saveCourt} />
        </>
      }
    >
      <PinDropField
        initialCenter={initialCenter}
        isMissing={form.formState.errors.lat !== undefined}
        onChange={changePosition}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What players call it"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <HoopCountField value={hoopCount} onChange={(value) => form.setValue('hoopCount', value)} />
      <IndoorField value={isIndoor} onChange={(value) => form.setValue('isIndoor', value)} />
    </Screen>
  );
}
