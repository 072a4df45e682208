import { ApiError } from '@streetball/core/contract/api-error';
import { createAnonymousPlayerId } from '@streetball/core/rules/anonymous-players';
import { buildBracket } from '@streetball/core/rules/bracket';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildCourtSummary, buildPlayer, buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

const ENTRANTS = ['Ava', 'Ben', 'Cam'].map((name) => ({ id: randomUUID(), name, rating: 1000 }));
const ENTRANT_IDS = ENTRANTS.map((entrant) => entrant.id);
const SEMI_FINAL_RESULT = { roundIndex: 0, gameIndex: 1, result: { kind: 'score', score: { a: 21, b: 9 } } } as const;
const FINAL_RESULT = { roundIndex: 1, gameIndex: 0, result: { kind: 'score', score: { a: 18, b: 21 } } } as const;

const LIVE = { status: 'live', bracket: buildBracket(ENTRANT_IDS, []) };
const FINISHED = {
  status: 'finished',
  bracket: buildBracket(ENTRANT_IDS, [SEMI_FINAL_RESULT, FINAL_RESULT]),
  championId: ENTRANT_IDS[1],
};

function buildTournament(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Winter Classic',
    format: '1v1',
    court: buildCourtSummary(),
    startsAt: '2027-01-10T20:00:00.000Z',
    size: 4,
    entrantCount: 3,
    status: 'registering',
    organiser: buildPlayer('Coach Lou'),
    entrants: ENTRANTS,
    bracket: [],
    championId: null,
    isOrganiser: false,
    ownEntrantId: null,
    canWithdraw: false,
    registrationRefusalReason: null,
    registrationOptions: [],
    ...overrides,
  };
}

function renderTournament(overrides, routes = {}, pathSuffix = '') {
  const tournament = buildTournament(overrides);
  return renderApp(`/tournaments/${tournament.id}${pathSuffix}`, {
    routes: { getTournament: () => tournament, recordGameResult: () => tournament, ...routes },
  });
}

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

async function saveSemiFinalScore() {
  await pressButtons('Enter score · Ben vs Cam');
  for (const digit of ['2', '1', '9']) fireEvent.press(await screen.findByLabelText(digit));
  await pressButtons('Save score');
}

