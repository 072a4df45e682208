import { ApiError } from '@streetball/core/contract/api-error';
import type { TeamDetails } from '@streetball/core/contract/teams';
import type { Database } from '../../infrastructure/database/database';
import { assertAcceptableName } from '../../infrastructure/profanity';
import { getCourt } from '../courts/court-queries';

/** Returns the columns to store. A recruiting team is found through its court, never through a member's location. */
export async function validateTeamDetails(
  database: Database,
  { name, homeCourtId, isRecruiting }: TeamDetails,
): Promise<TeamDetails> {
  assertAcceptableName(name);
  if (homeCourtId) return { name, isRecruiting, homeCourtId: (await getCourt(database, homeCourtId)).id };
  if (isRecruiting) throw new ApiError('team_court_required', 'homeCourtId is required when isRecruiting is true');
  return { name, isRecruiting, homeCourtId };
}
