import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { assertCaptain } from '../teams/captaincy';
import { assertLineup } from '../teams/ranked-eligibility';
import { getRoster, isMember, type Roster } from '../teams/roster-queries';
import { createOfferNotifications, notifyNamedPlayers } from './offer-events';
import { assertOfferOpen, assertRequestPending, changeOffer } from './offer-lock';
import { getRequestRecord, type OfferRecord } from './offer-records';
import { getPosterSide, getRequesterSide, type OfferSide } from './offer-sides';

/** Returns the team side of the request, or of the offer without `requestId`. Only its members may change it. */
async function getEditableSide(
  transaction: TransactionContext,
  viewer: Viewer,
  offer: OfferRecord,
  requestId: string | undefined,
): Promise<{ side: OfferSide; roster: Roster }> {
  const request = requestId ? await getRequestRecord(transaction.database, offer.id, requestId) : null;
  const side = request ? getRequesterSide(request) : getPosterSide(offer);
  if (!side.teamId) throw new ApiError('invalid_input', `Offer ${offer.id} is 1v1 and has no lineup`);
  const roster = await getRoster(transaction, side.teamId);
  if (!isMember(roster, viewer.id)) throw new ApiError('forbidden', 'Only a member of its team may change this lineup');
  assertOfferOpen(offer, transaction.now);
  if (request) assertRequestPending(request, transaction.now);
  return { side, roster };
}

async function storeLineup(
  { database }: TransactionContext,
  { offerId, requestId }: { offerId: string; requestId?: string },
  playerIds: string[],
): Promise<void> {
  if (requestId) await database.updateTable('offerRequests').set({ playerIds }).where('id', '=', requestId).execute();
  else await database.updateTable('offers').set({ playerIds }).where('id', '=', offerId).execute();
}

export function setOfferLineup(
  context: ServerContext,
  viewer: Viewer,
  { playerIds, ...target }: RouteParsedInput<'setOfferLineup'>,
): Promise<Offer> {
  return changeOffer(context, viewer, target, async (transaction, offer) => {
    const { side, roster } = await getEditableSide(transaction, viewer, offer, target.requestId);
    assertCaptain(roster, viewer.id);
    assertLineup(roster, playerIds);
    await storeLineup(transaction, target, playerIds);
    await notifyNamedPlayers(transaction, offer, { ...side, playerIds }, side.playerIds);
    await createOfferNotifications(transaction, offer, {
      recipientIds: side.playerIds.filter((playerId) => playerId !== viewer.id && !playerIds.includes(playerId)),
      title: 'You’re no longer in the lineup',
    });
  });
}

export function withdrawFromOfferLineup(
  context: ServerContext,
  viewer: Viewer,
  target: RouteParsedInput<'withdrawFromOfferLineup'>,
): Promise<Offer> {
  return changeOffer(context, viewer, target, async (transaction, offer) => {
    const { side } = await getEditableSide(transaction, viewer, offer, target.requestId);
    if (!side.playerIds.includes(viewer.id)) return;
    await storeLineup(
      transaction,
      target,
      side.playerIds.filter((playerId) => playerId !== viewer.id),
    );
    await createOfferNotifications(transaction, offer, {
      recipientIds: side.userId === viewer.id ? [] : [side.userId],
      actorId: viewer.id,
      title: `${viewer.displayName} dropped out of the lineup`,
      detail: 'Name another player.',
    });
  });
}
