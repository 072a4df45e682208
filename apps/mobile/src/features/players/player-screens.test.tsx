import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourtSummary, buildPlayer, buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

const PLAYER = { ...buildPlayer('MikaB'), skillLevel: 5, homeCourt: null };
const PROFILE_PATH = `/players/${PLAYER.id}`;
const REPORT_PATH = `/report?targetType=user&targetId=${PLAYER.id}`;

function buildPage(overrides = {}) {
  const competitor = { id: PLAYER.id, kind: 'player', name: 'MikaB', isProvisional: false, recentForm: [] };
  const standing = { rating: 1184, winCount: 18, lossCount: 9, rank: 48, ratingHistory: [1000, 1184], trend: 0 };
  return {
    status: 'active',
    ...PLAYER,
    isSelf: false,
    isBlocked: false,
    rating: { ...competitor, ...standing, streak: { outcome: 'win', matchCount: 4 } },
    runCount: 42,
    disputeVoidCount: 2,
    crowns: [buildCourtSummary()],
    titles: [],
    recentMatches: [],
    hasMoreMatches: false,
    schedule: null,
    ...overrides,
  };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('PlayerScreen', () => {
  it.each(['record: 18–9', 'streak: W4', 'runs: 42', 'crown: 1'])('shows the statistic %s', async (label) => {
    await renderApp(PROFILE_PATH, { routes: { getPlayer: () => buildPage() } });

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the number of matches voided by dispute', async () => {
    await renderApp(PROFILE_PATH, { routes: { getPlayer: () => buildPage() } });

    expect(await screen.findByText('2 matches voided by dispute')).toBeOnTheScreen();
  });

  it('tells a viewer under 16 why they cannot challenge', async () => {
    await renderApp(PROFILE_PATH, {
      profile: buildProfile({ isUnderSixteen: true }),
      routes: { getPlayer: () => buildPage() },
    });

    expect(await screen.findByRole('button', { name: 'Ranked is 16+' })).toBeDisabled();
  });

  it('blocks the player after a confirmation', async () => {
    const { api } = await renderApp(PROFILE_PATH, {
      routes: { getPlayer: () => buildPage(), blockPlayer: () => ({}) },
    });

    await pressButton('Report or block');
    await pressButton(/^Block/);
    await screen.findByText('Block MikaB?');
    await pressButton('Block');

    await waitFor(() => expect(api.getInputs('blockPlayer')).toEqual([{ playerId: PLAYER.id }]));
  });

  it('explains a deleted account', async () => {
    await renderApp(PROFILE_PATH, { routes: { getPlayer: () => ({ status: 'deleted', id: PLAYER.id }) } });

    expect(await screen.findByText('Deleted player')).toBeOnTheScreen();
  });
});

describe('ProfileScreen', () => {
  it('says when no run is lined up', async () => {
    const getPlayer = () => buildPage({ isSelf: true, schedule: { runs: [], tournaments: [] } });
    await renderApp('/profile', { routes: { getPlayer } });

    expect(await screen.findByText('No runs lined up')).toBeOnTheScreen();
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

describe('ReportScreen', () => {
  it('requires details for "Something else"', async () => {
    await renderApp(REPORT_PATH);

    fireEvent.press(await screen.findByRole('radio', { name: /Something else/ }));
    await pressButton('Send report');

    expect(await screen.findByText('Tell us what is wrong')).toBeOnTheScreen();
  });

  it('keeps the details when the report is refused', async () => {
    await renderApp(REPORT_PATH, {
      routes: { createReport: () => Promise.reject(new ApiError('rate_limited', 'refused')) },
    });
    fireEvent.press(await screen.findByRole('radio', { name: /Spam or scam/ }));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Sells sneakers');

    await pressButton('Send report');

    await screen.findByText('You’re doing that a lot. Try again later.');
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Sells sneakers');
  });

  it('offers to block a reported player', async () => {
    await renderApp(REPORT_PATH, { routes: { createReport: () => ({}), getPlayer: () => buildPage() } });
    fireEvent.press(await screen.findByRole('radio', { name: /Spam or scam/ }));

    await pressButton('Send report');

    expect(await screen.findByRole('button', { name: 'Block MikaB' })).toBeOnTheScreen();
  });

  it('explains a link without a valid target', async () => {
    await renderApp('/report?targetType=planet');

    expect(await screen.findByText('Not here anymore')).toBeOnTheScreen();
  });
});
