import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPlayer, buildProfile } from '../../../test/fixtures';
import { buildMatch, buildMatchSide } from '../../../test/match-fixtures';
import { renderApp } from '../../../test/render-app';

const viewer = buildPlayer('JayRock');
const opponent = buildPlayer('DreDay');

function renderMatch(overrides = {}, sideA = {}, sideB = {}) {
  const match = buildMatch({ a: buildMatchSide(opponent, sideA), b: buildMatchSide(viewer, sideB) }, overrides);
  const routes = {
    getMatch: () => match,
    confirmScore: () => match,
    declareMatchNotPlayed: () => match,
    markMatchResultSeen: () => ({}),
  };
  return renderApp(`/matches/${match.id}`, { routes, profile: buildProfile(viewer) });
}

/** JayRock, rated 1184, beat DreDay, rated 1212, by 21–11. */
function renderWin(courtOutcome = {}) {
  const standing = { rank: 1, player: viewer, points: 31, winCount: 9, lossCount: 1 };
  const outcome = { crownHolder: standing, viewerStanding: standing, crownGap: null, points: 4 };
  return renderMatch(
    {
      status: 'confirmed',
      score: { a: 11, b: 21 },
      courtOutcome: { ...outcome, hasTakenCrown: true, isUnseen: false, ...courtOutcome },
    },
    { ratingChange: { ratingBefore: 1212, delta: -23 } },
    { ratingChange: { ratingBefore: 1184, delta: 23 } },
  );
}

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

describe('score entry', () => {
  it("sends the viewer's points, typed first, as their own side", async () => {
    const { api } = await renderMatch();

    await pressButtons('Enter score', '2', '1', '9', 'Submit score');

    await waitFor(() => expect(api.getInputs('confirmScore')).toMatchObject([{ score: { a: 9, b: 21 } }]));
  });

  it('refuses a tie', async () => {
    await renderMatch();

    await pressButtons('Enter score', '2', '1', '2', '1');

    expect(screen.getByText('A game can’t end in a tie')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit score' })).toBeDisabled();
  });

  it('asks before it states that the match was not played', async () => {
    const { api } = await renderMatch();

    await pressButtons('Enter score', 'We didn’t play');

    expect(screen.getByText('You didn’t play?')).toBeOnTheScreen();
    expect(api.getInputs('declareMatchNotPlayed')).toEqual([]);
  });
});

describe('an open match', () => {
  it('counts down to the time at which a single submission counts', async () => {
    await renderMatch(
      { status: 'awaiting_confirm', deadlineAt: '2027-01-12T00:59:07.000Z' },
      { claim: { a: 17, b: 21 } },
    );

    expect(await screen.findByText('30:59:07')).toBeOnTheScreen();
  });

  it("shows both scores of a dispute with the viewer's points first", async () => {
    await renderMatch({ status: 'disputed' }, { claim: { a: 21, b: 18 } }, { claim: { a: 19, b: 21 } });

    expect(await screen.findByText('21–19')).toBeOnTheScreen();
    expect(screen.getByText('18–21')).toBeOnTheScreen();
  });

  it('offers no score entry to a player outside the match', async () => {
    await renderMatch({
      viewerSide: null,
      isRepresentative: false,
      channelId: null,
      submissionRefusalReason: 'forbidden',
    });

    await screen.findByText('Live now');

    expect(screen.queryByRole('button', { name: 'Enter score' })).toBeNull();
  });
});

describe('a void match', () => {
  it('gives its reason', async () => {
    await renderMatch({ status: 'void', voidReason: 'no_submission' });

    expect(await screen.findByText('Nobody entered a score within 72 hours.')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  it('splits the rating change into opponent and margin', async () => {
    await renderWin();

    expect(await screen.findByText('Beat a player rated 1212')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\+(17|6)$/).map((text) => text.props.children)).toEqual(['+17', '+6']);
  });

  it('celebrates a newly taken crown with a haptic', async () => {
    const { platform } = await renderWin({ isUnseen: true });

    await screen.findByText('YOU TOOK THE CROWN');

    expect(platform.haptics.playFeedback.mock.calls).toEqual([['celebration']]);
  });

  it('is shared as an image', async () => {
    const { platform } = await renderWin();

    await pressButtons('Share', 'Share image');

    expect(platform.sharing.shareViewAsImage).toHaveBeenCalledTimes(1);
  });
});

describe('MatchHistoryScreen', () => {
  it("tells a result from the listed player's side", async () => {
    const sides = { a: buildMatchSide(opponent), b: buildMatchSide(viewer) };
    const match = buildMatch(sides, { status: 'confirmed', score: { a: 11, b: 21 } });

    await renderApp(`/matches/history?kind=player&id=${opponent.id}`, {
      routes: { listMatchHistory: () => ({ matches: [match], nextCursor: null }) },
    });

    expect(await screen.findByText('11–21 vs JayRock')).toBeOnTheScreen();
  });
});
