import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import {
  createSlot,
  getSlotDurationMs,
  getSlotRefusalReason,
  MAX_OPEN_OFFER_COUNT,
  sortSlots,
  type AvailabilitySlot,
} from '@streetball/core/rules/offers';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { lockTeams } from '../teams/team-lock';
import { findOpenChallengeId, getChallengedSide } from './challenge-queries';
import { getOffer } from './get-offer';
import { createOfferNotifications, getSideName, notifyNamedPlayers, publishOfferChange } from './offer-events';
import { hasReachedOfferLimit, lockOfferCount } from './offer-limit';
import type { OfferRecord } from './offer-records';
import { getPosterSide, type OfferSide } from './offer-sides';
import { assertPairing } from './pairing';
import { validateViewerSide } from './viewer-side';

type NewOffer = RouteParsedInput<'createOffer'>;

function assertSlots(slots: AvailabilitySlot[], now: Date): void {
  for (const [index, slot] of slots.entries()) {
    const reason = getSlotRefusalReason(slot, now);
    const requirement = reason === 'slot_passed' ? 'end after now' : 'start at most 30 days after now';
    if (reason) throw new ApiError(reason, `slots.${index} must ${requirement}, received ${slot.from} to ${slot.to}`);
  }
}

async function assertNewChallenge(
  transaction: TransactionContext,
  poster: OfferSide,
  opponent: OfferSide,
): Promise<void> {
  await assertPairing(transaction, poster, opponent);
  const offerId = await findOpenChallengeId(transaction, poster, opponent);
  if (offerId) {
    throw new ApiError('duplicate_challenge', `Challenge ${offerId} to ${opponent.competitorId} is still open`, {
      offerId,
    });
  }
}

async function notifyOpponent(transaction: TransactionContext, offer: OfferRecord, opponent: OfferSide): Promise<void> {
  const { name, actorId } = await getSideName(transaction.database, getPosterSide(offer));
  await createOfferNotifications(transaction, offer, {
    recipientIds: [opponent.userId],
    actorId,
    title: `${name} challenged ${opponent.teamId ? 'your team' : 'you'}`,
    detail: 'Pick a time to accept.',
  });
}

export async function postOffer(
  transaction: TransactionContext,
  viewer: Viewer,
  { id, format, lineup, courtId, slots, opponentId }: NewOffer,
): Promise<void> {
  const { database, now } = transaction;
  if (lineup) await lockTeams(transaction, opponentId ? [lineup.teamId, opponentId] : [lineup.teamId]);
  await lockOfferCount(transaction, viewer.id);
  const existingOffer = await database
    .selectFrom('offers')
    .select('posterUserId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existingOffer?.posterUserId === viewer.id) return;

  const poster = await validateViewerSide(transaction, viewer, format, lineup);
  assertSlots(slots, now);
  const opponent = opponentId ? await getChallengedSide(transaction, format, opponentId) : null;
  if (opponent) await assertNewChallenge(transaction, poster, opponent);
  if (await hasReachedOfferLimit(transaction, viewer.id)) {
    throw new ApiError('offer_limit_reached', `Player ${viewer.id} already has ${MAX_OPEN_OFFER_COUNT} open offers`);
  }

  const utcSlots = slots.map((slot) => createSlot(Date.parse(slot.from), getSlotDurationMs(slot)));
  const offer = await database
    .insertInto('offers')
    .values({
      id,
      format,
      courtId: (await getCourt(database, courtId)).id,
      posterUserId: viewer.id,
      posterTeamId: poster.teamId,
      playerIds: poster.playerIds,
      opponentUserId: opponent?.userId,
      opponentTeamId: opponent?.teamId,
      slots: JSON.stringify(sortSlots(utcSlots)),
      expiresAt: new Date(Math.max(...slots.map((slot) => Date.parse(slot.to)))),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!offer) throw new ApiError('id_conflict', `id ${id} belongs to another player's offer`);

  await notifyNamedPlayers(transaction, offer, poster);
  if (opponent) await notifyOpponent(transaction, offer, opponent);
  await publishOfferChange(transaction, offer);
}

export function createOffer(context: ServerContext, viewer: Viewer, input: NewOffer): Promise<Offer> {
  return runTransaction(context, async (transaction) => {
    await postOffer(transaction, viewer, input);
    return getOffer(transaction, viewer, input.id);
  });
}
