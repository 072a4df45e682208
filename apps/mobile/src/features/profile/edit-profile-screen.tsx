import type { CourtSummary } from '@streetball/core/contract/courts';
import { useState, type ReactNode } from 'react';
import { useSetApiQueryData } from '../../api/use-api-query';
import { useFormSubmission } from '../../api/use-form-submission';
import { CHANGE_OPTIONS, useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { ListCard, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { formatCalendarDate } from '../../ui/time';
import { showToast } from '../../ui/toast';
import { useProfile } from '../auth/account-provider';
import { CourtField } from '../courts/court-field';
import { DisplayNameField, SkillLevelField } from './profile-fields';

export function EditProfileScreen(): ReactNode {
  const profile = useProfile();
  const setQueryData = useSetApiQueryData();
  const [homeCourt, setHomeCourt] = useState(profile.homeCourt);
  const { displayName, skillLevel } = profile;
  const form = useRouteForm('updateProfile', { displayName, skillLevel, homeCourtId: profile.homeCourt?.id ?? null });
  const { submitForm, isSubmitting } = useFormSubmission('updateProfile', form, {
    onSuccess(savedProfile) {
      setQueryData('getProfile', {}, savedProfile);
      showToast('Profile saved');
      navigateBack();
    },
    fieldsByErrorCode: { display_name_taken: 'displayName', name_not_allowed: 'displayName' },
  });

  function changeHomeCourt(court: CourtSummary | null): void {
    setHomeCourt(court);
    form.setValue('homeCourtId', court?.id ?? null, CHANGE_OPTIONS);
  }

  return (
    <Screen
      kind="form"
      title="Edit profile"
      gap={20}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <DisplayNameField control={form.control} name="displayName" />
      <SkillLevelField
        value={form.watch('skillLevel') ?? skillLevel}
        onChange={(value) => form.setValue('skillLevel', value, CHANGE_OPTIONS)}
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
