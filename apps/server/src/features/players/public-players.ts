import type { PublicPlayer } from '@streetball/core/contract/players';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary, type CourtSummaryRow } from '../courts/court-queries';

/**
 * In the order of `playerIds`. The home court of an under-16, or of a player who hides their presence, is a location.
 * It is null for every other viewer, exactly as for a player without a home court.
 */
export async function findPublicPlayers(
  { database, now }: QueryContext,
  viewer: Viewer,
  playerIds: string[],
): Promise<PublicPlayer[]> {
  if (playerIds.length === 0) return [];
  const rows = await database
    .selectFrom('users')
    .leftJoin('courts', 'courts.id', 'users.homeCourtId')
    .select(['users.id', 'displayName', 'skillLevel', 'isPresenceHidden', 'sixteenthBirthdayAt'])
    .select(COURT_SUMMARY_COLUMNS)
    .where('users.id', 'in', playerIds)
    .execute();

  return rows
    .sort((row, otherRow) => playerIds.indexOf(row.id) - playerIds.indexOf(otherRow.id))
    .map((row) => {
      const { id, displayName, skillLevel } = row;
      const isHomeCourtVisible = id === viewer.id || (row.sixteenthBirthdayAt <= now && !row.isPresenceHidden);
      // The left join makes the court's columns nullable. They are null together.
      const homeCourt = isHomeCourtVisible && row.courtId !== null ? mapCourtSummary(row as CourtSummaryRow) : null;
      return { id, displayName, skillLevel, homeCourt: homeCourt && { id: homeCourt.id, name: homeCourt.name } };
    });
}