describe('TournamentScreen', () => {
  it('says why entry is disabled', async () => {
    await renderTournament({ registrationRefusalReason: 'tournament_full' });

    expect(await screen.findByText('This tournament is full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter tournament' })).toBeDisabled();
  });

  it('enters the team that a captain picks', async () => {
    const registrationOptions = [
      { entrantId: randomUUID(), name: 'Duo', refusalReason: 'roster_too_small' },
      { entrantId: randomUUID(), name: 'Glass Cleaners', refusalReason: null },
    ];
    const { api } = await renderTournament(
      { format: '3v3', registrationOptions },
      { registerEntrant: () => buildTournament() },
    );

    await pressButtons('Enter a team', /Glass Cleaners/);

    await waitFor(() =>
      expect(api.getInputs('registerEntrant')).toMatchObject([{ entrantId: registrationOptions[1].entrantId }]),
    );
  });

  it.each([
    ['2027-01-15T20:00:00.000Z', /^That’s 5 days early\. Registration closes/],
    ['2027-01-10T18:30:00.000Z', /^Registration closes/],
  ])('confirms an immediate start of a tournament at %s with %s', async (startsAt, expectedMessage) => {
    await renderTournament({ isOrganiser: true, startsAt });

    await pressButtons('Start now');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens no profile from an anonymous entrant', async () => {
    await renderTournament({
      entrants: [ENTRANTS[0], { id: createAnonymousPlayerId(2), name: 'Player', rating: 1000 }],
    });

    expect(await screen.findByRole('button', { name: /Ava/ })).toBeOnTheScreen();
    expect(screen.getByText('Player')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Player/ })).toBeNull();
  });

  it('opens no profile from an anonymous organiser', async () => {
    await renderTournament({ organiser: { id: createAnonymousPlayerId(0), displayName: 'Player' } });

    expect(await screen.findByText('Organiser, enters the scores')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Organiser/ })).toBeNull();
  });

  it('gives a spectator the games and no score entry', async () => {
    await renderTournament(LIVE);

    expect(await screen.findByLabelText('Semi-final: Ben vs Cam. Ready to play')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ben vs Cam/ })).toBeNull();
  });

  it('keeps the semi-finals in view when the final is next', async () => {
    await renderTournament({ ...LIVE, bracket: buildBracket(ENTRANT_IDS, [SEMI_FINAL_RESULT]) });

    expect(await screen.findByLabelText('Semi-final: Ben vs Cam. Ben: Beat Cam 21–9')).toBeOnTheScreen();
  });

  it('sends the score of the next game', async () => {
    const { api } = await renderTournament({ ...LIVE, isOrganiser: true });

    await saveSemiFinalScore();

    await waitFor(() => expect(api.getInputs('recordGameResult')).toMatchObject([SEMI_FINAL_RESULT]));
  });

  it('keeps the typed score when saving fails', async () => {
    const recordGameResult = () => Promise.reject(new ApiError('internal_error', 'failed'));
    await renderTournament({ ...LIVE, isOrganiser: true }, { recordGameResult });

    await saveSemiFinalScore();

    await screen.findByText('Something went wrong on our side. Try again.');
    expect(screen.getByRole('radio', { name: 'Ben: 21' })).toBeOnTheScreen();
  });

  it('explains a result that can no longer be corrected', async () => {
    await renderTournament({ ...FINISHED, isOrganiser: true });

    await pressButtons(/Semi-final: Ben vs Cam/);

    expect(await screen.findByText('The next game already has a result, so this one is final')).toBeOnTheScreen();
  });

  it('shows the champion’s score first', async () => {
    await renderTournament(FINISHED);

    expect(await screen.findByText('Beat Ava 21–18')).toBeOnTheScreen();
  });

  it('calls a title without a final a walkover', async () => {
    const doubleForfeit = { ...SEMI_FINAL_RESULT, result: { kind: 'forfeit', absentSide: 'both' } } as const;

    await renderTournament({
      ...FINISHED,
      bracket: buildBracket(ENTRANT_IDS, [doubleForfeit]),
      championId: ENTRANT_IDS[0],
    });

    expect(await screen.findByText('Won by walkover')).toBeOnTheScreen();
  });
});

describe('MyTournamentsScreen', () => {
  it('shows the empty state without a tournament', async () => {
    await renderApp('/tournaments', {
      routes: { listMyTournaments: () => ({ tournaments: [], pastTournaments: [] }) },
    });

    expect(await screen.findByText('No brackets yet')).toBeOnTheScreen();
  });

  it('opens a finished tournament', async () => {
    const tournament = buildTournament({ ...FINISHED, isOrganiser: true });
    const pastTournaments = [{ ...tournament, isCancelled: false, isChampion: false }];
    await renderApp('/tournaments', {
      routes: { listMyTournaments: () => ({ tournaments: [], pastTournaments }), getTournament: () => tournament },
    });

    await pressButtons(/Winter Classic/);

    expect(await screen.findByRole('button', { name: 'Share the result' })).toBeOnTheScreen();
  });
});

describe('CreateTournamentScreen', () => {
  it('shows a refused name beside its field', async () => {
    const createTournament = () => Promise.reject(new ApiError('name_not_allowed', 'refused'));
    await renderApp('/tournaments/new', {
      profile: buildProfile({ homeCourt: buildCourtSummary() }),
      routes: { createTournament },
    });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Rude Cup');

    await pressButtons('Open registration');

    expect(await screen.findByText('Pick a different name')).toBeOnTheScreen();
  });

  it('tells a player under 16 the age limit', async () => {
    await renderApp('/tournaments/new', { profile: buildProfile({ isUnderSixteen: true }) });

    expect(await screen.findByText('Tournaments are 16+')).toBeOnTheScreen();
  });
});

describe('EditTournamentScreen', () => {
  it('sends the new size with the unchanged fields', async () => {
    const { api } = await renderTournament(
      { isOrganiser: true },
      { updateTournament: () => buildTournament() },
      '/edit',
    );
    fireEvent.press(await screen.findByRole('radio', { name: '8 players' }));

    await pressButtons('Save changes');

    await waitFor(() => expect(api.getInputs('updateTournament')).toMatchObject([{ name: 'Winter Classic', size: 8 }]));
  });
});
