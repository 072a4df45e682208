import type { MapArea } from '@streetball/core/contract/court-activity';

export interface ActivityFilters {
  runs: boolean;
  matches: boolean;
  tournaments: boolean;
}

export const DEFAULT_FILTERS: ActivityFilters = { runs: true, matches: true, tournaments: true };

/** Offers belong to the matches filter. Players on a court belong to runs, or to matches while one is live there. */
export function applyFilters(area: MapArea, filters: ActivityFilters): MapArea {
  const matches = filters.matches ? area.matches : [];
  return {
    courts: area.courts,
    runs: filters.runs ? area.runs : [],
    matches,
    offerCounts: filters.matches ? area.offerCounts : [],
    tournaments: filters.tournaments ? area.tournaments : [],
    presences: area.presences.filter(
      ({ courtId }) => filters.runs || matches.some((match) => match.isLive && match.court.id === courtId),
    ),
  };
}
