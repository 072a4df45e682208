import type { OfferOptions } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { convertToCourtSummary, findCourt } from '../courts/court-queries';
import { getCompetitor } from '../ratings/competitors';
import { findOpenChallengeId, getChallengedSide } from './challenge-queries';
import { hasReachedOfferLimit } from './offer-limit';
import { createSide, type OfferSide } from './offer-sides';
import { isOpponentAvailable, loadPairingFacts } from './pairing';
import { findSideOptions } from './side-options';

async function getRefusalReason(
  context: QueryContext,
  viewer: Viewer,
  opponent: OfferSide | null,
): Promise<OfferOptions['refusalReason']> {
  if (viewer.isUnderSixteen) return 'ranked_age_required';
  if (opponent) {
    const facts = await loadPairingFacts(context, viewer.id, [opponent]);
    if (opponent.userId === viewer.id || !isOpponentAvailable(facts, opponent)) return 'opponent_unavailable';
    if (await findOpenChallengeId(context, createSide(viewer.id, null, []), opponent)) return 'duplicate_challenge';
  }
  return (await hasReachedOfferLimit(context, viewer.id)) ? 'offer_limit_reached' : null;
}

export async function getOfferOptions(
  context: QueryContext,
  viewer: Viewer,
  { format, opponentId, ...input }: RouteParsedInput<'getOfferOptions'>,
): Promise<OfferOptions> {
  const { database } = context;
  const opponent = opponentId ? await getChallengedSide(context, format, opponentId) : null;
  const courtId = input.courtId ?? viewer.homeCourtId;
  const court = courtId ? await findCourt(database, courtId) : undefined;
  return {
    refusalReason: await getRefusalReason(context, viewer, opponent),
    teamOptions: await findSideOptions(context, viewer, '3v3', format === '3v3' ? opponent : null),
    court: court ? convertToCourtSummary(court) : null,
    opponent: opponent && (await getCompetitor(database, format, opponent.competitorId)),
  };
}
