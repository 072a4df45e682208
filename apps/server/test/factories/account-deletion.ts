import { randomUUID } from 'node:crypto';
import type { TestServer } from '../test-server';
import { createTestMessage, runMessageNotificationJobs } from './chat';
import { createTestCourt, TEST_POSITION } from './courts';
import { createTestMatch, playTestMatch, TEST_MATCH_START } from './matches';
import { createTestModerator, createTestReport, performTestAction } from './moderation';
import { registerTestDevice } from './notifications';
import { createTestOffer, createTestRequest } from './offers';
import { createTestPlayer, createTestPlayers } from './players';
import { createTestRun } from './runs';
import { createTeamOf } from './teams';
import { createTestTournament, finishTestTournament, registerTestPlayer } from './tournaments';

export const PERSONAL_DATA = {
  email: 'zephyrine@example.com',
  displayName: 'Zephyrine',
  birthDate: '1997-03-23',
  text: 'meet me by the marmalade stand',
};

const { text, ...PROFILE } = PERSONAL_DATA;

async function addRunActivity({ player, opponent, others, courtId }) {
  const hostedRun = await createTestRun(player, courtId, { note: text, isWeekly: true });
  await opponent.call('joinRun', { runId: hostedRun.id });
  await player.call('postRunAnnouncement', { runId: hostedRun.id, id: randomUUID(), text });
  await player.call('inviteRunPlayer', { runId: hostedRun.id, playerId: others[0].id });

  const fullRun = await createTestRun(opponent, courtId, { playerCap: 2 });
  await others[0].call('joinRun', { runId: fullRun.id });
  await player.call('joinRunWaitlist', { runId: fullRun.id });

  const { id: runId } = await createTestRun(opponent, courtId);
  await player.call('joinRun', { runId });
  await opponent.call('removeRunPlayer', { runId, playerId: player.id });

  const invitingRun = await createTestRun(opponent, courtId);
  await opponent.call('inviteRunPlayer', { runId: invitingRun.id, playerId: player.id });
  return { hostedRunId: hostedRun.id };
}

async function addRankedActivity(server: TestServer, { player, opponent, others, courtId }) {
  await playTestMatch(server, player, others[0], courtId);
  const confirmedMatchId = await playTestMatch(server, opponent, player, courtId);
  const unstartedMatchId = await createTestMatch(server, [player, opponent], courtId, TEST_MATCH_START);
  const { teamId, lineup } = await createTeamOf([player, ...others]);
  await createTestOffer(player, courtId, { lineup });
  const { id: offerId } = await createTestOffer(player, courtId);
  await createTestRequest(opponent, offerId);
  await createTestOffer(opponent, courtId, { opponentId: player.id });
  await createTestRequest(player, (await createTestOffer(opponent, courtId)).id, { message: text });
  return { confirmedMatchId, unstartedMatchId, teamId, offerId };
}

async function addTournamentActivity({ player, opponent, courtId }) {
  const { id: finishedTournamentId } = await createTestTournament(opponent, courtId);
  await registerTestPlayer(player, finishedTournamentId);
  await registerTestPlayer(opponent, finishedTournamentId);
  await finishTestTournament(opponent, finishedTournamentId);
  const { id: hostedTournamentId } = await createTestTournament(player, courtId);
  return { finishedTournamentId, hostedTournamentId };
}

async function addSocialActivity(server: TestServer, { player, opponent }) {
  const { channelId } = await player.call('openDirectChannel', { playerId: opponent.id });
  await createTestMessage(server, opponent, channelId, 'Where are you?');
  const message = await createTestMessage(server, player, channelId, text);
  await runMessageNotificationJobs(server);

  const reportId = await createTestReport(opponent, 'message', message.id);
  await createTestReport(player, 'user', opponent.id);
  const note = `${PROFILE.displayName} wrote "${text}"`;
  const moderator = await createTestModerator(server);
  await performTestAction(moderator, 'dismissReport', { reportId, note });
  await performTestAction(moderator, 'correctBirthDate', { playerId: player.id, birthDate: PROFILE.birthDate });

  const blockedPlayer = await createTestPlayer(server);
  await player.call('blockPlayer', { playerId: blockedPlayer.id });
  await blockedPlayer.call('blockPlayer', { playerId: player.id });
  return { channelId };
}

/** Creates a player with PERSONAL_DATA who has used every feature. Some jobs are still queued. */
export async function createActivePlayer(server: TestServer) {
  const player = await createTestPlayer(server, PROFILE);
  const [opponent, ...others] = await createTestPlayers(server, 4);
  const { id: courtId } = await createTestCourt(player);
  const parties = { player, opponent, others, courtId };

  for (const member of [player, opponent]) await registerTestDevice(member);
  await player.call('updateProfile', { homeCourtId: courtId });
  await player.call('updateLocation', TEST_POSITION);
  await player.call('setNotificationPreference', { category: 'homeCourt', isEnabled: true });
  await server.database
    .insertInto('homeCourtAlerts')
    .values({ userId: player.id, sentAt: server.clock.getNow() })
    .execute();
  await player.call('checkIn', { courtId, ...TEST_POSITION });
  return {
    ...parties,
    ...(await addSocialActivity(server, parties)),
    ...(await addRunActivity(parties)),
    ...(await addRankedActivity(server, parties)),
    ...(await addTournamentActivity(parties)),
  };
}
