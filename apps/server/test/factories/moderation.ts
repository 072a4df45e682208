import { randomUUID } from 'node:crypto';
import { changeModeratorRole } from '../../src/features/moderation/change-moderator-role';
import type { TestServer } from '../test-server';
import { createDirectChannel, createTestMessage } from './chat';
import { listTestNotifications } from './notifications';
import { confirmPosterWin, createRequestedOffer } from './offers';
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

/** A direct message from Loudmouth that its recipient has reported for harassment. */
export async function createReportedMessage(server: TestServer) {
  const { sender, recipient, channelId } = await createDirectChannel(server, { displayName: 'Loudmouth' });
  const { id: messageId } = await createTestMessage(server, sender, channelId, 'Quit the game, loser');
  const reportId = await createTestReport(recipient, 'message', messageId, { reason: 'harassment' });
  return { sender, recipient, channelId, messageId, reportId, moderator: await createTestModerator(server) };
}

/** An unstarted 1v1 match of JayRock (side A) and DreDay. */
export async function createModeratedMatch(server: TestServer) {
  const { poster, requester, court, offerId, requestId } = await createRequestedOffer(server);
  const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });
  return { playerA: poster, playerB: requester, court, matchId, moderator: await createTestModerator(server) };
}

/** JayRock has won 21–11. */
export async function createModeratedResult(server: TestServer) {
  const match = await createModeratedMatch(server);
  await confirmPosterWin(server, match.matchId, [match.playerA, match.playerB]);
  return match;
}

/** JayRock has submitted 21–11 and DreDay 18–21. */
export async function createModeratedDispute(server: TestServer) {
  const match = await createModeratedMatch(server);
  await confirmPosterWin(server, match.matchId, [match.playerA]);
  await match.playerB.call('confirmScore', { matchId: match.matchId, score: { a: 18, b: 21 } });
  return match;
}

export async function listAccountNotifications(player: TestPlayer) {
  return (await listTestNotifications(player)).filter((notification) => notification.category === 'account');
}
