import { ApiError } from '@streetball/core/contract/api-error';
import type { CourtPresence } from '@streetball/core/contract/check-ins';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { CHECK_IN_DURATION_MS, CHECK_IN_RADIUS_METERS } from '@streetball/core/rules/check-ins';
import { calculateDistanceMeters } from '@streetball/core/rules/geography';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { publishCourtChange } from '../courts/publish-court-change';
import { deleteCheckIn } from './check-out';
import { getCourtPresence } from './court-presence';

export function checkIn(
  context: ServerContext,
  viewer: Viewer,
  { courtId, ...position }: RouteParsedInput<'checkIn'>,
): Promise<CourtPresence> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const court = await getCourt(database, courtId);
    const distanceMeters = Math.round(calculateDistanceMeters(position, court));
    if (distanceMeters > CHECK_IN_RADIUS_METERS) {
      throw new ApiError(
        'too_far_from_court',
        `The position must be within ${CHECK_IN_RADIUS_METERS} m of court ${court.id}, received ${distanceMeters} m`,
        { distanceMeters },
      );
    }

    await deleteCheckIn(transaction, viewer.id);
    const values = { courtId: court.id, expiresAt: new Date(now.getTime() + CHECK_IN_DURATION_MS) };
    // The conflict arises only between two concurrent check-ins of one user.
    await database
      .insertInto('checkIns')
      .values({ userId: viewer.id, ...values })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
      .execute();
    publishCourtChange(transaction, court);
    return getCourtPresence(transaction, viewer, court.id);
  });
}
