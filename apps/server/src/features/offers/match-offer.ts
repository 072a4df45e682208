import { formatCourtTime } from '@streetball/core/rules/court-time';
import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { addSystemMessage } from '../chat/channels';
import { createMatch } from '../matches/create-match';
import { closeOffer } from './close-offer';
import { createOfferNotifications, getOfferCourt, getSideName } from './offer-events';
import type { OfferRecord } from './offer-records';
import { getPosterSide, type OfferSide } from './offer-sides';

/** Creates the match and closes the offer. The caller holds the locks and has checked the pairing. */
export async function matchOffer(
  transaction: TransactionContext,
  offer: OfferRecord,
  opponent: OfferSide,
  scheduledAt: Date,
): Promise<void> {
  const { id: offerId, format, courtId } = offer;
  const poster = getPosterSide(offer);
  const id = randomUUID();
  const { channelId } = await createMatch(transaction, {
    id,
    offerId,
    format,
    courtId,
    scheduledAt,
    sides: [poster, opponent],
  });
  await closeOffer(transaction, offer, 'matched', id);

  // The poster accepts a request, and the opponent accepts a challenge.
  const isChallenge = offer.opponentUserId !== null;
  const [acceptingSide, otherSide] = isChallenge ? [opponent, poster] : [poster, opponent];
  const subject = isChallenge ? 'challenge' : 'request';
  await addSystemMessage(transaction, channelId, { text: `accepted the ${subject}`, actorId: acceptingSide.userId });
  const { name, actorId } = await getSideName(transaction.database, acceptingSide);
  const { timeZone } = await getOfferCourt(transaction.database, offer);
  await createOfferNotifications(transaction, offer, {
    recipientIds: [otherSide.userId],
    actorId,
    target: { type: 'match', id },
    title: `${name} accepted your ${subject}`,
    detail: `${formatCourtTime(scheduledAt, timeZone)}.`,
  });
}
