import { ApiError } from '@streetball/core/contract/api-error';
import { RANKED_MINIMUM_AGE } from '@streetball/core/rules/age';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';

export const VIEWER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.skillLevel',
  'users.homeCourtId',
  'users.isModerator',
  'users.sixteenthBirthdayAt',
  'users.eighteenthBirthdayAt',
] as const;

interface ViewerRow extends Omit<Viewer, 'isUnderSixteen' | 'isAdult'> {
  sixteenthBirthdayAt: Date;
  eighteenthBirthdayAt: Date;
}

export function mapViewer(row: ViewerRow, now: Date): Viewer {
  const { id, displayName, skillLevel, homeCourtId, isModerator } = row;
  const isUnderSixteen = now < row.sixteenthBirthdayAt;
  const isAdult = now >= row.eighteenthBirthdayAt;
  return { id, displayName, skillLevel, homeCourtId, isModerator, isUnderSixteen, isAdult };
}

/** Loads any active player in the form that use cases accept. A deleted or suspended account is not found. */
export async function getActivePlayer({ database, now }: QueryContext, userId: string): Promise<Viewer> {
  const row = await database
    .selectFrom('users')
    .select(VIEWER_COLUMNS)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found', `Player ${userId} does not exist`);
  return mapViewer(row, now);
}

export function assertRankedAge(viewer: Viewer): void {
  if (viewer.isUnderSixteen) {
    throw new ApiError('ranked_age_required', `Player ${viewer.id} must be at least ${RANKED_MINIMUM_AGE} years old`);
  }
}
