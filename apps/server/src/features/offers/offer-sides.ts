import type { OfferRecord, RequestRecord } from './offer-records';

/** One party to an offer. `userId` is the player in 1v1 and the captain in 3v3. */
export interface OfferSide {
  competitorId: string;
  userId: string;
  teamId: string | null;
  playerIds: string[];
}

export function createSide(userId: string, teamId: string | null, playerIds: string[]): OfferSide {
  return { competitorId: teamId ?? userId, userId, teamId, playerIds };
}

export function getPosterSide(offer: OfferRecord): OfferSide {
  return createSide(offer.posterUserId, offer.posterTeamId, offer.playerIds);
}

export function getRequesterSide(request: RequestRecord): OfferSide {
  return createSide(request.requesterUserId, request.requesterTeamId, request.playerIds);
}

/** Null unless the offer is a challenge. The opponent names its lineup when it accepts. */
export function getOpponentSide({ opponentUserId, opponentTeamId }: OfferRecord): OfferSide | null {
  return opponentUserId ? createSide(opponentUserId, opponentTeamId, []) : null;
}

export function getTeamIds(sides: (OfferSide | null)[]): string[] {
  return sides.flatMap((side) => side?.teamId ?? []);
}

/** The captain and the lineup. */
export function getSideUserIds(side: OfferSide): string[] {
  return [...new Set([side.userId, ...side.playerIds])];
}
