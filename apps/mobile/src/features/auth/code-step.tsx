import type { ApiError } from '@streetball/core/contract/api-error';
import { SIGN_IN_CODE_LENGTH } from '@streetball/core/rules/sign-in';
import { useState, type ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { useRouteForm } from '../../api/use-route-form';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { TEXT_STYLES } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { useSession } from './session-provider';
import { SignInLayout } from './sign-in-layout';

function getRefusalText(error: ApiError): string {
  const remainingAttemptCount = error.details?.remainingAttemptCount;
  if (typeof remainingAttemptCount !== 'number') return getErrorText(error);
  return `${getErrorText(error)}. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
}

/** `onLeave` is called when the user goes back and when the code is accepted. */
export function CodeStep({ email, onLeave }: { email: string; onLeave: () => void }): ReactNode {
  const { startSession } = useSession();
  const form = useRouteForm('signIn', { email, code: '' });
  const [needsNewCode, setNeedsNewCode] = useState(false);

  function showRefusal(error: ApiError): void {
    form.setError('code', { message: getRefusalText(error) });
    setNeedsNewCode(error.code === 'code_expired' || error.code === 'code_locked');
  }

  const signIn = useApiMutation('signIn', {
    onSuccess: ({ token, profile }) => startSession(token, profile).then(onLeave),
    onRefusal: {
      code_incorrect: showRefusal,
      code_expired: showRefusal,
      code_locked: showRefusal,
      sign_in_locked: showRefusal,
      account_suspended: showRefusal,
    },
  });
  const resendCode = useApiMutation('requestSignInCode', {
    onSuccess() {
      form.reset();
      setNeedsNewCode(false);
      showToast('New code sent');
    },
  });
  const submitForm = (): void => void form.handleSubmit((input) => signIn.mutate(input))();

  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (code === form.getValues('code')) return;
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === SIGN_IN_CODE_LENGTH && !signIn.isPending) submitForm();
  }

  useHardwareBack(onLeave);

  const resendProps = {
    label: 'Send a new code',
    isLoading: resendCode.isPending,
    onPress: () => resendCode.mutate({ email }),
  };
  return (
    <SignInLayout headline={'Check your\nemail.'}>
      <Text color="textMuted">
        We sent a code to <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        placeholder="000000"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        style={{
          fontFamily: TEXT_STYLES.number.fontFamily,
          fontSize: 30,
          letterSpacing: 12,
          paddingVertical: 8,
          textAlign: 'center',
        }}
      />
      {needsNewCode ? (
        <Button {...resendProps} />
      ) : (
        <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      )}
      <Row justify="center" wrap gap={32} style={{ rowGap: 0 }}>
        {!needsNewCode && <Button {...resendProps} variant="link" size="small" />}
        <Button label="Change email" variant="link" size="small" onPress={onLeave} />
      </Row>
    </SignInLayout>
  );
}
