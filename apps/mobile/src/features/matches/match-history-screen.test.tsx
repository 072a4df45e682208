import { screen } from '@testing-library/react-native';
import { buildPlayer } from '../../../test/fixtures';
import { buildMatch, buildMatchSide } from '../../../test/match-fixtures';
import { renderApp } from '../../../test/render-app';

const viewer = buildPlayer('JayRock');
const opponent = buildPlayer('DreDay');

describe('MatchHistoryScreen', () => {
  it("shows a result from the listed player's side", async () => {
    const sides = { a: buildMatchSide(opponent), b: buildMatchSide(viewer) };
    const match = buildMatch(sides, { status: 'confirmed', score: { a: 11, b: 21 } });

    await renderApp(`/matches/history?kind=player&id=${opponent.id}`, {
      routes: { listMatchHistory: () => ({ matches: [match], nextCursor: null }) },
    });

    expect(await screen.findByText('11–21 vs JayRock')).toBeOnTheScreen();
  });
});
