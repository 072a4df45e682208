import { MINUTE_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { listChannels } from '../../src/features/chat/list-channels';
import { markChannelRead } from '../../src/features/chat/mark-channel-read';
import { findMemberIds } from '../../src/features/chat/membership';
import { openDirectChannel } from '../../src/features/chat/open-direct-channel';
import { sendMessage } from '../../src/features/chat/send-message';
import type { Viewer } from '../../src/infrastructure/session';
import type { DemoPlayerName } from './demo-accounts';
import type { DemoContext } from './demo-context';

/** `senderIndex` 0 is JayRock, and higher indexes are the other members. */
type DemoMessage = [ageMinutes: number, senderIndex: number, text: string];

const DIRECT_CONVERSATIONS: [DemoPlayerName, DemoMessage[]][] = [
  [
    'MikaB',
    [
      [1530, 0, 'Good game today. That step-back is unfair'],
      [1526, 1, 'Ha, you made me work for it'],
      [1525, 1, 'Your left hand is getting better'],
      [1519, 0, 'I’m coming for that crown'],
      [24, 1, 'Lights are fixed at Riverside'],
      [23, 1, 'Post an offer if you still want that rematch'],
    ],
  ],
  [
    'Lefty',
    [
      [320, 1, 'Did you leave a black Wilson by the bench?'],
      [311, 0, 'Yes! Been looking everywhere'],
      [309, 1, 'I’ve got it. I’ll bring it to the next run'],
      [305, 0, 'Legend, thanks'],
    ],
  ],
  [
    'Coach Lou',
    [
      [4400, 1, 'Gym is open Saturday from 9 if you want to get shots up'],
      [4350, 0, 'I’ll be there. Thanks, Coach'],
    ],
  ],
];

const TEAM_CONVERSATION: DemoMessage[] = [
  [190, 0, 'Who’s free this weekend? I want to get a ranked game in'],
  [182, 1, 'Saturday after 2 works'],
  [96, 2, 'Same. Let’s switch on every screen this time'],
];

const MATCH_CONVERSATION: DemoMessage[] = [
  [17, 1, 'To 21, ones and twos?'],
  [15, 0, 'Works. Make it take it?'],
  [14, 1, 'Loser’s ball. I’ll be on the far hoop by the fence'],
];

/** Each sender has read the thread up to their own message. */
async function sendDemoMessages(demo: DemoContext, channelId: string, messages: DemoMessage[]): Promise<void> {
  const { context, clock, now, players } = demo;
  const memberIds = await findMemberIds(context.database, channelId);
  const otherMembers = Object.values(players).filter(({ id }) => memberIds.includes(id) && id !== players.JayRock.id);
  const senders: Viewer[] = [players.JayRock, ...otherMembers];

  for (const [ageMinutes, senderIndex, text] of messages) {
    const sender = senders[senderIndex];
    if (!sender) continue;
    clock.setTime(new Date(now.getTime() - ageMinutes * MINUTE_MS));
    const { sequenceNumber } = await sendMessage(context, sender, { id: randomUUID(), channelId, text });
    await markChannelRead(context, sender, { channelId, sequenceNumber });
  }
}

export async function createDemoChats(demo: DemoContext): Promise<void> {
  const { context, players } = demo;
  for (const [name, messages] of DIRECT_CONVERSATIONS) {
    await sendDemoMessages(demo, await openDirectChannel(context, players.JayRock, players[name].id), messages);
  }

  const channels = await listChannels(context.database, players.JayRock);
  const teamChannel = channels.find((channel) => channel.kind === 'team');
  if (teamChannel) await sendDemoMessages(demo, teamChannel.id, TEAM_CONVERSATION);

  // System messages from the demo history do not count as unread.
  for (const { id, kind, lastMessage } of channels) {
    if (kind === 'dm' || !lastMessage) continue;
    await markChannelRead(context, players.JayRock, { channelId: id, sequenceNumber: lastMessage.sequenceNumber });
  }
}

/** Fills the chat of JayRock's next match. */
export async function createDemoMatchChat(demo: DemoContext): Promise<void> {
  const match = await demo.context.database
    .selectFrom('matchPlayers')
    .innerJoin('matches', 'matches.id', 'matchPlayers.matchId')
    .select('channelId')
    .where('userId', '=', demo.players.JayRock.id)
    .where('scheduledAt', '>', demo.now)
    .orderBy('scheduledAt')
    .executeTakeFirst();
  if (match) await sendDemoMessages(demo, match.channelId, MATCH_CONVERSATION);
}
