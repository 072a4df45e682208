import type { ApiError } from '@streetball/core/contract/api-error';
import type { Court } from '@streetball/core/contract/courts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { AlreadyListedNotice } from './already-listed-notice';
import { LightsField, SurfaceField } from './court-amenity-fields';
import { HoopCountField, IndoorField } from './court-detail-fields';
import { useCourtPage } from './court-queries';

const TITLE = 'Court details';

function EditCourtForm({ court }: { court: Court }): ReactNode {
  const [duplicateError, setDuplicateError] = useState<ApiError | null>(null);
  const form = useRouteForm('updateCourt', {
    courtId: court.id,
    name: undefined,
    hoopCount: court.hoopCount ?? undefined,
    isIndoor: court.isIndoor ?? undefined,
    hasLights: court.hasLights ?? undefined,
    surface: court.surface ?? undefined,
    accessNotes: court.accessNotes,
  });
  const values = form.watch();
  const { submitForm, isSubmitting } = useFormSubmission('updateCourt', form, {
    onSuccess() {
      showToast('Thanks, details saved');
      navigateBack();
    },
    fieldsByErrorCode: { name_not_allowed: 'name' },
    onRefusal: {
      court_already_listed: setDuplicateError,
      court_already_named(error) {
        form.setValue('name', undefined);
        showToast(getErrorText(error));
      },
    },
  });

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={
        <>
          {duplicateError && <AlreadyListedNotice error={duplicateError} />}
          <Button label="Save details" isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {court.isNamed ? (
        <Text variant="title" numberOfLines={2}>
          {court.name}
        </Text>
      ) : (
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="What players call it"
          hint="A court is named once. After that, only a moderator can rename it."
          autoCapitalize="words"
          onChangeText={(text) => form.setValue('name', text === '' ? undefined : text, CHANGE_OPTIONS)}
        />
      )}
      <HoopCountField
        value={values.hoopCount}
        onChange={(value) => form.setValue('hoopCount', value, CHANGE_OPTIONS)}
      />
      <IndoorField value={values.isIndoor} onChange={(value) => form.setValue('isIndoor', value, CHANGE_OPTIONS)} />
      <LightsField value={values.hasLights} onChange={(value) => form.setValue('hasLights', value, CHANGE_OPTIONS)} />
      <SurfaceField value={values.surface} onChange={(value) => form.setValue('surface', value, CHANGE_OPTIONS)} />
      <FormTextField
        control={form.control}
        name="accessNotes"
        label="Access notes"
        placeholder="Opening hours, which gate, any fee"
        multiline
      />
    </Screen>
  );
}

export function EditCourtScreen(): ReactNode {
  const { courtId } = useLocalSearchParams<{ courtId: string }>();
  return (
    <QueryScreen query={useCourtPage(courtId)} title={TITLE} kind="form">
      {({ court }) => <EditCourtForm court={court} />}
    </QueryScreen>
  );
}
