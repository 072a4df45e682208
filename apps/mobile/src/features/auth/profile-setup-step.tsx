import type { ApiError } from '@streetball/core/contract/api-error';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { MINIMUM_AGE, RANKED_MINIMUM_AGE } from '@streetball/core/rules/age';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorText } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { showInvalidFormToast } from '../../api/use-form-submission';
import { useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button, IconButton } from '../../ui/button';
import { BirthDateButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { Column } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useSheets } from '../../ui/sheets-provider';
import { SwitchRow } from '../../ui/switch-row';
import { showErrorToast, showToast } from '../../ui/toast';
import { CourtField } from '../courts/court-field';
import { DisplayNameField, SkillLevelField } from '../profile/profile-fields';
import { useSession } from './session-provider';

export function ProfileSetupStep({ token }: { token: string }): ReactNode {
  const { timeZone, getNow, openUrl, apiUrl } = usePlatform();
  const { startSession, endSession } = useSession();
  const { showConfirmation } = useSheets();
  const [homeCourt, setHomeCourt] = useState<CourtSummary | null>(null);
  const form = useRouteForm('signUp', {
    displayName: '',
    timeZone,
    skillLevel: 3,
    homeCourtId: null,
    hasAcceptedRules: false,
  });
  const { birthDate, skillLevel, hasAcceptedRules } = form.watch();
  const { errors } = form.formState;
  const age = birthDate ? differenceInYears(getNow(), parseISO(birthDate)) : null;

  const showNameError = (error: ApiError): void =>
    form.setError('displayName', { message: getErrorText(error) }, { shouldFocus: true });
  const signUp = useApiMutation('signUp', {
    onSuccess: (profile) => startSession(token, profile),
    onRefusal: {
      display_name_taken: showNameError,
      name_not_allowed: showNameError,
      below_minimum_age() {
        void endSession();
        showConfirmation({
          title: `Streetball is ${MINIMUM_AGE}+`,
          message:
            'We haven’t kept your email or anything that you entered. Keep hooping, and come back when you’re old enough.',
          confirmLabel: 'OK',
          cancelLabel: null,
          onConfirm: () => undefined,
        });
      },
    },
  });
  const submitForm = form.handleSubmit(
    (input) => signUp.mutate({ ...input, homeCourtId: homeCourt?.id ?? null }),
    (fieldErrors) => {
      // On a small phone the last field is out of view, and the press would seem to do nothing.
      if (Object.keys(fieldErrors).length === 1 && fieldErrors.hasAcceptedRules) {
        showToast('One more step: the community rules', InfoIcon);
      } else {
        showInvalidFormToast();
      }
    },
  );

  function cancelSignUp(): void {
    showConfirmation({
      title: 'Stop signing up?',
      message: 'What you entered here won’t be saved, and you’ll need a new code to come back.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      isDestructive: true,
      onConfirm: () => void endSession(),
    });
  }

  return (
    <Screen
      kind="tab"
      title="Your profile"
      gap={20}
      actions={<IconButton label="Cancel sign-up" icon={XIcon} onPress={cancelSignUp} />}
      footer={
        <Column style={{ paddingBottom: useSafeAreaInsets().bottom }}>
          <Button label="Start playing" isLoading={signUp.isPending} onPress={() => void submitForm()} />
        </Column>
      }
    >
      <DisplayNameField control={form.control} name="displayName" />
      <Field
        label="Date of birth"
        hint="Other players never see it. You can’t change it later."
        error={errors.birthDate && 'Pick your date of birth'}
      >
        <BirthDateButton
          value={birthDate}
          onChange={(value) => form.setValue('birthDate', value, { shouldValidate: true })}
        />
      </Field>
      {age !== null && age >= MINIMUM_AGE && age < RANKED_MINIMUM_AGE && (
        <Notice
          tone="accent"
          icon={InfoIcon}
          title="Pick a home court to hear about runs"
          message="Under 16, we don’t store your location. Ranked and tournaments open at 16."
        />
      )}
      <SkillLevelField value={skillLevel} onChange={(value) => form.setValue('skillLevel', value)} />
      <CourtField
        label="Home court (optional)"
        value={homeCourt}
        onChange={setHomeCourt}
        onClear={() => setHomeCourt(null)}
      />
      <Field label="Community rules" error={errors.hasAcceptedRules?.message}>
        <ListCard>
          <SwitchRow
            title="I accept the community rules"
            subtitle="Play fair, be respectful, keep young players safe."
            value={hasAcceptedRules}
            onChange={(value) => form.setValue('hasAcceptedRules', value, { shouldValidate: true })}
          />
          <ListRow title="Read the rules" onPress={() => void openUrl(`${apiUrl}/rules`).catch(showErrorToast)} />
        </ListCard>
      </Field>
    </Screen>
  );
}
