import { buildPlayer } from './fixtures';
import { buildCompetitor } from './match-fixtures';

export function buildTeamCompetitor(name = 'Glass Cleaners', overrides = {}) {
  return buildCompetitor(buildPlayer(name), { kind: 'team', ...overrides });
}

export function buildRatingOverview(competitor, overrides = {}) {
  return { ...competitor, rank: null, ratingHistory: [], trend: 0, streak: null, ...overrides };
}

/** A team of three as a visitor sees it. It also satisfies the schema of a list item. */
export function buildTeamPage(overrides = {}) {
  const members = ['Big Sol', 'Kobi O', 'TJay'].map((name, index) => ({
    ...buildPlayer(name),
    skillLevel: 3,
    isCaptain: index === 0,
  }));
  return {
    ...buildRatingOverview(buildTeamCompetitor()),
    homeCourt: null,
    memberCount: 3,
    joinRequestCount: 0,
    isCaptain: false,
    viewerStatus: null,
    isArchived: false,
    isRecruiting: false,
    members,
    invitees: [],
    requesters: [],
    channelId: null,
    rosterRefusalReason: null,
    joinRefusalReason: null,
    canChallenge: true,
    titles: [],
    openMatches: [],
    history: { matches: [], nextCursor: null },
    ...overrides,
  };
}
