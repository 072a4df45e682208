import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

async function renderAndPress(routes, ...buttonNames) {
  const app = await renderApp('/settings/delete-account', { routes });
  for (const name of buttonNames) fireEvent.press(await screen.findByRole('button', { name }));
  return app;
}

describe('DeleteAccountScreen', () => {
  it('deletes nothing when the player backs out of the confirmation', async () => {
    const { api } = await renderAndPress({}, 'Delete my account', 'Keep my account');

    await screen.findByRole('button', { name: 'Delete my account' });
    expect(api.getInputs('deleteAccount')).toEqual([]);
  });

  it('returns to sign-in with no email after the deletion', async () => {
    await renderAndPress({ deleteAccount: () => ({}) }, 'Delete my account', 'Delete forever');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });

  it('stays signed in when the deletion fails', async () => {
    const deleteAccount = () => Promise.reject(new ApiError('internal_error', 'failed'));

    await renderAndPress({ deleteAccount }, 'Delete my account', 'Delete forever');

    await screen.findByText('Something went wrong on our side. Try again.');
    expect(screen.getByText('jayrock@example.com')).toBeOnTheScreen();
  });

  it('shares the export as a JSON file', async () => {
    const dataExport = { exportedAt: '2027-01-10T18:00:00.000Z', profile: { displayName: 'JayRock' }, sections: {} };

    const { platform } = await renderAndPress({ exportData: () => dataExport }, /Export my data/);

    await waitFor(() => expect(platform.sharing.shareJsonFile).toHaveBeenCalled());
    expect(JSON.parse(platform.sharing.shareJsonFile.mock.calls[0][0].content)).toEqual(dataExport);
  });
});
