import { randomUUID } from 'node:crypto';
import { createDirectChannel, createTestMessage } from '../factories/chat';
import { createTestCourt, getPositionNorth } from '../factories/courts';
import { createTestModerator, createTestReport, performTestAction } from '../factories/moderation';
import { createTestPlayer } from '../factories/players';
import { createTestTeam } from '../factories/teams';
import { arrangeConfirmedMatch, arrangeStartedMatch } from './match-cases';
import { allowOwnerOnly } from './route-case';

/** `getInput` receives the server and the moderator. Routes ignore the entries that they do not declare. */
function allowModerator(getInput) {
  return allowOwnerOnly('forbidden', async (server) => {
    const owner = await createTestModerator(server);
    return { owner, input: { id: randomUUID(), note: 'Checked', ...(await getInput(server, owner)) } };
  });
}

async function createReportedMessage(server) {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  const { id: messageId } = await createTestMessage(server, sender, channelId);
  return { messageId, reportId: await createTestReport(recipient, 'message', messageId) };
}

async function createPlayerTarget(server) {
  return { playerId: (await createTestPlayer(server)).id };
}

async function createCourtTarget(server, overrides = {}) {
  return { courtId: (await createTestCourt(await createTestPlayer(server), overrides)).id };
}

export const MODERATION_CASES = {
  listReports: allowModerator(async (server) => ({ ...(await createReportedMessage(server)), status: 'open' })),
  getReport: allowModerator(createReportedMessage),
  dismissReport: allowModerator(createReportedMessage),
  removeReportedMessage: allowModerator(createReportedMessage),
  getModerationCase: allowModerator(async (server) => ({
    targetType: 'user',
    targetId: (await createTestPlayer(server)).id,
  })),
  searchModerationTargets: allowModerator(() => ({ query: 'player' })),
  listAuditEntries: allowModerator(() => ({})),
  suspendPlayer: allowModerator(createPlayerTarget),
  reinstatePlayer: allowModerator(async (server, moderator) => {
    const target = await createPlayerTarget(server);
    await performTestAction(moderator, 'suspendPlayer', target);
    return target;
  }),
  correctBirthDate: allowModerator(async (server) => ({
    ...(await createPlayerTarget(server)),
    birthDate: '1999-05-05',
  })),
  resetDisplayName: allowModerator(createPlayerTarget),
  editCourt: allowModerator(async (server) => ({
    ...(await createCourtTarget(server)),
    details: { name: 'Elm Park', hoopCount: 4, accessNotes: 'Side gate' },
    position: getPositionNorth(20),
  })),
  hideCourt: allowModerator((server) => createCourtTarget(server)),
  restoreCourt: allowModerator(async (server, moderator) => {
    const target = await createCourtTarget(server);
    await performTestAction(moderator, 'hideCourt', target);
    return target;
  }),
  mergeCourt: allowModerator(async (server) => ({
    ...(await createCourtTarget(server)),
    destinationCourtId: (await createCourtTarget(server, getPositionNorth(200))).courtId,
  })),
  renameTeam: allowModerator(async (server) => ({
    teamId: (await createTestTeam(server)).teamId,
    name: 'Uptown Trio',
  })),
  decideDispute: allowModerator(async (server) => {
    const { owner, opponent, input } = await arrangeStartedMatch(server);
    await owner.call('confirmScore', { ...input, score: { a: 21, b: 11 } });
    await opponent.call('confirmScore', { ...input, score: { a: 11, b: 21 } });
    return { ...input, score: { a: 21, b: 11 } };
  }),
  reverseMatch: allowModerator(async (server) => (await arrangeConfirmedMatch(server)).input),
};
