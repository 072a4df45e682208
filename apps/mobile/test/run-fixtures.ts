import { randomUUID } from 'node:crypto';
import { buildCourtSummary, buildPlayer } from './fixtures';

/** An open run, two hours after TEST_NOW, that the viewer neither hosts nor has joined. */
export function buildRun(overrides = {}) {
  const host = buildPlayer('DreDay');
  return {
    id: randomUUID(),
    court: buildCourtSummary(),
    startsAt: '2027-01-10T20:00:00.000Z',
    skillMin: 1,
    skillMax: 5,
    playerCap: 10,
    playerCount: 2,
    status: 'open',
    isLive: false,
    isHost: false,
    isJoined: false,
    isInvited: false,
    isWeekly: false,
    waitlistPosition: null,
    joinRefusalReason: null,
    note: '',
    host,
    players: [host, buildPlayer('Lefty')],
    waitlistLength: 0,
    nextRunId: null,
    invitedPlayerIds: [],
    announcements: [],
    sides: [],
    ...overrides,
  };
}
