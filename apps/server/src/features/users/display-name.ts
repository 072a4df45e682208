import { ApiError } from '@streetball/core/contract/api-error';
import { isReservedDisplayName } from '@streetball/core/rules/display-name';
import { foldText } from '@streetball/core/rules/text';
import { isConstraintViolation } from '../../infrastructure/database/database';
import { assertAcceptableName } from '../../infrastructure/profanity';

export function buildDisplayNameColumns(displayName: string): { displayName: string; displayNameKey: string } {
  if (isReservedDisplayName(displayName)) throw new ApiError('display_name_taken', 'displayName is reserved');
  assertAcceptableName(displayName);
  return { displayName, displayNameKey: foldText(displayName) };
}

export function rethrowDisplayNameConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'users_display_name_unique')) throw error;
  throw new ApiError('display_name_taken', "displayName equals another player's after case and Unicode folding");
}
