import { randomUUID } from 'node:crypto';

/** A Sunday, 1 PM in New York. */
export const TEST_NOW = new Date('2027-01-10T18:00:00Z');
export const TEST_POSITION = { lat: 39.9776, lng: -75.165 };

export function buildPlayer(displayName: string) {
  return { id: randomUUID(), displayName };
}

export function buildProfile(overrides = {}) {
  return {
    ...buildPlayer('JayRock'),
    email: 'jayrock@example.com',
    birthDate: '2000-01-01',
    skillLevel: 3,
    homeCourt: null,
    isUnderSixteen: false,
    isPresenceHidden: false,
    isModerator: false,
    ...overrides,
  };
}

/** 1.1 km north of TEST_POSITION. */
export function buildCourtSummary(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'The Cage',
    lat: 39.9875,
    lng: -75.165,
    hoopCount: 2,
    isIndoor: false,
    timeZone: 'America/New_York',
    ...overrides,
  };
}

const EMPTY_ACTIVITY = { runs: [], matches: [], tournaments: [] };

export function buildMapArea(overrides = {}) {
  return { ...EMPTY_ACTIVITY, courts: [], presences: [], offerCounts: [], ...overrides };
}

export function buildCourtPage(overrides = {}) {
  const details = { isNamed: true, hasLights: null, surface: null, accessNotes: '', attribution: null };
  const court = buildCourtSummary(details);
  return {
    ...EMPTY_ACTIVITY,
    court,
    presence: { courtId: court.id, playerCount: 0, players: [], checkInExpiresAt: null },
    leaderboard: { crownHolder: null, viewerStanding: null, crownGap: null, standings: [], nextCursor: null },
    offers: [],
    busyHours: null,
    ...overrides,
  };
}
