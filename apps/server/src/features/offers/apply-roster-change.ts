import { getRosterRefusalReason } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { findRosters, isMember, type Roster } from '../teams/roster-queries';
import { closeChallengeAsDeclined, closeOfferAsWithdrawn, withdrawRequest } from './close-offer';
import { createOfferNotifications, publishOfferChange } from './offer-events';
import { hasReachedOfferLimit, lockOfferCount } from './offer-limit';
import { lockOpenOffers } from './offer-lock';
import { findPendingRequests, type OfferRecord, type RequestRecord } from './offer-records';
import { findOpenOfferIds } from './open-offer-ids';

const INELIGIBLE_ROSTER_CAUSE = 'The team no longer has three eligible players.';

/** A challenge that the team has only received does not count, because its captain did not choose it. */
export async function hasOpenOfferOrRequest({ database, now }: QueryContext, teamId: string): Promise<boolean> {
  const rows = await database
    .selectFrom('offers')
    .select('id')
    .where((where) => where.and({ posterTeamId: teamId, status: 'open' as const }))
    .where('expiresAt', '>', now)
    .unionAll(
      database
        .selectFrom('offerRequests')
        .select('id')
        .where((where) => where.and({ requesterTeamId: teamId, status: 'pending' as const }))
        .where('startsAt', '>', now),
    )
    .limit(1)
    .execute();
  return rows.length > 0;
}

/** Returns the lineup without its departed players, and tells the captain if there was one. */
async function pruneLineup(
  transaction: TransactionContext,
  offer: OfferRecord,
  roster: Roster,
  playerIds: string[],
): Promise<string[]> {
  const remainingIds = playerIds.filter((playerId) => isMember(roster, playerId));
  if (remainingIds.length < playerIds.length) {
    const notification = {
      recipientIds: [roster.captainId],
      title: 'Your lineup is a player short',
      detail: 'Name another player.',
    };
    await createOfferNotifications(transaction, offer, notification);
  }
  return remainingIds;
}

async function updatePostedOffer(transaction: TransactionContext, offer: OfferRecord, roster: Roster): Promise<void> {
  if (offer.posterUserId !== roster.captainId && (await hasReachedOfferLimit(transaction, roster.captainId))) {
    return closeOfferAsWithdrawn(transaction, offer, 'The new captain has too many open offers.');
  }
  const playerIds = await pruneLineup(transaction, offer, roster, offer.playerIds);
  await transaction.database
    .updateTable('offers')
    .set({ posterUserId: roster.captainId, playerIds })
    .where('id', '=', offer.id)
    .execute();
}

async function updateRequest(
  transaction: TransactionContext,
  offer: OfferRecord,
  request: RequestRecord,
  roster: Roster,
): Promise<void> {
  const playerIds = await pruneLineup(transaction, offer, roster, request.playerIds);
  // The message belongs to the captain who wrote it.
  const message = request.requesterUserId === roster.captainId ? request.message : '';
  await transaction.database
    .updateTable('offerRequests')
    .set({ requesterUserId: roster.captainId, playerIds, message })
    .where('id', '=', request.id)
    .execute();
}

async function findTeamRequest(
  transaction: TransactionContext,
  offer: OfferRecord,
  teamId: string,
): Promise<RequestRecord | undefined> {
  const requests = await findPendingRequests(transaction.database, offer.id);
  return requests.find((request) => request.requesterTeamId === teamId);
}

async function updateTeamSide(transaction: TransactionContext, offer: OfferRecord, roster: Roster): Promise<void> {
  if (offer.posterTeamId === roster.id) return updatePostedOffer(transaction, offer, roster);
  if (offer.opponentTeamId === roster.id) {
    await transaction.database
      .updateTable('offers')
      .set({ opponentUserId: roster.captainId })
      .where('id', '=', offer.id)
      .execute();
    return;
  }
  const request = await findTeamRequest(transaction, offer, roster.id);
  if (request) await updateRequest(transaction, offer, request, roster);
}

async function withdrawTeamSide(transaction: TransactionContext, offer: OfferRecord, teamId: string): Promise<void> {
  if (offer.posterTeamId === teamId) return closeOfferAsWithdrawn(transaction, offer, INELIGIBLE_ROSTER_CAUSE);
  if (offer.opponentTeamId === teamId) return closeChallengeAsDeclined(transaction, offer);
  const request = await findTeamRequest(transaction, offer, teamId);
  if (request) await withdrawRequest(transaction, offer, request, INELIGIBLE_ROSTER_CAUSE);
}

/**
 * Makes a team's open offers, challenges and requests follow its present captain and roster, or closes them if the
 * roster may no longer play ranked. The caller holds the team's row lock.
 */
export async function applyRosterChangeToOffers(transaction: TransactionContext, teamId: string): Promise<void> {
  const offerIds = await findOpenOfferIds(transaction.database, 'team', [teamId]);
  const [roster] = await findRosters(transaction, [teamId]);
  if (roster) await lockOfferCount(transaction, roster.captainId);

  for (const offer of await lockOpenOffers(transaction, 'id', offerIds)) {
    if (roster && !getRosterRefusalReason(roster.members)) await updateTeamSide(transaction, offer, roster);
    else await withdrawTeamSide(transaction, offer, teamId);
    await publishOfferChange(transaction, offer);
  }
}
