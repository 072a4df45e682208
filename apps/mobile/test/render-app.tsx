import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { saveSession } from '../src/features/auth/stored-session';
import { PlatformContext } from '../src/platform/platform';
import { FakeApi, type RouteHandlers } from './fake-api';
import { createFakePlatform } from './fake-platform';
import { FakeSocketServer } from './fake-socket-server';
import { buildProfile } from './fixtures';

interface RenderOptions {
  routes?: RouteHandlers;
  /** Null leaves the stored session as it is: signed out, unless `platform` has storage from an earlier render. */
  profile?: ReturnType<typeof buildProfile> | null;
  platform?: object;
}

/** Renders the whole app at `path`, with its real router, on a fake platform. */
export async function renderApp(path: string, { routes, profile = buildProfile(), ...options }: RenderOptions = {}) {
  const api = new FakeApi({ ...(profile && { getProfile: () => profile }), updateLocation: () => ({}), ...routes });
  const socketServer = new FakeSocketServer();
  const platform = {
    ...createFakePlatform(),
    ...options.platform,
    fetch: api.fetch,
    WebSocket: socketServer.WebSocket,
  };
  if (profile) await saveSession(platform.secureStorage, { status: 'signedIn', token: 'test-token', profile });

  const { unmount } = render(
    <PlatformContext value={platform}>
      <ExpoRoot context={getMockContext('./src/app')} location={path} />
    </PlatformContext>,
  );
  // Commits the updates that follow from reading the stored session and cache.
  await act(async () => undefined);
  return { api, socketServer, platform, profile, unmount };
}
