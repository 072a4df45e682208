import findTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '@streetball/core/rules/geography';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishCourtChange } from './publish-court-change';

// The changes to a court that only a moderator makes. The caller authorises them.

type CourtPosition = Coordinates & { id: string };

export async function setCourtHidden(
  transaction: TransactionContext,
  court: CourtPosition,
  isHidden: boolean,
): Promise<void> {
  await transaction.database
    .updateTable('courts')
    .set({ hiddenAt: isHidden ? transaction.now : null })
    .where('id', '=', court.id)
    .execute();
  publishCourtChange(transaction, court);
}

export async function setCourtPosition(
  transaction: TransactionContext,
  court: CourtPosition,
  { lat, lng }: Coordinates,
): Promise<void> {
  await transaction.database
    .updateTable('courts')
    .set({ lat, lng, timeZone: findTimeZone(lat, lng) })
    .where('id', '=', court.id)
    .execute();
  publishCourtChange(transaction, court);
  publishCourtChange(transaction, { id: court.id, lat, lng });
}

/** Makes the id of `court` resolve to `destination`. */
export async function redirectCourt(
  transaction: TransactionContext,
  court: CourtPosition,
  destination: CourtPosition,
): Promise<void> {
  await transaction.database
    .updateTable('courts')
    .set({ hiddenAt: transaction.now, mergedIntoId: destination.id })
    .where('id', '=', court.id)
    .execute();
  publishCourtChange(transaction, court);
  publishCourtChange(transaction, destination);
}
