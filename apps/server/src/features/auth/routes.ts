import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { removeExpiredCredentialsTask } from './remove-expired-credentials';
import { sendCode } from './send-code';
import { signOut } from './sessions';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

export const authFeature: Feature = {
  routes: [
    handleCommandRoute('requestSignInCode', ({ context, input, ipAddress }) =>
      sendCode(context, { email: input.email, ipAddress }, 'signIn'),
    ),
    handleRoute('signIn', ({ context, input, ipAddress }) => signIn(context, input, ipAddress)),
    handleRoute('signUp', ({ context, session, input }) => signUp(context, session, input)),
    handleCommandRoute('signOut', ({ context, session }) => signOut(context, session)),
  ],
  scheduledTasks: [removeExpiredCredentialsTask],
};
