import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlayer, TEST_POSITION } from '../../../test/fixtures';
import { buildCompetitor, buildMatch, buildMatchSide } from '../../../test/match-fixtures';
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

  it('shows the next match when nothing needs the viewer', async () => {
    const sides = { a: buildMatchSide(buildPlayer('DreDay')), b: buildMatchSide(buildPlayer('JayRock')) };
    const match = buildMatch(sides, { scheduledAt: '2027-01-10T20:00:00.000Z', isLive: false, requiredAction: null });

    await renderRanked({ matches: [match] });

    expect(await screen.findByText('Up next vs DreDay')).toBeOnTheScreen();
  });

  it("mentions the viewer's offer when no other is nearby", async () => {
    await renderRanked({ myOffers: [buildOffer({ viewerRole: 'poster' })] });

    expect(await screen.findByText(/^Yours is up/)).toBeOnTheScreen();
  });

  it('counts the actions on its tab', async () => {
    await renderRanked({}, { countRankedActions: () => ({ actionCount: 3 }) });

    expect(await screen.findByRole('tab', { name: /Ranked, 3/ })).toBeOnTheScreen();
  });
});
