import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer, OfferRequest, OfferSummary } from '@streetball/core/contract/offer-schemas';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { loadHeadToHeads } from '../matches/match-statistics';
import { isMatchVisible } from '../matches/match-visibility';
import { findRosters } from '../teams/roster-queries';
import { buildLineupState, findLineupPlayers } from './lineup-states';
import { getOfferRecord, type OfferRecord } from './offer-records';
import { findOfferRequests, reverseHeadToHead } from './offer-request-views';
import { getOpponentSide, getPosterSide, getTeamIds } from './offer-sides';
import { buildOfferSummaryQuery, loadOfferSummaries } from './offer-summaries';
import { assertOfferVisible } from './offer-visibility';
import { isLineupIncomplete } from './pairing';
import { findSideOptions } from './side-options';

type ResponseOptions = Pick<Offer, 'sideOptions' | 'responseRefusalReason'>;

async function findResponseSides(
  context: QueryContext,
  viewer: Viewer,
  offer: OfferRecord,
  requests: OfferRequest[],
): Promise<Offer['sideOptions']> {
  const poster = getPosterSide(offer);
  const opponent = getOpponentSide(offer);
  const options = (await findSideOptions(context, viewer, offer.format, poster)).filter(
    ({ competitor }) => !opponent || competitor.id === opponent.competitorId,
  );
  const getHeadToHead = await loadHeadToHeads(context.database, offer.format, poster.competitorId);

  return options.map((option) => {
    const { id } = option.competitor;
    const headToHead = reverseHeadToHead(getHeadToHead(id));
    const requestStatus = requests.find(({ requester }) => requester.id === id)?.status;
    if (requestStatus === 'pending' || requestStatus === 'declined') {
      return { ...option, headToHead, refusalReason: 'duplicate_request' };
    }
    const lineupRefusalReason =
      opponent && isLineupIncomplete(offer.format, poster) ? 'opponent_lineup_incomplete' : null;
    return { ...option, headToHead, refusalReason: option.refusalReason ?? lineupRefusalReason };
  });
}

function getResponseRefusalReason(
  viewer: Viewer,
  { status, viewerRole }: OfferSummary,
): Offer['responseRefusalReason'] {
  if (status !== 'open') return 'offer_closed';
  if (viewer.isUnderSixteen) return 'ranked_age_required';
  return viewerRole === 'opponent_teammate' ? 'captain_required' : null;
}

async function getResponseOptions(
  context: QueryContext,
  viewer: Viewer,
  offer: OfferRecord,
  view: OfferSummary & Pick<Offer, 'requests'>,
): Promise<ResponseOptions> {
  if (view.viewerRole === 'poster' || view.viewerRole === 'poster_teammate') {
    return { sideOptions: [], responseRefusalReason: null };
  }
  const responseRefusalReason = getResponseRefusalReason(viewer, view);
  if (responseRefusalReason) return { sideOptions: [], responseRefusalReason };
  const sideOptions = await findResponseSides(context, viewer, offer, view.requests);
  return { sideOptions, responseRefusalReason: sideOptions.length === 0 ? 'captain_required' : null };
}

export async function getOffer(context: QueryContext, viewer: Viewer, offerId: string): Promise<Offer> {
  const { database } = context;
  const offer = await getOfferRecord(database, offerId);
  await assertOfferVisible(context, viewer.id, offer);
  const rows = await buildOfferSummaryQuery(database, viewer.id, context.now)
    .where('offers.id', '=', offerId)
    .execute();
  const [summary] = await loadOfferSummaries(context, viewer, rows);
  if (!summary) throw new ApiError('not_found', `Offer ${offerId} does not exist`);

  const poster = getPosterSide(offer);
  const [openRoster] = summary.status === 'open' ? await findRosters(context, getTeamIds([poster])) : [];
  const requests = await findOfferRequests(context, viewer, offer);
  return {
    ...summary,
    lineup: buildLineupState(viewer.id, poster, await findLineupPlayers(database, [poster]), openRoster),
    matchId: offer.matchId && (await isMatchVisible(context, viewer, offer.matchId)) ? offer.matchId : null,
    requests,
    ...(await getResponseOptions(context, viewer, offer, { ...summary, requests })),
  };
}
