import { screen } from '@testing-library/react-native';
import { buildCourtSummary, buildProfile } from '../../../test/fixtures';
import { buildPlayerPage } from '../../../test/player-fixtures';
import { renderApp } from '../../../test/render-app';

async function renderProfile(profileOverrides = {}) {
  const getPlayer = () => buildPlayerPage({ isSelf: true, schedule: { runs: [], tournaments: [] } });
  await renderApp('/profile', { profile: buildProfile(profileOverrides), routes: { getPlayer } });
  await screen.findByText('Coming up');
}

describe('ProfileScreen', () => {
  it('shows the empty state of the schedule', async () => {
    await renderProfile();

    expect(screen.getByText('No runs lined up')).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isModerator %s has %i links to moderation', async (isModerator, expectedCount) => {
    await renderProfile({ isModerator });

    expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedCount);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isUnderSixteen %s has %i links to tournaments', async (isUnderSixteen, expectedCount) => {
    await renderProfile({ isUnderSixteen });

    expect(screen.queryAllByText('My tournaments')).toHaveLength(expectedCount);
  });

  it('prompts a player under 16 for a missing home court', async () => {
    await renderProfile({ isUnderSixteen: true });

    expect(screen.getByText('Pick a home court')).toBeOnTheScreen();
  });

  it('does not prompt a player under 16 who has a home court', async () => {
    await renderProfile({ isUnderSixteen: true, homeCourt: buildCourtSummary() });

    expect(screen.queryByText('Pick a home court')).toBeNull();
  });
});
