import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPlayer, buildProfile } from '../../../test/fixtures';
import { buildMatch, buildMatchSide } from '../../../test/match-fixtures';
import { buildNotification, createInboxRoutes } from '../../../test/notification-fixtures';
import { renderApp } from '../../../test/render-app';

const MATCH_ID = '5d0c7a52-6f0e-4a4e-9d55-3d1f3f6b8a01';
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
});

describe('"We didn’t play"', () => {
  it.each([
    [null, 'The match is void unless DreDay enters a score within 48 hours. No rating changes.'],
    [{ a: 21, b: 18 }, 'This disputes the score from DreDay. If they agree, the match is void.'],
  ])('against the claim %j names its consequence', async (claim, expectedText) => {
    await renderMatch({ status: claim ? 'awaiting_confirm' : 'scheduled' }, { claim });

    await pressButtons(claim ? 'Not right' : 'Enter score', 'We didn’t play');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('asks before it voids a match in which the viewer claims a win', async () => {
    const { api } = await renderMatch({ status: 'disputed' }, { claim: 'not_played' }, { claim: { a: 11, b: 21 } });

    await pressButtons('We didn’t play');

    expect(screen.getByText('DreDay says so too, so the match becomes void. No rating changes.')).toBeOnTheScreen();
    expect(api.getInputs('declareMatchNotPlayed')).toEqual([]);
  });

  it('is sent after the confirmation', async () => {
    const { api } = await renderMatch({ status: 'awaiting_confirm' }, { claim: 'not_played' });

    await pressButtons('We didn’t play', 'Yes, we didn’t play');

    await waitFor(() => expect(api.getInputs('declareMatchNotPlayed')).toHaveLength(1));
  });
});

describe('the notifications about a match', () => {
  it('lead to a confirmed score in 2 taps from the inbox', async () => {
    const sides = { a: buildMatchSide(opponent, { claim: { a: 21, b: 11 } }), b: buildMatchSide(viewer) };
    const match = buildMatch(sides, { status: 'awaiting_confirm' });
    const notification = buildNotification({ title: 'Confirm the result', target: { type: 'match', id: match.id } });
    const routes = { ...createInboxRoutes([notification]), getMatch: () => match, confirmScore: () => match };
    const { api } = await renderApp('/notifications', { routes, profile: buildProfile(viewer) });

    await pressButtons(/Confirm the result/, 'Confirm 11–21');

    await waitFor(() =>
      expect(api.getInputs('confirmScore')).toEqual([{ matchId: match.id, score: { a: 21, b: 11 } }]),
    );
  });

  it('are marked as read when it opens', async () => {
    const { api } = await renderMatch({ id: MATCH_ID });

    await waitFor(() => expect(api.getInputs('markTargetRead')).toEqual([{ type: 'match', id: MATCH_ID }]));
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

  it.each([
    ['2027-01-15T18:00:01.000Z', /After 48 hours, we ask a moderator to look/],
    ['2027-01-15T18:00:00.000Z', /We’ve asked a moderator to look/],
  ])('in a dispute that ends at %s says %s', async (deadlineAt, expectedText) => {
    await renderMatch({ status: 'disputed', deadlineAt }, { claim: { a: 21, b: 18 } }, { claim: { a: 19, b: 21 } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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

  it('shows the claims of an unresolved dispute', async () => {
    await renderMatch({ status: 'void', voidReason: 'unresolved_dispute' }, { claim: { a: 21, b: 18 } });

    expect(await screen.findByText('18–21')).toBeOnTheScreen();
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
