import { buildCourtSummary, buildPlayer } from './fixtures';

export const PLAYER = { ...buildPlayer('MikaB'), skillLevel: 5, homeCourt: null };

export function buildPlayerPage(overrides = {}) {
  const competitor = { id: PLAYER.id, kind: 'player', name: 'MikaB', isProvisional: false, recentForm: [] };
  const standing = { rating: 1184, winCount: 18, lossCount: 9, rank: 48, ratingHistory: [1000, 1184], trend: 0 };
  return {
    status: 'active',
    ...PLAYER,
    isSelf: false,
    isBlocked: false,
    rating: { ...competitor, ...standing, streak: { outcome: 'win', matchCount: 4 } },
    runCount: 42,
    disputeVoidCount: 2,
    crowns: [buildCourtSummary()],
    titles: [],
    recentMatches: [],
    hasMoreMatches: false,
    schedule: null,
    ...overrides,
  };
}
