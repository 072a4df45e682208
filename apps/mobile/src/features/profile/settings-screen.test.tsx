import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

describe('SettingsScreen', () => {
  it('erases the cached data on sign-out', async () => {
    const { platform, profile } = await renderApp('/settings', { routes: { signOut: () => ({}) } });
    const getStoredText = () => [...platform.storage.items, ...platform.secureStorage.items].join();
    await waitFor(() => expect([...platform.storage.items].join()).toContain(profile.email));
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));

    await waitFor(() => expect(getStoredText()).not.toContain(profile.id));
  });

  it('sets isPresenceHidden from its switch', async () => {
    const { api } = await renderApp('/settings', { routes: { updateProfile: () => buildProfile() } });

    fireEvent.press(await screen.findByRole('switch', { name: 'Show my name at courts' }));

    await waitFor(() => expect(api.getInputs('updateProfile')).toEqual([{ isPresenceHidden: true }]));
  });

  it('explains the hidden name to a player under 16', async () => {
    await renderApp('/settings', { profile: buildProfile({ isUnderSixteen: true }) });

    expect(await screen.findByText('Your name is hidden at courts')).toBeOnTheScreen();
  });

  it('opens the privacy page on the server', async () => {
    const { platform } = await renderApp('/settings');

    fireEvent.press(await screen.findByText('Privacy'));

    expect(platform.openUrl).toHaveBeenCalledWith('https://streetball.example/privacy');
  });

  it('shows no moderation entry to an ordinary player', async () => {
    await renderApp('/settings');
    await screen.findByText('Edit profile');

    expect(screen.queryByText('Moderation')).toBeNull();
  });
});

describe('EditProfileScreen', () => {
  it('explains a taken name beside the field', async () => {
    const updateProfile = () => Promise.reject(new ApiError('display_name_taken', 'taken'));
    await renderApp('/settings/edit', { routes: { updateProfile } });
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'DreDay');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('That name is taken')).toBeOnTheScreen();
  });
});
