import { ApiError } from '@streetball/core/contract/api-error';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

async function requestCode(routes = {}) {
  const app = await renderApp('/', { profile: null, routes: { requestSignInCode: () => ({}), ...routes } });
  fireEvent.changeText(await screen.findByLabelText('Email'), ' JayRock@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  await screen.findByLabelText('6-digit code');
  return app;
}

function createRefusal(code, details?) {
  return () => Promise.reject(new ApiError(code, 'refused', details));
}

describe('SignInScreen', () => {
  it('sends the email trimmed and in lower case', async () => {
    const { api } = await requestCode();

    expect(api.getInputs('requestSignInCode')).toEqual([{ email: 'jayrock@example.com' }]);
  });

  it('explains an invalid email beside the field', async () => {
    await renderApp('/', { profile: null });

    fireEvent.press(await screen.findByRole('button', { name: 'Email me a code' }));

    expect(await screen.findByText('Enter an email like you@example.com')).toBeOnTheScreen();
  });

  it.each([
    ['code_incorrect', { remainingAttemptCount: 4 }, 'That code isn’t right. 4 tries left.'],
    ['code_expired', undefined, 'That code has expired. Send a new one.'],
    ['code_locked', undefined, 'Too many tries for this code. Send a new one.'],
    ['sign_in_locked', undefined, 'Too many wrong codes. Try again later.'],
  ])('explains %s', async (code, details, expectedText) => {
    await requestCode({ signIn: createRefusal(code, details) });

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leads a new account to profile setup', async () => {
    await requestCode({ signIn: () => ({ token: 'new-token', profile: null }) });

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('asks before profile setup is abandoned', async () => {
    await requestCode({ signIn: () => ({ token: 'new-token', profile: null }) });
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    fireEvent.press(await screen.findByRole('button', { name: 'Cancel sign-up' }));

    expect(await screen.findByText('Stop signing up?')).toBeOnTheScreen();
  });

  it('leads an existing account to the tabs', async () => {
    await requestCode({ signIn: () => ({ token: 'new-token', profile: buildProfile() }) });

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('prefills the email when the server revokes the session', async () => {
    const { socketServer } = await renderApp('/');
    await screen.findByRole('tab', { name: 'Map' });
    await socketServer.waitForConnection();

    act(() => socketServer.closeSockets(4401));

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('jayrock@example.com');
  });
});
