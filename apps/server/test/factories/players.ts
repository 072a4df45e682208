import { randomInt } from 'node:crypto';
import { createSession } from '../../src/features/auth/sessions';
import { createUser } from '../../src/features/users/create-user';
import { getProfile } from '../../src/features/users/get-profile';
import { getActivePlayer } from '../../src/features/users/viewer';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import { createTestClient } from '../test-client';
import type { TestServer } from '../test-server';

/** Fifteen years old at TEST_START_TIME. */
export const UNDER_SIXTEEN_BIRTH_DATE = '2011-06-01';

export type TestPlayer = Awaited<ReturnType<typeof signInTestPlayer>>;

/** Opens a new session for an existing user. */
export function signInTestPlayer(server: TestServer, userId: string) {
  return runTransaction(server.context, async (transaction) => {
    const token = await createSession(transaction, { userId });
    const profile = await getProfile(transaction, userId);
    const viewer = await getActivePlayer(transaction, userId);
    const { id, displayName, email } = profile;
    return { id, displayName, email, profile, viewer, ...createTestClient(server.url, token) };
  });
}

export async function createTestPlayer(server: TestServer, overrides = {}) {
  // Only digits that the profanity filter does not read as letters.
  const suffix = Array.from({ length: 13 }, () => '2789'[randomInt(4)]).join('');
  const userId = await runTransaction(server.context, (transaction) =>
    createUser(transaction, {
      email: `player${suffix}@example.com`,
      displayName: `Player ${suffix}`,
      birthDate: '2000-01-01',
      timeZone: 'America/New_York',
      skillLevel: 3,
      homeCourtId: null,
      ...overrides,
    }),
  );
  return signInTestPlayer(server, userId);
}

export function createTestPlayers(server: TestServer, count: number, overrides = {}) {
  return Promise.all(Array.from({ length: count }, () => createTestPlayer(server, overrides)));
}
