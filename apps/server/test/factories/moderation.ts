import { randomUUID } from 'node:crypto';
import { changeModeratorRole } from '../../src/features/moderation/change-moderator-role';
import type { TestServer } from '../test-server';
import { createTestPlayer, type TestPlayer } from './players';

export async function createTestModerator(server: TestServer, overrides = {}) {
  const moderator = await createTestPlayer(server, overrides);
  await changeModeratorRole(server.database, { email: moderator.email, isModerator: true, now: server.clock.getNow() });
  return moderator;
}

/** Returns the id of the report. */
export async function createTestReport(reporter: TestPlayer, targetType, targetId: string, overrides = {}) {
  const id = randomUUID();
  await reporter.call('createReport', {
    id,
    targetType,
    targetId,
    reason: 'other',
    details: 'Please look',
    ...overrides,
  });
  return id;
}

/** Calls a moderator's action with a new id and no note. */
export function performTestAction(moderator: TestPlayer, routeName, input) {
  return moderator.call(routeName, { id: randomUUID(), note: '', ...input });
}
