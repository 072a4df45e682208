import { randomUUID } from 'node:crypto';
import type { TestServer } from '../test-server';
import { createTestCourt } from './courts';
import { createTestPlayer, type TestPlayer } from './players';
import { createTestTeam } from './teams';

/** Two to four hours after TEST_START_TIME. */
export const TEST_SLOT = { from: '2027-01-10T20:00:00.000Z', to: '2027-01-10T22:00:00.000Z' };

export const TEST_PROPOSED_START = '2027-01-10T21:00:00.000Z';

/** The format is 3v3 when `overrides` has a lineup. */
export function createTestOffer(poster: TestPlayer, courtId: string, overrides = {}) {
  return poster.call('createOffer', {
    id: randomUUID(),
    format: 'lineup' in overrides ? '3v3' : '1v1',
    lineup: null,
    courtId,
    slots: [TEST_SLOT],
    opponentId: null,
    ...overrides,
  });
}

/** Returns the id of the request. */
export async function createTestRequest(requester: TestPlayer, offerId: string, overrides = {}) {
  const input = { id: randomUUID(), offerId, startsAt: TEST_PROPOSED_START, lineup: null, message: '', ...overrides };
  await requester.call('createOfferRequest', input);
  return input.id;
}

/** Creates a poster, a court and a 1v1 offer on it. */
export async function createPostedOffer(server: TestServer, overrides = {}) {
  const poster = await createTestPlayer(server, { displayName: 'JayRock' });
  const court = await createTestCourt(poster);
  const offer = await createTestOffer(poster, court.id, overrides);
  return { poster, court, offer, offerId: offer.id };
}

/** A 1v1 offer with one pending request. */
export async function createRequestedOffer(server: TestServer) {
  const postedOffer = await createPostedOffer(server);
  const requester = await createTestPlayer(server, { displayName: 'DreDay' });
  return { ...postedOffer, requester, requestId: await createTestRequest(requester, postedOffer.offerId) };
}

export async function createChallenge(server: TestServer) {
  const opponent = await createTestPlayer(server, { displayName: 'DreDay' });
  return { ...(await createPostedOffer(server, { opponentId: opponent.id })), opponent };
}

export async function createTeamOffer(server: TestServer, memberCount = 3) {
  const team = await createTestTeam(server, memberCount);
  const court = await createTestCourt(team.captain);
  const offer = await createTestOffer(team.captain, court.id, { lineup: team.lineup });
  return { team, court, offerId: offer.id };
}

/** A 3v3 offer of `team` with one pending request of `rivalTeam`. */
export async function createRequestedTeamOffer(server: TestServer, memberCount = 3) {
  const teamOffer = await createTeamOffer(server, memberCount);
  const rivalTeam = await createTestTeam(server, memberCount, { name: 'Uptown Trio' });
  const requestId = await createTestRequest(rivalTeam.captain, teamOffer.offerId, { lineup: rivalTeam.lineup });
  return { ...teamOffer, rivalTeam, requestId };
}

export async function createAcceptedTeamOffer(server: TestServer, memberCount = 3) {
  const { offerId, requestId, ...parties } = await createRequestedTeamOffer(server, memberCount);
  const { matchId } = await parties.team.captain.call('acceptOfferRequest', { offerId, requestId });
  return { ...parties, matchId };
}

/** Moves the clock past TEST_PROPOSED_START and confirms a 21–11 win of side A, the poster. */
export async function confirmPosterWin(server: TestServer, matchId: string, representatives: TestPlayer[]) {
  server.clock.setTime('2027-01-10T21:30:00Z');
  for (const player of representatives) await player.call('confirmScore', { matchId, score: { a: 21, b: 11 } });
}
