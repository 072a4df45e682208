import { randomUUID } from 'node:crypto';
import { requestTestCode, SIGN_UP_INPUT, TEST_EMAIL } from '../factories/auth';
import { createDirectChannel, createTestMessage } from '../factories/chat';
import { TEST_TARGET } from '../factories/notifications';
import { createTestPlayer } from '../factories/players';
import { allowEveryone, allowOwnerOnly, allowUnlessBlocked, arrangeInput, arrangePlayerTarget } from './route-case';

function arrangeChannel(input = {}) {
  return async (server) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const message = await createTestMessage(server, sender, channelId);
    return { owner: recipient, message, input: { channelId, ...input } };
  };
}

export const ACCOUNT_CASES = {
  requestSignInCode: allowEveryone(arrangeInput({ email: TEST_EMAIL })),
  signIn: allowEveryone(async (server) => ({
    owner: await createTestPlayer(server),
    input: { email: TEST_EMAIL, code: await requestTestCode(server) },
  })),
  signUp: allowEveryone(arrangeInput(SIGN_UP_INPUT)),
  signOut: allowEveryone(arrangeInput()),
  getProfile: allowEveryone(arrangeInput()),
  updateProfile: allowEveryone(arrangeInput({ displayName: 'JayRock', skillLevel: 4 })),
  updateLocation: allowEveryone(arrangeInput({ lat: 39.9, lng: -75.1 })),
  exportData: allowEveryone(arrangeInput()),
  deleteAccount: allowEveryone(arrangeInput()),

  searchPlayers: allowEveryone(arrangeInput({ query: 'player' })),
  getPlayer: allowEveryone(arrangePlayerTarget),
  // A block must not be detectable, so blocking and unblocking the blocker succeed.
  blockPlayer: allowEveryone(arrangePlayerTarget),
  unblockPlayer: allowEveryone(arrangePlayerTarget),
  listBlockedPlayers: allowEveryone(arrangeInput()),
  // A report copies the message, so only a member of its channel can report it.
  createReport: allowOwnerOnly('not_found', async (server) => {
    const { owner, message } = await arrangeChannel()(server);
    const input = { id: randomUUID(), targetType: 'message', targetId: message.id, reason: 'other', details: 'Rude' };
    return { owner, input };
  }),

  listNotifications: allowEveryone(arrangeInput()),
  countUnreadNotifications: allowEveryone(arrangeInput()),
  markInboxRead: allowEveryone(arrangeInput({ throughSequenceNumber: 1 })),
  markTargetRead: allowEveryone(arrangeInput(TEST_TARGET)),
  getNotificationPreferences: allowEveryone(arrangeInput()),
  setNotificationPreference: allowEveryone(arrangeInput({ category: 'nearbyRuns', isEnabled: false })),
  registerPushToken: allowEveryone(arrangeInput({ pushToken: 'ExponentPushToken[device]' })),

  listChannels: allowEveryone(arrangeInput()),
  openDirectChannel: allowUnlessBlocked('direct_message_refused', arrangePlayerTarget),
  getThread: allowOwnerOnly('forbidden', arrangeChannel()),
  listMessages: allowOwnerOnly('forbidden', arrangeChannel({ beforeSequenceNumber: 2 })),
  markChannelRead: allowOwnerOnly('forbidden', arrangeChannel({ sequenceNumber: 1 })),
};
