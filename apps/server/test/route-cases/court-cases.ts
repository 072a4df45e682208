import { randomUUID } from 'node:crypto';
import { createTestCourt, TEST_POSITION } from '../factories/courts';
import { createTestPlayer } from '../factories/players';
import { createHostedRun, TEST_RUN_START } from '../factories/runs';
import { allowEveryone, allowOwnerOnly, allowUnlessBlocked, arrangeInput } from './route-case';

export function arrangeCourt(input = {}) {
  return async (server) => {
    const owner = await createTestPlayer(server);
    return { owner, input: { courtId: (await createTestCourt(owner)).id, ...input } };
  };
}

function arrangeArea(input = {}) {
  return async (server) => ({ owner: (await createHostedRun(server)).host, input: { ...TEST_POSITION, ...input } });
}

/** The host owns the call. Three more players have joined, and `playerId` names one. */
function arrangeHostedRun(input = {}, runOverrides = {}) {
  return async (server) => {
    const { host, runId } = await createHostedRun(server, runOverrides);
    const players = [await createTestPlayer(server), await createTestPlayer(server), await createTestPlayer(server)];
    for (const player of players) await player.call('joinRun', { runId });
    return { owner: host, input: { runId, playerId: players[0].id, ...input } };
  };
}

/** A player who is not the host owns the call. */
async function arrangeVisitedRun(server) {
  const { host, runId } = await createHostedRun(server);
  return { owner: await createTestPlayer(server), blocker: host, input: { runId } };
}

const RUN_DETAILS = { startsAt: TEST_RUN_START, playerCap: 10, note: 'Bring a ball' };

export const COURT_CASES = {
  addCourt: allowEveryone(
    arrangeInput({ id: randomUUID(), name: 'Elm', ...TEST_POSITION, hoopCount: 2, isIndoor: false }),
  ),
  updateCourt: allowEveryone(arrangeCourt({ hoopCount: 4 })),
  searchCourts: allowEveryone(arrangeArea({ query: 'river' })),
  getMapArea: allowEveryone(arrangeArea()),
  getCourtPage: allowEveryone(arrangeCourt()),
  checkIn: allowEveryone(arrangeCourt(TEST_POSITION)),
  checkOut: allowEveryone(arrangeInput()),

  createRun: allowEveryone(
    arrangeCourt({ id: randomUUID(), skillMin: 1, skillMax: 5, isHostPlaying: true, ...RUN_DETAILS }),
  ),
  listMyRuns: allowEveryone(arrangeInput()),
  getRun: allowEveryone(arrangeHostedRun()),
  updateRun: allowOwnerOnly('forbidden', arrangeHostedRun(RUN_DETAILS)),
  cancelRun: allowOwnerOnly('forbidden', arrangeHostedRun()),
  cancelRunSeries: allowOwnerOnly('forbidden', arrangeHostedRun({}, { isWeekly: true })),
  removeRunPlayer: allowOwnerOnly('forbidden', arrangeHostedRun()),
  postRunAnnouncement: allowOwnerOnly('forbidden', arrangeHostedRun({ id: randomUUID(), text: 'Use the side gate' })),
  balanceRunSides: allowOwnerOnly('forbidden', arrangeHostedRun()),
  inviteRunPlayer: allowOwnerOnly('forbidden', async (server) => {
    const { host, runId } = await createHostedRun(server);
    return { owner: host, input: { runId, playerId: (await createTestPlayer(server)).id } };
  }),
  joinRun: allowUnlessBlocked('join_not_allowed', arrangeVisitedRun),
  joinRunWaitlist: allowUnlessBlocked('join_not_allowed', arrangeVisitedRun),
  leaveRun: allowEveryone(arrangeVisitedRun),
  leaveRunWaitlist: allowEveryone(arrangeVisitedRun),
  declineRunInvitation: allowEveryone(arrangeVisitedRun),
};
