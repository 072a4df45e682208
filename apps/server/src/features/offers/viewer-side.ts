import { ApiError } from '@streetball/core/contract/api-error';
import type { TeamLineup } from '@streetball/core/contract/offers';
import type { Format } from '@streetball/core/rules/rating';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { assertLineup, lockRankedRoster } from '../teams/ranked-eligibility';
import { assertRankedAge } from '../users/viewer';
import { createSide, type OfferSide } from './offer-sides';

/** Returns the side for which the viewer acts, after checking age, captaincy, roster and lineup. */
export async function validateViewerSide(
  transaction: TransactionContext,
  viewer: Viewer,
  format: Format,
  lineup: TeamLineup,
): Promise<OfferSide> {
  assertRankedAge(viewer);
  if ((format === '3v3') !== (lineup !== null)) {
    throw new ApiError('invalid_input', `lineup must be ${lineup ? 'null' : 'an object'} when format is ${format}`);
  }
  if (!lineup) return createSide(viewer.id, null, [viewer.id]);

  assertLineup(await lockRankedRoster(transaction, lineup.teamId, viewer.id), lineup.playerIds);
  return createSide(viewer.id, lineup.teamId, lineup.playerIds);
}
