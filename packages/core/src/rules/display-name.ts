import { foldText } from './text';

export const DISPLAY_NAME_MIN_LENGTH = 3;
export const DISPLAY_NAME_MAX_LENGTH = 20;
export const DELETED_PLAYER_NAME = 'Deleted player';

export function isReservedDisplayName(displayName: string): boolean {
  return foldText(displayName) === foldText(DELETED_PLAYER_NAME);
}
