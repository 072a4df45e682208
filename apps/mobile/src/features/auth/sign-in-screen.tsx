import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { ProfileSetupStep } from './profile-setup-step';
import { useSession } from './session-provider';

/** Every step is on one route, so that `next`, the path of a link opened while signed out, survives until the end. */
export function SignInScreen(): ReactNode {
  const { session } = useSession();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (session.status === 'signedIn') return <Redirect href={next && /^\/\w/.test(next) ? next : '/'} withAnchor />;
  if (session.status === 'signingUp') return <ProfileSetupStep token={session.token} />;
  if (isCodeSent) return <CodeStep email={email} onLeave={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      key={session.expiredEmail}
      initialEmail={email || (session.expiredEmail ?? '')}
      isSessionExpired={session.expiredEmail !== undefined}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
