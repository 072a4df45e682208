import { randomUUID } from 'node:crypto';
import { confirmPosterWin, createAcceptedTeamOffer, createRequestedOffer } from '../factories/offers';
import { allowEveryone, allowOwnerOnly } from './route-case';

const NEW_START = '2027-01-11T21:00:00.000Z';
const AFTER_START = '2027-01-10T21:30:00Z';

/** A scheduled 1v1 match. The poster of its offer owns the call. */
async function arrangeScheduledMatch(server) {
  const { poster, requester, court, offerId, requestId } = await createRequestedOffer(server);
  const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });
  return { owner: poster, opponent: requester, court, input: { matchId } };
}

export async function arrangeStartedMatch(server) {
  const match = await arrangeScheduledMatch(server);
  server.clock.setTime(AFTER_START);
  return match;
}

export async function arrangeConfirmedMatch(server) {
  const match = await arrangeScheduledMatch(server);
  await confirmPosterWin(server, match.input.matchId, [match.owner, match.opponent]);
  return match;
}

async function arrangeProposal(server) {
  const { owner, opponent, input } = await arrangeScheduledMatch(server);
  await opponent.call('proposeMatchTime', { ...input, startsAt: NEW_START });
  return { owner, input: { ...input, startsAt: NEW_START } };
}

function arrangeLineup(memberIndex: number) {
  return async (server) => {
    const { team, matchId } = await createAcceptedTeamOffer(server);
    return { owner: team.members[memberIndex], input: { matchId, playerIds: team.lineup.playerIds } };
  };
}

function extendInput(arrange, getInput) {
  return async (server) => {
    const match = await arrange(server);
    return { ...match, input: { ...match.input, ...getInput(match) } };
  };
}

export const MATCH_CASES = {
  getLeaderboard: allowEveryone(extendInput(arrangeConfirmedMatch, () => ({ format: '1v1' }))),
  getCourtLeaderboard: allowEveryone(extendInput(arrangeConfirmedMatch, ({ court }) => ({ courtId: court.id }))),
  listMatchHistory: allowEveryone(
    extendInput(arrangeConfirmedMatch, ({ owner }) => ({ kind: 'player', id: owner.id })),
  ),
  getMatch: allowEveryone(arrangeScheduledMatch),
  confirmScore: allowOwnerOnly(
    'forbidden',
    extendInput(arrangeStartedMatch, () => ({ score: { a: 21, b: 11 } })),
  ),
  declareMatchNotPlayed: allowOwnerOnly('forbidden', arrangeStartedMatch),
  proposeMatchTime: allowOwnerOnly('forbidden', arrangeProposal),
  acceptMatchTime: allowOwnerOnly('forbidden', arrangeProposal),
  discardMatchProposal: allowOwnerOnly('forbidden', arrangeProposal),
  cancelMatch: allowOwnerOnly('forbidden', arrangeScheduledMatch),
  setMatchLineup: allowOwnerOnly('forbidden', arrangeLineup(0)),
  // Removes only the caller, and changes nothing for a player outside the lineup.
  withdrawFromMatchLineup: allowEveryone(arrangeLineup(1)),
  markMatchResultSeen: allowEveryone(arrangeConfirmedMatch),
  createRematch: allowOwnerOnly(
    'forbidden',
    extendInput(arrangeConfirmedMatch, () => ({ id: randomUUID() })),
  ),
};
