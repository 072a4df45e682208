import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlayer, TEST_POSITION } from '../../../test/fixtures';
import { buildCompetitor } from '../../../test/match-fixtures';
import { buildOffer } from '../../../test/offer-fixtures';
import { renderApp } from '../../../test/render-app';
import { buildRatingOverview, buildTeamCompetitor } from '../../../test/team-fixtures';

const COMPETITOR = buildCompetitor(buildPlayer('JayRock'), { rating: 1184, winCount: 18, lossCount: 9 });

function renderRanked(overrides = {}, routes = {}) {
  const overview = {
    isUnderSixteen: false,
    rating: buildRatingOverview(COMPETITOR, { trend: 46 }),
    center: TEST_POSITION,
    nearbyOffers: [],
    myOffers: [],
    matches: [],
    ...overrides,
  };
  return renderApp('/ranked', { routes: { getRankedOverview: () => overview, ...routes } });
}

describe('RankedScreen', () => {
  it('shows the trend and the record', async () => {
    await renderRanked();

    expect(await screen.findByText('▲ 46 this month · 18–9')).toBeOnTheScreen();
  });

  it('hides 1v1 offers under the 3v3 filter', async () => {
    await renderRanked({ nearbyOffers: [buildOffer(), buildOffer({ format: '3v3', poster: buildTeamCompetitor() })] });
    await screen.findByText('DreDay');

    fireEvent.press(screen.getByRole('radio', { name: '3v3' }));

    expect(screen.getAllByText(/^(DreDay|Glass Cleaners)$/).map((text) => text.props.children)).toEqual([
      'Glass Cleaners',
    ]);
  });

  it('shows a challenge as an action', async () => {
    await renderRanked({
      myOffers: [buildOffer({ opponent: COMPETITOR, viewerRole: 'opponent', requiredAction: 'answer_challenge' })],
    });

    expect(await screen.findByText('DreDay challenged you')).toBeOnTheScreen();
  });

  it('counts the actions on its tab', async () => {
    await renderRanked({}, { countRankedActions: () => ({ actionCount: 3 }) });

    expect(await screen.findByRole('tab', { name: /Ranked, 3/ })).toBeOnTheScreen();
  });
});
