import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakePush, TEST_PUSH_TOKEN } from '../../../test/fake-push';
import { buildNotification, createInboxRoutes } from '../../../test/notification-fixtures';
import { renderApp } from '../../../test/render-app';

const TARGET_ID = '5d0c7a52-6f0e-4a4e-9d55-3d1f3f6b8a01';

async function launchApp(push = createFakePush(), path = '/profile') {
  const app = await renderApp(path, { routes: createInboxRoutes([buildNotification()]), platform: { push } });
  await waitFor(() => expect(push.badgeCount).toBe(1));
  return { ...app, push };
}

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
  it('does not ask for the permission', async () => {
    const { push } = await launchApp(createFakePush('undetermined'));

    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('creates a channel for each category', async () => {
    const { push } = await launchApp();

    expect(push.channels.map(({ id }) => id).sort()).toEqual([
      'account',
      'homeCourt',
      'messages',
      'myRuns',
      'nearbyRuns',
      'ranked',
      'teams',
      'tournaments',
    ]);
  });

  it('shows the unread count on the tab bar with push denied', async () => {
    await launchApp(createFakePush('denied'));

    expect(await screen.findByRole('tab', { name: 'Profile, 1 new' })).toBeOnTheScreen();
  });

  it('retries a failed registration on the next return to the foreground', async () => {
    const push = createFakePush();
    push.getToken.mockRejectedValueOnce(new Error('The push service is unreachable'));
    const { api, platform } = await launchApp(push);
    await waitFor(() => expect(platform.errorReporter.reportError).toHaveBeenCalled());

    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    await waitFor(() => expect(api.getInputs('registerPushToken')).toEqual([{ pushToken: TEST_PUSH_TOKEN }]));
  });
});

describe('a tap on a push', () => {
  it.each([
    ['run', `/runs/${TARGET_ID}`],
    ['offer_request', `/offers/${TARGET_ID}`],
    ['offer', `/offers/${TARGET_ID}`],
    ['match', `/matches/${TARGET_ID}`],
    ['chat', `/chats/${TARGET_ID}`],
    ['team', `/teams/${TARGET_ID}`],
    ['tournament', `/tournaments/${TARGET_ID}`],
    ['court', `/courts/${TARGET_ID}`],
    ['none', '/notifications'],
    ['type_of_a_later_version', '/notifications'],
  ])('of type %s opens %s', async (type, expectedPath) => {
    const { push } = await launchApp();
    const pushRoute = jest.spyOn(router, 'push').mockImplementation();

    act(() => push.tapPush({ type, id: TARGET_ID }));

    expect(pushRoute.mock.calls).toEqual([[expectedPath]]);
  });

  it('opens its screen from a cold start', async () => {
    const { api } = await launchApp(createFakePush('granted', { type: 'run', id: TARGET_ID }));

    await waitFor(() => expect(api.getInputs('getRun')).toContainEqual({ runId: TARGET_ID }));
  });

  it('marks its notification as read', async () => {
    const { api, push } = await launchApp();

    act(() => push.tapPush({ type: 'run', id: TARGET_ID }));

    await waitFor(() => expect(api.getInputs('markTargetRead')).toEqual([{ type: 'run', id: TARGET_ID }]));
  });
});

describe('a push in the foreground', () => {
  it.each([
    [`/chats/${TARGET_ID}`, 0],
    ['/profile', 1],
  ])('about a chat is shown on %s %i times', async (path, expectedCount) => {
    const { push } = await launchApp(createFakePush(), path);

    push.receivePush({ type: 'chat', id: TARGET_ID });

    expect(push.shownPushes).toHaveLength(expectedCount);
  });
});

describe('the end of a session', () => {
  it('removes the pushes and the badge of the account from the device', async () => {
    const { push, socketServer } = await launchApp();
    await socketServer.waitForConnection();
    push.receivePush({ type: 'chat', id: TARGET_ID });

    act(() => socketServer.closeSockets(4401));

    await waitFor(() => expect(push).toMatchObject({ shownPushes: [], badgeCount: 0 }));
  });
});
