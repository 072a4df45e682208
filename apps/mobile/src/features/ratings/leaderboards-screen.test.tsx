import { fireEvent, screen } from '@testing-library/react-native';
import { buildCourtSummary, buildPlayer, buildProfile } from '../../../test/fixtures';
import { buildCompetitor } from '../../../test/match-fixtures';
import { renderApp } from '../../../test/render-app';

const viewer = buildPlayer('JayRock');

function buildEntry(player, rank, rating) {
  return buildCompetitor(player, { rank, rating, homeCourtName: null });
}

describe('LeaderboardsScreen', () => {
  it("pins the viewer's row when it is outside the page", async () => {
    const entries = [buildEntry(buildPlayer('MikaB'), 1, 1532)];
    const getLeaderboard = () => ({ entries, viewerEntries: [buildEntry(viewer, 480, 1184)], nextCursor: null });

    await renderApp('/leaderboards', { routes: { getLeaderboard }, profile: buildProfile(viewer) });

    expect(await screen.findByRole('button', { name: 'Rank 480, JayRock · you, 1184, 6–3' })).toBeOnTheScreen();
  });

  it("does not pin the viewer's row when it is the first of the list", async () => {
    const entries = [buildEntry(viewer, 1, 1184)];
    const getLeaderboard = () => ({ entries, viewerEntries: entries, nextCursor: null });

    await renderApp('/leaderboards', { routes: { getLeaderboard }, profile: buildProfile(viewer) });

    expect(await screen.findAllByRole('button', { name: /^Rank 1, JayRock/ })).toHaveLength(1);
  });

  it('loads the next page at the end of the list', async () => {
    const getLeaderboard = ({ cursor }) => ({
      entries: [cursor ? buildEntry(buildPlayer('Lefty'), 2, 1310) : buildEntry(buildPlayer('MikaB'), 1, 1532)],
      viewerEntries: [],
      nextCursor: cursor ? null : `1532_${viewer.id}`,
    });

    await renderApp('/leaderboards', { routes: { getLeaderboard } });

    expect(await screen.findByText('Lefty')).toBeOnTheScreen();
  });

  it('opens the courts tab on the home court, with the gap to its crown', async () => {
    const court = buildCourtSummary();
    const crownHolder = { rank: 1, player: buildPlayer('MikaB'), points: 31, winCount: 9, lossCount: 1 };
    const leaderboard = {
      court,
      crownHolder,
      standings: [crownHolder],
      viewerStanding: null,
      crownGap: 31,
      nextCursor: null,
    };
    await renderApp('/leaderboards', {
      routes: { getCourtLeaderboard: () => leaderboard },
      profile: buildProfile({ homeCourt: court }),
    });

    fireEvent.press(await screen.findByRole('tab', { name: 'Courts' }));

    expect(await screen.findByText(/^31 points to take the crown/)).toBeOnTheScreen();
  });
});
