import type { Page } from './send-page';

// These pages read nothing, so they reveal neither a name nor whether the id exists.

export function buildMatchPage(matchId: string): Page {
  return {
    template: 'notice',
    path: `/matches/${matchId}`,
    title: 'A ranked match',
    description: 'Open Streetball to see the sides, the score and what it did to their ratings.',
    opensApp: true,
  };
}

export function buildPlayerPage(playerId: string): Page {
  return {
    template: 'notice',
    path: `/players/${playerId}`,
    title: 'A player on Streetball',
    description: 'Profiles are only shown to signed-in players. Open the app to see this one.',
    opensApp: true,
  };
}
