import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildProfile } from '../../../test/fixtures';
import { buildPlayerPage, PLAYER } from '../../../test/player-fixtures';
import { renderApp } from '../../../test/render-app';
import { buildTeamPage } from '../../../test/team-fixtures';

const PROFILE_PATH = `/players/${PLAYER.id}`;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('PlayerScreen', () => {
  it.each(['record: 18–9', 'streak: W4', 'runs: 42', 'crown: 1'])('shows the statistic %s', async (label) => {
    await renderApp(PROFILE_PATH, { routes: { getPlayer: () => buildPlayerPage() } });

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the number of matches voided by dispute', async () => {
    await renderApp(PROFILE_PATH, { routes: { getPlayer: () => buildPlayerPage() } });

    expect(await screen.findByText('2 matches voided by dispute')).toBeOnTheScreen();
  });

  it('tells a viewer under 16 why they cannot challenge', async () => {
    await renderApp(PROFILE_PATH, {
      profile: buildProfile({ isUnderSixteen: true }),
      routes: { getPlayer: () => buildPlayerPage() },
    });

    expect(await screen.findByRole('button', { name: 'Ranked is 16+' })).toBeDisabled();
  });

  it('blocks the player after a confirmation', async () => {
    const { api } = await renderApp(PROFILE_PATH, {
      routes: { getPlayer: () => buildPlayerPage(), blockPlayer: () => ({}) },
    });

    await pressButton('Player options');
    await pressButton(/^Block/);
    await screen.findByText('Block MikaB?');
    await pressButton('Block');

    await waitFor(() => expect(api.getInputs('blockPlayer')).toEqual([{ playerId: PLAYER.id }]));
  });

  it('invites the player to a team that the viewer captains', async () => {
    const team = buildTeamPage({ isCaptain: true, viewerStatus: 'active' });
    // The tabs load the viewer's teams before a profile opens.
    const { api } = await renderApp('/teams', {
      routes: {
        getPlayer: () => buildPlayerPage(),
        listMyTeams: () => ({ teams: [team] }),
        inviteTeamMember: () => ({}),
      },
    });
    await screen.findByText('Glass Cleaners');
    act(() => router.push(PROFILE_PATH));
    await pressButton('Player options');

    await pressButton('Invite to Glass Cleaners');

    await waitFor(() => expect(api.getInputs('inviteTeamMember')).toEqual([{ teamId: team.id, playerId: PLAYER.id }]));
  });

  it('explains a deleted account', async () => {
    await renderApp(PROFILE_PATH, { routes: { getPlayer: () => ({ status: 'deleted', id: PLAYER.id }) } });

    expect(await screen.findByText('Deleted player')).toBeOnTheScreen();
  });
});

describe('PlayerSearchScreen', () => {
  it('lists the results of the trimmed text', async () => {
    const searchPlayers = ({ query }) => ({ players: query === 'mika' ? [PLAYER] : [] });
    await renderApp('/players/search', { routes: { searchPlayers } });

    fireEvent.changeText(await screen.findByLabelText('Player name'), ' mika ');

    expect(await screen.findByText('MikaB')).toBeOnTheScreen();
  });
});
