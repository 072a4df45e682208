import type { LineupState } from '@streetball/core/contract/offer-schemas';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { Database } from '../../infrastructure/database/database';
import { getPlayerSummaries, isMember, type Roster } from '../teams/roster-queries';
import type { OfferSide } from './offer-sides';

export async function findLineupPlayers(database: Database, sides: OfferSide[]): Promise<PlayerSummary[]> {
  const playerIds = sides.flatMap((side) => side.playerIds);
  if (playerIds.length === 0) return [];
  return database.selectFrom('users').select(['id', 'displayName']).where('id', 'in', playerIds).execute();
}

/** `openRoster` is the side's roster while its offer or request is open, when it cannot hold a player under 16. */
export function buildLineupState(
  viewerId: string,
  side: OfferSide,
  lineupPlayers: PlayerSummary[],
  openRoster: Roster | undefined,
): LineupState {
  const isOwnOpenSide = openRoster !== undefined && isMember(openRoster, viewerId);
  return {
    players: side.playerIds.flatMap((playerId) => lineupPlayers.find((player) => player.id === playerId) ?? []),
    roster: openRoster ? getPlayerSummaries(openRoster.members) : [],
    canEdit: isOwnOpenSide && side.userId === viewerId,
    canLeave: isOwnOpenSide && side.playerIds.includes(viewerId),
  };
}
