import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PLAYER } from '../../../test/player-fixtures';
import { renderApp } from '../../../test/render-app';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('BlockedPlayersScreen', () => {
  it('unblocks a player after a confirmation', async () => {
    const listBlockedPlayers = () => ({ players: [{ ...PLAYER, blockedAt: '2027-01-02T18:00:00.000Z' }] });
    const { api } = await renderApp('/settings/blocked', { routes: { listBlockedPlayers, unblockPlayer: () => ({}) } });

    await pressButton('Unblock MikaB');
    await screen.findByText('Unblock MikaB?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));

    await waitFor(() => expect(api.getInputs('unblockPlayer')).toEqual([{ playerId: PLAYER.id }]));
  });
});
