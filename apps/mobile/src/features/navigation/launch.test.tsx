import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { createMemoryStorage } from '../../../test/fake-platform';
import { buildCourtPage, buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';
import * as locationUpload from '../location/use-location-upload';

describe('the splash screen', () => {
  const spies = [];
  afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

  it('stays while the cache is being read', async () => {
    const storage = { ...createMemoryStorage(), getItem: jest.fn(() => new Promise(() => undefined)) };

    const { platform } = await renderApp('/', { platform: { storage } });

    await waitFor(() => expect(storage.getItem).toHaveBeenCalled());
    expect(platform.hideSplashScreen).not.toHaveBeenCalled();
  });

  it.each([
    ['the map', '/', buildProfile()],
    ['sign-in', '/', null],
    ['an unknown link', '/unknown', buildProfile()],
  ])('is hidden for %s', async (_, path, profile) => {
    const { platform } = await renderApp(path, { profile });

    await waitFor(() => expect(platform.hideSplashScreen).toHaveBeenCalled());
  });

  it('is hidden for the error screen when the account fails to mount', async () => {
    spies.push(
      jest.spyOn(console, 'error').mockImplementation(() => undefined),
      jest.spyOn(locationUpload, 'useLocationUpload').mockImplementation(() => {
        throw new Error('The render failed');
      }),
    );

    const { platform } = await renderApp('/');

    await screen.findByText('Air ball');
    expect(platform.hideSplashScreen).toHaveBeenCalled();
  });
});

describe('a link to a court', () => {
  const page = buildCourtPage();
  const path = `/courts/${page.court.id}`;
  const routes = {
    requestSignInCode: () => ({}),
    signIn: () => ({ token: 'new-token', profile: buildProfile() }),
    getCourtPage: () => page,
  };

  async function signIn() {
    fireEvent.changeText(await screen.findByLabelText('Email'), 'jayrock@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  }

  function openLinkInRunningApp() {
    const [, listener] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
    return act(async () => listener({ url: `https://streetball.example${path}` }));
  }

  describe.each([
    ['launches the app', () => renderApp(path, { routes })],
    ['reaches the running app', () => renderApp('/', { routes }).then(openLinkInRunningApp)],
    ['launches the app before sign-in', () => renderApp(path, { routes, profile: null }).then(signIn)],
    [
      'reaches the running app before sign-in',
      () => renderApp('/', { routes, profile: null }).then(openLinkInRunningApp).then(signIn),
    ],
  ])('that %s', (_, openLink) => {
    it('shows the court', async () => {
      await openLink();

      expect(await screen.findByText('THE CAGE')).toBeOnTheScreen();
    });

    it('has only the map beneath it', async () => {
      await openLink();
      await screen.findByText('THE CAGE');

      fireEvent.press(screen.getByRole('button', { name: 'Back' }));

      expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
      expect(router.canGoBack()).toBe(false);
    });
  });
});
