import type { OfferRequest } from '@streetball/core/contract/offer-schemas';
import type { HeadToHead } from '@streetball/core/contract/ratings';
import { getRequestStatus } from '@streetball/core/rules/offers';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { loadHeadToHeads } from '../matches/match-statistics';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';
import { findMemberTeamIds } from '../teams/memberships';
import { buildLineupState, findLineupPlayers } from './lineup-states';
import { findPendingRequests, type OfferRecord, type RequestRecord } from './offer-records';
import { getPosterSide, getRequesterSide } from './offer-sides';
import { findSideRoster, getAcceptRefusalReason, loadPairingFacts } from './pairing';
import { findViewerRequests } from './viewer-requests';

export function reverseHeadToHead({ winCount, lossCount }: HeadToHead): HeadToHead {
  return { winCount: lossCount, lossCount: winCount };
}

async function findVisibleRequests(
  { database, now }: QueryContext,
  viewer: Viewer,
  offer: OfferRecord,
): Promise<RequestRecord[]> {
  if (offer.posterUserId === viewer.id) {
    const requests = await findPendingRequests(database, offer.id);
    return requests.filter((request) => getRequestStatus(request, now) === 'pending');
  }
  const requests = await findViewerRequests(
    database,
    [offer.id],
    viewer.id,
    await findMemberTeamIds(database, viewer.id),
  );
  return requests.filter(
    (request) => request === requests.find(({ requesterTeamId }) => requesterTeamId === request.requesterTeamId),
  );
}

export async function findOfferRequests(
  context: QueryContext,
  viewer: Viewer,
  offer: OfferRecord,
): Promise<OfferRequest[]> {
  const { database, now } = context;
  const requests = await findVisibleRequests(context, viewer, offer);
  if (requests.length === 0) return [];

  const poster = getPosterSide(offer);
  const isPoster = poster.userId === viewer.id;
  const sides = requests.map(getRequesterSide);
  const competitorIds = sides.map((side) => side.competitorId);
  const competitors = await findCompetitors(database, offer.format, competitorIds);
  const getHeadToHead = await loadHeadToHeads(database, offer.format, poster.competitorId);
  const facts = await loadPairingFacts(context, viewer.id, [poster, ...sides]);
  const lineupPlayers = await findLineupPlayers(database, sides);

  return requests.map((request) => {
    const side = getRequesterSide(request);
    const status = getRequestStatus(request, now);
    const posterRecord = getHeadToHead(side.competitorId);
    const isPending = status === 'pending';
    return {
      id: request.id,
      status,
      requester: pickCompetitor(competitors, side.competitorId),
      lineup: buildLineupState(viewer.id, side, lineupPlayers, isPending ? findSideRoster(facts, side) : undefined),
      startsAt: request.startsAt.toISOString(),
      message: request.message,
      headToHead: isPoster ? posterRecord : reverseHeadToHead(posterRecord),
      canWithdraw: isPending && side.userId === viewer.id,
      acceptRefusalReason: isPoster ? getAcceptRefusalReason(facts, offer.format, poster, side) : null,
    };
  });
}
