export const ANONYMOUS_PLAYER_NAME = 'Player';

const ANONYMOUS_ID_PREFIX = '00000000-0000-8000-8000-';

/** Replaces the id of a player whom the viewer must not identify. `index` distinguishes the players of one response. */
export function createAnonymousPlayerId(index: number): string {
  return ANONYMOUS_ID_PREFIX + String(index).padStart(12, '0');
}

/** Such an id has no profile. */
export function isAnonymousPlayerId(id: string): boolean {
  return id.startsWith(ANONYMOUS_ID_PREFIX);
}
