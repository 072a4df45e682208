import { ApiError } from '@streetball/core/contract/api-error';
import type { Profile } from '@streetball/core/contract/users';
import type { QueryContext } from '../../infrastructure/context';
import { convertToCourtSummary, findCourt } from '../courts/court-queries';

export async function getProfile({ database, now }: QueryContext, userId: string): Promise<Profile> {
  const { email, birthDate, homeCourtId, sixteenthBirthdayAt, ...user } = await database
    .selectFrom('users')
    .select(['id', 'displayName', 'skillLevel', 'isPresenceHidden', 'isModerator'])
    .select(['email', 'birthDate', 'homeCourtId', 'sixteenthBirthdayAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (email === null || birthDate === null) throw new ApiError('unauthenticated', `User ${userId} is deleted`);
  const homeCourt = homeCourtId === null ? undefined : await findCourt(database, homeCourtId);
  return {
    ...user,
    email,
    birthDate,
    homeCourt: homeCourt ? convertToCourtSummary(homeCourt) : null,
    isUnderSixteen: now < sixteenthBirthdayAt,
  };
}
