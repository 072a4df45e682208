import type { ApiError } from '@streetball/core/contract/api-error';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { useState, type ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { useSetApiQueryData } from '../../api/use-api-query';
import { useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { ListCard, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { formatCalendarDate } from '../../ui/time';
import { showToast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useProfile } from '../auth/account-provider';
import { CourtField } from '../courts/court-field';
import { DisplayNameField, SkillLevelField } from './profile-fields';

export function EditProfileScreen(): ReactNode {
  const profile = useProfile();
  const setQueryData = useSetApiQueryData();
  const [homeCourt, setHomeCourt] = useState(profile.homeCourt);
  const { displayName, skillLevel } = profile;
  const form = useRouteForm('updateProfile', { displayName, skillLevel, homeCourtId: profile.homeCourt?.id ?? null });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const showNameError = (error: ApiError): void => form.setError('displayName', { message: getErrorText(error) });
  const updateProfile = useApiMutation('updateProfile', {
    onSuccess(savedProfile) {
      setQueryData('getProfile', {}, savedProfile);
      markSaved();
      showToast('Profile saved');
      navigateBack();
    },
    onRefusal: { display_name_taken: showNameError, name_not_allowed: showNameError },
  });
  const submitForm = form.handleSubmit((input) => updateProfile.mutate(input));

  function changeHomeCourt(court: CourtSummary | null): void {
    setHomeCourt(court);
    form.setValue('homeCourtId', court?.id ?? null, { shouldDirty: true });
  }

  return (
    <Screen
      kind="form"
      title="Edit profile"
      gap={20}
      footer={<Button label="Save" isLoading={updateProfile.isPending} onPress={() => void submitForm()} />}
    >
      <DisplayNameField control={form.control} name="displayName" />
      <SkillLevelField
        value={form.watch('skillLevel') ?? skillLevel}
        onChange={(value) => form.setValue('skillLevel', value, { shouldDirty: true })}
      />
      <CourtField
        label="Home court"
        value={homeCourt}
        onChange={changeHomeCourt}
        onClear={() => changeHomeCourt(null)}
      />
      <Field
        label="Only you see these"
        hint="Wrong date of birth? Contact us from Settings and a moderator will correct it."
      >
        <ListCard>
          <ListRow title={profile.email} subtitle="Email" />
          <ListRow title={formatCalendarDate(profile.birthDate, 'MMMM d, yyyy')} subtitle="Date of birth" />
        </ListCard>
      </Field>
    </Screen>
  );
}
