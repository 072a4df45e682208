import { randomUUID } from 'node:crypto';
import { buildCourtSummary } from './fixtures';

export function buildCompetitor({ id, displayName }, overrides = {}) {
  const record = { rating: 1000, isProvisional: false, winCount: 6, lossCount: 3, recentForm: ['loss', 'win'] };
  return { id, kind: 'player', name: displayName, ...record, ...overrides };
}

export function buildMatchSide(player, overrides = {}) {
  return { competitor: buildCompetitor(player), players: [player], claim: null, ratingChange: null, ...overrides };
}

/** A 1v1 that started an hour before TEST_NOW, as side B's player sees it. */
export function buildMatch(sides, overrides = {}) {
  return {
    id: randomUUID(),
    format: '1v1',
    court: buildCourtSummary(),
    scheduledAt: '2027-01-10T17:00:00.000Z',
    status: 'scheduled',
    isLive: true,
    sides,
    viewerSide: 'b',
    score: null,
    voidReason: null,
    deadlineAt: '2027-01-13T17:00:00.000Z',
    requiredAction: 'enter_score',
    channelId: randomUUID(),
    isRepresentative: true,
    isUnstarted: false,
    canWithdraw: false,
    canRematch: false,
    submissionRefusalReason: null,
    correctionDeadlineAt: null,
    proposal: null,
    lineupCandidates: [],
    headToHead: { winCount: 0, lossCount: 0 },
    confirmationMethod: null,
    courtOutcome: null,
    ...overrides,
  };
}
