import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { SignInLayout } from './sign-in-layout';

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isSessionExpired, onCodeSent }: EmailStepProps): ReactNode {
  const form = useRouteForm('requestSignInCode', { email: initialEmail });
  const requestCode = useApiMutation('requestSignInCode', { onSuccess: (_, { email }) => onCodeSent(email) });
  const submitForm = (): void => void form.handleSubmit((input) => requestCode.mutate(input))();

  return (
    <SignInLayout headline={'Find a run.\nTake the\ncrown.'}>
      <Text color="textMuted">
        {isSessionExpired
          ? 'You’ve been signed out. Sign in again to pick up where you left off.'
          : 'Pickup runs, ranked 1v1 and 3v3, and a leaderboard on every court.'}
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon={EnvelopeSimpleIcon}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" isLoading={requestCode.isPending} onPress={submitForm} />
      <Text variant="caption" align="center">
        No password. We send a 6-digit code.
      </Text>
    </SignInLayout>
  );
}
