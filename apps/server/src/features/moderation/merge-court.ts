import { ApiError } from '@streetball/core/contract/api-error';
import type { Court } from '@streetball/core/contract/courts';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { calculateDistanceMeters } from '@streetball/core/rules/geography';
import { MAX_MERGE_DISTANCE_METERS } from '@streetball/core/rules/moderation';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { moveCheckInsToCourt } from '../check-ins/apply-court-change';
import { redirectCourt } from '../courts/court-listing';
import { getCourt } from '../courts/court-queries';
import { saveCourtDetails } from '../courts/update-court';
import { moveMatchesToCourt } from '../matches/apply-court-change';
import { moveOffersToCourt } from '../offers/apply-court-change';
import { moveRunsToCourt } from '../runs/apply-court-change';
import { moveTeamsToCourt } from '../teams/apply-moderation';
import { moveTournamentsToCourt } from '../tournaments/move-tournaments';
import { moveHomeCourts } from '../users/account-standing';
import { performCourtAction } from './court-actions';

/** One entry for each feature that references courts, in the order in which other transactions lock their rows. */
const MOVE_FUNCTIONS = [
  moveHomeCourts,
  moveCheckInsToCourt,
  moveRunsToCourt,
  moveTeamsToCourt,
  moveOffersToCourt,
  moveMatchesToCourt,
  moveTournamentsToCourt,
];

/** The destination keeps what it knows and takes the rest from the duplicate. */
function fillMissingDetails(transaction: TransactionContext, destination: Court, duplicate: Court): Promise<void> {
  return saveCourtDetails(transaction, destination, {
    name: !destination.isNamed && duplicate.isNamed ? duplicate.name : undefined,
    hoopCount: destination.hoopCount ?? duplicate.hoopCount ?? undefined,
    isIndoor: destination.isIndoor ?? duplicate.isIndoor ?? undefined,
    hasLights: destination.hasLights ?? duplicate.hasLights ?? undefined,
    surface: destination.surface ?? duplicate.surface ?? undefined,
    accessNotes: destination.accessNotes || duplicate.accessNotes,
  });
}

export function mergeCourt(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'mergeCourt'>,
): Promise<void> {
  return performCourtAction(context, viewer, input, {
    type: 'merge_court',
    allowedStatuses: ['listed', 'hidden'],
    async apply(transaction, court) {
      const destination = await getCourt(transaction.database, input.destinationCourtId);
      if (destination.id === court.id || calculateDistanceMeters(court, destination) > MAX_MERGE_DISTANCE_METERS) {
        throw new ApiError(
          'merge_destination_invalid',
          `destinationCourtId must be another court within ${MAX_MERGE_DISTANCE_METERS} m of court ${court.id}`,
        );
      }
      for (const moveToCourt of MOVE_FUNCTIONS) await moveToCourt(transaction, court.id, destination.id);
      await fillMissingDetails(transaction, destination, court);
      await redirectCourt(transaction, court, destination);
      return `Merged into ${destination.name}`;
    },
  });
}
