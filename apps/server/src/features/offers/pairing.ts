import { ApiError } from '@streetball/core/contract/api-error';
import type { OfferRequest, PairingRefusalReason } from '@streetball/core/contract/offer-schemas';
import type { Format } from '@streetball/core/rules/rating';
import { getRosterRefusalReason, LINEUP_SIZE } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { hasSharedMember } from '../teams/ranked-eligibility';
import { findRosters, type Roster } from '../teams/roster-queries';
import { getTeamIds, type OfferSide } from './offer-sides';

/** What decides whether the viewer's sides can meet the other sides. */
interface PairingFacts {
  rosters: Roster[];
  /** The users of the sides who are active, 16 or over, and not blocked by or blocking the viewer. */
  availableUserIds: string[];
}

export async function loadPairingFacts(
  context: QueryContext,
  viewerId: string,
  sides: OfferSide[],
): Promise<PairingFacts> {
  const availableUsers = await context.database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [viewerId, ...sides.map((side) => side.userId)])
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where('sixteenthBirthdayAt', '<=', context.now)
    .where((where) => where.not(buildBlockedBetweenSql('users.id', viewerId)))
    .execute();
  return {
    rosters: await findRosters(context, getTeamIds(sides)),
    availableUserIds: availableUsers.map((user) => user.id),
  };
}

export function findSideRoster({ rosters }: PairingFacts, side: OfferSide): Roster | undefined {
  return rosters.find((roster) => roster.id === side.teamId);
}

/** One answer covers every cause, so that it reveals neither a block nor an age. */
export function isOpponentAvailable(facts: PairingFacts, opponent: OfferSide): boolean {
  if (!facts.availableUserIds.includes(opponent.userId)) return false;
  return opponent.teamId === null || getRosterRefusalReason(findSideRoster(facts, opponent)?.members ?? []) === null;
}

export function getPairingRefusalReason(
  facts: PairingFacts,
  viewerSide: OfferSide,
  opponent: OfferSide,
): PairingRefusalReason | null {
  const roster = findSideRoster(facts, viewerSide);
  const opponentRoster = findSideRoster(facts, opponent);
  const rosterRefusalReason = roster && getRosterRefusalReason(roster.members);
  if (rosterRefusalReason) return rosterRefusalReason;
  if (!isOpponentAvailable(facts, opponent)) return 'opponent_unavailable';
  if (roster && opponentRoster && hasSharedMember(roster, opponentRoster)) return 'rosters_overlap';
  return null;
}

export function isLineupIncomplete(format: Format, side: OfferSide): boolean {
  return format === '3v3' && side.playerIds.length < LINEUP_SIZE;
}

/** Acceptance creates the match, so it also requires both lineups. */
export function getAcceptRefusalReason(
  facts: PairingFacts,
  format: Format,
  viewerSide: OfferSide,
  opponent: OfferSide,
): OfferRequest['acceptRefusalReason'] {
  const pairingRefusalReason = getPairingRefusalReason(facts, viewerSide, opponent);
  if (pairingRefusalReason) return pairingRefusalReason;
  if (isLineupIncomplete(format, viewerSide)) return 'lineup_incomplete';
  if (isLineupIncomplete(format, opponent)) return 'opponent_lineup_incomplete';
  return null;
}

function throwRefusal(reason: OfferRequest['acceptRefusalReason'], viewerSide: OfferSide, opponent: OfferSide): void {
  if (reason)
    throw new ApiError(reason, `Competitor ${viewerSide.competitorId} cannot meet ${opponent.competitorId}: ${reason}`);
}

export async function assertPairing(context: QueryContext, viewerSide: OfferSide, opponent: OfferSide): Promise<void> {
  if (viewerSide.competitorId === opponent.competitorId) {
    throw new ApiError('own_offer', `Competitor ${viewerSide.competitorId} cannot meet itself`);
  }
  const facts = await loadPairingFacts(context, viewerSide.userId, [viewerSide, opponent]);
  throwRefusal(getPairingRefusalReason(facts, viewerSide, opponent), viewerSide, opponent);
}

export async function assertAcceptable(
  context: QueryContext,
  format: Format,
  viewerSide: OfferSide,
  opponent: OfferSide,
): Promise<void> {
  const facts = await loadPairingFacts(context, viewerSide.userId, [viewerSide, opponent]);
  throwRefusal(getAcceptRefusalReason(facts, format, viewerSide, opponent), viewerSide, opponent);
}
