import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourtSummary, buildPlayer, buildProfile } from '../../../test/fixtures';
import { buildOffer, buildOfferRequest } from '../../../test/offer-fixtures';
import { renderApp } from '../../../test/render-app';
import { buildTeamCompetitor } from '../../../test/team-fixtures';

function renderCreateOffer(optionOverrides = {}, query = '', profile = buildProfile()) {
  const options = {
    refusalReason: null,
    teamOptions: [],
    court: buildCourtSummary(),
    opponent: null,
    ...optionOverrides,
  };
  return renderApp(`/offers/new${query}`, {
    routes: { getOfferOptions: () => options, createOffer: () => buildOffer() },
    profile,
  });
}

function renderOffer(offer, routes = {}) {
  return renderApp(`/offers/${offer.id}`, { routes: { getOffer: () => offer, ...routes } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('CreateOfferScreen', () => {
  it('shows "Ranked is 16+" to a player under 16', async () => {
    await renderCreateOffer({ refusalReason: 'ranked_age_required' });

    expect(await screen.findByText('Ranked is 16+')).toBeOnTheScreen();
  });

  it('adds a slot with the same hours on the next day', async () => {
    const { api } = await renderCreateOffer();
    await pressButton('Add another time');

    await pressButton('Post offer');

    const expectedSlots = [
      { from: '2027-01-10T19:00:00.000Z', to: '2027-01-10T21:00:00.000Z' },
      { from: '2027-01-11T19:00:00.000Z', to: '2027-01-11T21:00:00.000Z' },
    ];
    await waitFor(() => expect(api.getInputs('createOffer')).toMatchObject([{ slots: expectedSlots }]));
  });

  it('explains overlapping slots beside the field', async () => {
    await renderCreateOffer();
    await pressButton('Add another time');

    fireEvent.press(screen.getByLabelText('Sunday, January 10'));

    expect(await screen.findByText('Two of these times overlap')).toBeOnTheScreen();
  });

  it('replaces the third player of the lineup with a fourth pick', async () => {
    const roster = ['JayRock', 'DreDay', 'Priya', 'Buckets'].map(buildPlayer);
    const competitor = buildTeamCompetitor();
    const { api } = await renderCreateOffer(
      { teamOptions: [{ competitor, roster, refusalReason: null }] },
      '?format=3v3',
    );
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Buckets' }));

    await pressButton('Post offer');

    const lineup = { teamId: competitor.id, playerIds: [roster[0].id, roster[1].id, roster[3].id] };
    await waitFor(() => expect(api.getInputs('createOffer')).toMatchObject([{ format: '3v3', lineup }]));
  });

  it('names the captain in the default lineup', async () => {
    const roster = ['Buckets', 'DreDay', 'Priya', 'JayRock'].map(buildPlayer);
    const teamOptions = [{ competitor: buildTeamCompetitor(), roster, refusalReason: null }];

    await renderCreateOffer({ teamOptions }, '?format=3v3', buildProfile(roster[3]));

    expect(await screen.findByRole('checkbox', { name: 'JayRock', checked: true })).toBeOnTheScreen();
  });

  it('disables 3v3 for a player who captains no team', async () => {
    await renderCreateOffer({}, '?format=3v3');

    expect(await screen.findByRole('button', { name: 'Post offer' })).toBeDisabled();
  });
});

describe('OfferScreen', () => {
  it.each([
    ['6f1c2f0e-8a55-4c1b-9d0a-3b7e5c2d1a90', 'Open match'],
    [null, 'See other offers'],
  ])('offers a teammate, when the id of the match is %s, the button %s', async (matchId, expectedLabel) => {
    await renderOffer(buildOffer({ status: 'matched', viewerRole: 'poster_teammate', matchId }));

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  const buildOwnOffer = (requestOverrides) =>
    buildOffer({ viewerRole: 'poster', requests: [buildOfferRequest(requestOverrides)] });

  it('requests the chosen time', async () => {
    const offer = buildOffer();
    const { api } = await renderOffer(offer, { createOfferRequest: () => offer });
    fireEvent.press(await screen.findByRole('radio', { name: '4:30 PM' }));

    await pressButton('Request · Today, 4:30 PM');

    await waitFor(() =>
      expect(api.getInputs('createOfferRequest')).toMatchObject([{ startsAt: '2027-01-10T21:30:00.000Z' }]),
    );
  });

  it('shows the poster what a win and a loss would change at equal ratings', async () => {
    await renderOffer(buildOwnOffer({}));

    expect(await screen.findByLabelText('A win gains 17 to 24. A loss costs 17 to 24.')).toBeOnTheScreen();
  });

  it("states the head-to-head record from the requester's side", async () => {
    await renderOffer(buildOwnOffer({ headToHead: { winCount: 2, lossCount: 1 } }));

    expect(await screen.findByText(/1–2 against you/)).toBeOnTheScreen();
  });

  it('disables Accept while the request has an incomplete lineup', async () => {
    await renderOffer(buildOwnOffer({ acceptRefusalReason: 'opponent_lineup_incomplete' }));

    expect(await screen.findByRole('button', { name: 'Accept MikaB' })).toBeDisabled();
  });

  it.each([
    ['expired', 'This offer expired'],
    ['withdrawn', 'This offer was withdrawn'],
    ['matched', 'This offer is taken'],
  ])('explains the status %s', async (status, expectedText) => {
    await renderOffer(buildOffer({ status, sideOptions: [], responseRefusalReason: 'offer_closed' }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
