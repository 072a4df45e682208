import { randomUUID } from 'node:crypto';
import { buildCourtSummary, buildPlayer } from './fixtures';
import { buildCompetitor } from './match-fixtures';

const EMPTY_LINEUP = { players: [], roster: [], canEdit: false, canLeave: false };
const NO_GAMES = { winCount: 0, lossCount: 0 };

/** An open 1v1 offer of DreDay for today, 3 to 5 PM, as a visitor sees it. */
export function buildOffer(overrides = {}) {
  return {
    id: randomUUID(),
    format: '1v1',
    court: buildCourtSummary(),
    status: 'open',
    slots: [{ from: '2027-01-10T20:00:00.000Z', to: '2027-01-10T22:00:00.000Z' }],
    poster: buildCompetitor(buildPlayer('DreDay')),
    opponent: null,
    viewerRole: 'visitor',
    pendingRequestCount: null,
    viewerRequest: null,
    requiredAction: null,
    outlook: 'even',
    lineup: EMPTY_LINEUP,
    matchId: null,
    requests: [],
    sideOptions: [
      { competitor: buildCompetitor(buildPlayer('JayRock')), roster: [], refusalReason: null, headToHead: NO_GAMES },
    ],
    responseRefusalReason: null,
    ...overrides,
  };
}

export function buildOfferRequest(overrides = {}) {
  return {
    id: randomUUID(),
    status: 'pending',
    requester: buildCompetitor(buildPlayer('MikaB')),
    lineup: EMPTY_LINEUP,
    startsAt: '2027-01-10T20:00:00.000Z',
    message: '',
    headToHead: NO_GAMES,
    canWithdraw: false,
    acceptRefusalReason: null,
    ...overrides,
  };
}
