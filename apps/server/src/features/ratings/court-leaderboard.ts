import type { CourtLeaderboard } from '@streetball/core/contract/ratings';
import { calculateCrownGap } from '@streetball/core/rules/court-points';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findCourtStandings, isCrownHolder } from './court-standings';

const COURT_PAGE_STANDING_COUNT = 20;

interface StandingsPage {
  /** The rank of the last row of the previous page. */
  cursor?: number;
  pageSize?: number;
}

/** By default the top 20, as the court page shows them. `courtId` must be the id that getCourt returns. */
export async function getCourtLeaderboard(
  context: QueryContext,
  viewer: Viewer,
  courtId: string,
  { cursor = 0, pageSize = COURT_PAGE_STANDING_COUNT }: StandingsPage = {},
): Promise<CourtLeaderboard> {
  const lastRank = cursor + pageSize;
  const range = { courtId, firstRank: cursor + 1, lastRank: lastRank + 1, viewerId: viewer.id };
  const standings = await findCourtStandings(context, range);
  const crownHolder = standings.find(isCrownHolder) ?? null;
  const viewerStanding = standings.find((standing) => standing.player.id === viewer.id) ?? null;
  const isBehindCrownHolder = crownHolder !== null && crownHolder !== viewerStanding;

  return {
    crownHolder,
    viewerStanding,
    crownGap: isBehindCrownHolder ? calculateCrownGap(viewerStanding?.points ?? 0, crownHolder.points) : null,
    standings: standings.filter(({ rank }) => rank > cursor && rank <= lastRank),
    nextCursor: standings.some(({ rank }) => rank === lastRank + 1) ? lastRank : null,
  };
}
