import { randomUUID } from 'node:crypto';
import { createTestPlayer } from '../factories/players';
import { createLiveTournament, createOpenTournament, TEST_TOURNAMENT_START } from '../factories/tournaments';
import { arrangeCourt } from './court-cases';
import { allowEveryone, allowOwnerOnly, arrangeInput } from './route-case';

const TOURNAMENT_DETAILS = { name: 'Spring Classic', startsAt: TEST_TOURNAMENT_START, size: 8 };
const FIRST_GAME = { roundIndex: 0, gameIndex: 0 };

/** The organiser owns the call, and `entrantId` names a registered player. */
function arrangeOpenTournament(input = {}) {
  return async (server) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 2);
    return { owner: organiser, entrant: players[0], input: { tournamentId, entrantId: players[0].id, ...input } };
  };
}

async function arrangeRecordedGame(server) {
  const { organiser, tournamentId, recordScore } = await createLiveTournament(server, 4);
  await recordScore(0, 0);
  return {
    owner: organiser,
    input: { tournamentId, ...FIRST_GAME, result: { kind: 'score', score: { a: 21, b: 9 } } },
  };
}

export const TOURNAMENT_CASES = {
  createTournament: allowEveryone(arrangeCourt({ id: randomUUID(), format: '1v1', ...TOURNAMENT_DETAILS })),
  listMyTournaments: allowEveryone(arrangeInput()),
  getTournament: allowEveryone(arrangeOpenTournament()),
  updateTournament: allowOwnerOnly('forbidden', arrangeOpenTournament(TOURNAMENT_DETAILS)),
  startTournament: allowOwnerOnly('forbidden', arrangeOpenTournament()),
  cancelTournament: allowOwnerOnly('forbidden', arrangeOpenTournament()),
  removeEntrant: allowOwnerOnly('forbidden', arrangeOpenTournament()),
  registerEntrant: allowOwnerOnly('forbidden', async (server) => {
    const owner = await createTestPlayer(server);
    return { ...(await arrangeOpenTournament({ entrantId: owner.id })(server)), owner };
  }),
  withdrawEntrant: allowOwnerOnly('forbidden', async (server) => {
    const { entrant, input } = await arrangeOpenTournament()(server);
    return { owner: entrant, input };
  }),
  recordGameResult: allowOwnerOnly('forbidden', arrangeRecordedGame),
  clearGameResult: allowOwnerOnly('forbidden', arrangeRecordedGame),
};
