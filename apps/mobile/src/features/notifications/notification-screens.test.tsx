import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePush, TEST_PUSH_TOKEN } from '../../../test/fake-push';
import { buildCourtSummary, buildProfile } from '../../../test/fixtures';
import { buildNotification, createInboxRoutes } from '../../../test/notification-fixtures';
import { renderApp } from '../../../test/render-app';

function renderInbox(notifications, permission = 'granted') {
  return renderApp('/notifications', {
    routes: createInboxRoutes(notifications),
    platform: { push: createFakePush(permission) },
  });
}

describe('InboxScreen', () => {
  it('lists notifications with push denied', async () => {
    await renderInbox([buildNotification()], 'denied');

    expect(await screen.findByText('Run cancelled')).toBeOnTheScreen();
  });

  it('marks the displayed notifications as read', async () => {
    const { api } = await renderInbox([buildNotification({ sequenceNumber: 9 }), buildNotification()]);

    await waitFor(() => expect(api.getInputs('markInboxRead')).toEqual([{ throughSequenceNumber: 9 }]));
  });

  it('keeps a notification highlighted after the server reports it as read', async () => {
    const notification = buildNotification();
    const { api, socketServer } = await renderInbox([notification]);
    await screen.findByLabelText('New');
    await socketServer.waitForConnection();
    const notifications = [{ ...notification, title: 'Refetched', isRead: true }];
    api.handlers.listNotifications = () => ({ notifications, nextCursor: null });

    act(() => socketServer.sendFrame({ type: 'changed', topic: 'account:notifications' }));

    await screen.findByText('Refetched');
    expect(screen.getByLabelText('New')).toBeOnTheScreen();
  });

  it('opens the target of a notification', async () => {
    const notification = buildNotification();
    const { api } = await renderInbox([notification]);

    fireEvent.press(await screen.findByText('Run cancelled'));

    await waitFor(() => expect(api.getInputs('getRun')).toContainEqual({ runId: notification.target.id }));
  });

  it('explains an empty inbox', async () => {
    await renderInbox([]);

    expect(await screen.findByText('All quiet')).toBeOnTheScreen();
  });

  it('registers the token once the player turns push on', async () => {
    const { api } = await renderInbox([], 'undetermined');

    fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

    await waitFor(() => expect(api.getInputs('registerPushToken')).toEqual([{ pushToken: TEST_PUSH_TOKEN }]));
  });

  it('links to the system settings once push is denied', async () => {
    const { platform } = await renderInbox([], 'denied');

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(platform.openSystemSettings).toHaveBeenCalled();
  });
});

describe('NotificationSettingsScreen', () => {
  async function renderSettings(profile = buildProfile()) {
    let preferences = {
      nearbyRuns: true,
      myRuns: true,
      messages: true,
      ranked: true,
      teams: true,
      tournaments: true,
      homeCourt: false,
    };
    const routes = {
      getNotificationPreferences: () => preferences,
      setNotificationPreference: ({ category, isEnabled }) => (preferences = { ...preferences, [category]: isEnabled }),
    };
    const app = await renderApp('/settings/notifications', { routes, profile });
    await screen.findByRole('switch', { name: 'Messages', checked: true });
    return app;
  }

  it('tells a player under 16 that nearby runs follow the home court', async () => {
    await renderSettings(buildProfile({ isUnderSixteen: true, homeCourt: buildCourtSummary() }));

    expect(screen.getByText('New runs near your home court')).toBeOnTheScreen();
  });

  it('saves a category that is turned off', async () => {
    const { api } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));

    await waitFor(() =>
      expect(api.getInputs('setNotificationPreference')).toEqual([{ category: 'messages', isEnabled: false }]),
    );
  });

  it('restores the switch when the change is refused offline', async () => {
    const { platform } = await renderSettings();
    act(() => platform.connectivity.setOnline(false));

    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));

    await screen.findByText('No connection');
    expect(await screen.findByRole('switch', { name: 'Messages', checked: true })).toBeOnTheScreen();
  });
});
