import type { ErrorCode } from '@streetball/core/contract/error-codes';
import { createTestPlayer, type TestPlayer } from '../factories/players';
import type { TestServer } from '../test-server';

export type Outcome = ErrorCode | 'ok';

interface Arrangement {
  /** The player for whom the call succeeds. */
  owner: TestPlayer;
  /** A valid input, which the malformed-input tests also start from. */
  input: object;
  /** The player whose block is tested, such as the host of the run that `owner` joins. Defaults to `owner`. */
  blocker?: TestPlayer;
}

export type Arrange = (server: TestServer) => Promise<Arrangement>;

/** Who may call one route. A suspended player and a request without a session need no entry: both are refused. */
export interface RouteCase {
  arrange: Arrange;
  /** The outcome of the same input from an unrelated player. */
  other: Outcome;
  /** The outcome of the same input from an unrelated player whom the blocker has blocked. */
  blocked: Outcome;
}

/** The route is open to every player, or acts only on the caller's own data. */
export function allowEveryone(arrange: Arrange): RouteCase {
  return { arrange, other: 'ok', blocked: 'ok' };
}

export function allowUnlessBlocked(blocked: Outcome, arrange: Arrange): RouteCase {
  return { arrange, other: 'ok', blocked };
}

export function allowOwnerOnly(refusal: Outcome, arrange: Arrange): RouteCase {
  return { arrange, other: refusal, blocked: refusal };
}

/** The arrangement of a route that needs no stored resource. */
export function arrangeInput(input: object = {}): Arrange {
  return async (server) => ({ owner: await createTestPlayer(server), input });
}

/** Makes a new player the owner of a call whose input names another player, who is the blocker. */
export async function arrangePlayerTarget(server: TestServer) {
  const blocker = await createTestPlayer(server);
  return { owner: await createTestPlayer(server), blocker, input: { playerId: blocker.id } };
}
