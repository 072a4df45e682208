import type { TransactionContext } from '../../infrastructure/database/transaction';
import { mapCourtSummary, COURT_SUMMARY_COLUMNS } from '../courts/court-queries';
import { publishCourtChange } from '../courts/publish-court-change';
import { createNotifications } from '../notifications/create-notifications';
import type { CourtSummary } from '@streetball/core/contract/courts';
import type { Database } from '../../infrastructure/database/database';
import { findPendingRequests, type OfferRecord } from './offer-records';
import { getOpponentSide, getPosterSide, getRequesterSide, getTeamIds, type OfferSide } from './offer-sides';

/** Unlike getCourt, this finds a court that has been hidden since the offer was posted. */
export async function getOfferCourt(database: Database, offer: OfferRecord): Promise<CourtSummary> {
  const row = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where('id', '=', offer.courtId)
    .executeTakeFirstOrThrow();
  return mapCourtSummary(row);
}

/** Refreshes the Ranked tab of each side's player or of every member of its team. */
export async function publishSideChange(transaction: TransactionContext, sides: OfferSide[]): Promise<void> {
  const teamIds = getTeamIds(sides);
  const members =
    teamIds.length === 0
      ? []
      : await transaction.database
          .selectFrom('teamMembers')
          .select('userId')
          .where('teamId', 'in', teamIds)
          .where('status', '=', 'active')
          .execute();
  const userIds = [...sides, ...members].map(({ userId }) => userId);
  transaction.publishAccountChange([...new Set(userIds)], 'account:ranked');
}

export async function publishOfferChange(transaction: TransactionContext, offer: OfferRecord): Promise<void> {
  const opponent = getOpponentSide(offer);
  const otherSides = opponent
    ? [opponent]
    : (await findPendingRequests(transaction.database, offer.id)).map(getRequesterSide);
  transaction.publishChange(`offer:${offer.id}`);
  await publishSideChange(transaction, [getPosterSide(offer), ...otherSides]);
  // A challenge never appears on the map.
  if (!opponent) publishCourtChange(transaction, await getOfferCourt(transaction.database, offer));
}

interface OfferNotification {
  recipientIds: string[];
  title: string;
  /** Follows the format and court: "1v1 at Riverside Park. <detail>". */
  detail?: string;
  /** The player whom `title` names, if any. */
  actorId?: string;
  target?: { type: 'offer_request' | 'match'; id: string };
}

export async function createOfferNotifications(
  transaction: TransactionContext,
  offer: OfferRecord,
  { detail, target, ...notification }: OfferNotification,
): Promise<void> {
  if (notification.recipientIds.length === 0) return;
  const description = `${offer.format} at ${(await getOfferCourt(transaction.database, offer)).name}`;
  await createNotifications(transaction, {
    ...notification,
    category: 'ranked',
    target: target ?? { type: 'offer', id: offer.id },
    body: detail ? `${description}. ${detail}` : description,
  });
}

/** Tells the players whom the captain has added to a lineup. */
export function notifyNamedPlayers(
  transaction: TransactionContext,
  offer: OfferRecord,
  side: OfferSide,
  previousPlayerIds: string[] = [],
): Promise<void> {
  return createOfferNotifications(transaction, offer, {
    recipientIds: side.playerIds.filter(
      (playerId) => playerId !== side.userId && !previousPlayerIds.includes(playerId),
    ),
    title: 'You’re in the lineup',
    detail: 'Can’t make it? Drop out before the start.',
  });
}

/** The name of the side's team or player, and the `actorId` that a notification with that name requires. */
export async function getSideName(database: Database, side: OfferSide): Promise<{ name: string; actorId?: string }> {
  if (side.teamId)
    return database.selectFrom('teams').select('name').where('id', '=', side.teamId).executeTakeFirstOrThrow();
  return database
    .selectFrom('users')
    .select(['displayName as name', 'id as actorId'])
    .where('id', '=', side.userId)
    .executeTakeFirstOrThrow();
}
