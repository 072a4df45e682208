import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { openDirectChannel } from '../../src/features/chat/open-direct-channel';
import { sendMessage } from '../../src/features/chat/send-message';
import { editCourt } from '../../src/features/moderation/court-actions';
import { dismissReport } from '../../src/features/moderation/dismiss-report';
import { createReport } from '../../src/features/reports/create-report';
import { DEMO_MODERATOR_NAME, type DemoPlayerName } from './demo-accounts';
import type { DemoContext } from './demo-context';

type DemoReport = Omit<RouteParsedInput<'createReport'>, 'id'>;

const ARGUMENT: [DemoPlayerName, string][] = [
  ['Buckets', 'That was not a foul and you know it'],
  ['Rook', 'You hit my arm. It’s just a run, let it go'],
  ['Buckets', 'You’re trash. Show up at Mural again and see what happens'],
];

function setHoursAgo({ clock, now }: DemoContext, hourCount: number): void {
  clock.setTime(new Date(now.getTime() - hourCount * HOUR_MS));
}

async function createDemoReport(
  { context, players }: DemoContext,
  reporterName: DemoPlayerName,
  report: DemoReport,
): Promise<string> {
  const id = randomUUID();
  await createReport(context, players[reporterName], { id, ...report });
  return id;
}

async function createResolvedReports(demo: DemoContext): Promise<void> {
  const { context, players, courtIds } = demo;
  const moderator = players[DEMO_MODERATOR_NAME];
  const courtId = courtIds['Norris Square'];
  setHoursAgo(demo, 75);
  const courtReportId = await createDemoReport(demo, 'Marisol', {
    targetType: 'court',
    targetId: courtId,
    reason: 'wrong_details',
    details: 'The city put lights in last month.',
  });
  const playerReportId = await createDemoReport(demo, 'Glide', {
    targetType: 'user',
    targetId: players.Buckets.id,
    reason: 'cheating',
    details: 'Calls a foul on every miss.',
  });
  setHoursAgo(demo, 70);
  await editCourt(context, moderator, {
    id: randomUUID(),
    reportId: courtReportId,
    note: '',
    courtId,
    details: { hasLights: true },
  });
  await dismissReport(context, moderator, {
    id: randomUUID(),
    reportId: playerReportId,
    note: 'Annoying, but within the rules.',
  });
}

async function reportMessage(demo: DemoContext): Promise<void> {
  const { context, clock, players } = demo;
  setHoursAgo(demo, 5);
  const channelId = await openDirectChannel(context, players.Buckets, players.Rook.id);
  let messageId = '';
  for (const [senderName, text] of ARGUMENT) {
    messageId = (await sendMessage(context, players[senderName], { id: randomUUID(), channelId, text })).id;
    clock.advanceTime(2 * MINUTE_MS);
  }
  await createDemoReport(demo, 'Rook', {
    targetType: 'message',
    targetId: messageId,
    reason: 'harassment',
    details: 'This has gone on since Tuesday’s run.',
  });
}

async function reportLatestMatch(demo: DemoContext): Promise<void> {
  const match = await demo.context.database
    .selectFrom('matches')
    .select('id')
    .where('status', '=', 'confirmed')
    .orderBy('scheduledAt', 'desc')
    .executeTakeFirst();
  if (!match) return;
  setHoursAgo(demo, 1);
  await createDemoReport(demo, 'Old Man Winter', {
    targetType: 'match',
    targetId: match.id,
    reason: 'cheating',
    details: 'I was at the court all evening and never saw this game.',
  });
}

export async function createDemoReports(demo: DemoContext): Promise<void> {
  await createResolvedReports(demo);
  await reportMessage(demo);
  await reportLatestMatch(demo);
  setHoursAgo(demo, 3);
  await createDemoReport(demo, 'Priya', {
    targetType: 'court',
    targetId: demo.courtIds['Reservoir Courts'],
    reason: 'wrong_details',
    details: 'One of the hoops was taken down.',
  });
  setHoursAgo(demo, 2);
  await createDemoReport(demo, 'Coach Lou', {
    targetType: 'user',
    targetId: demo.players.Glide.id,
    reason: 'wrong_age',
    details: 'Plays ranked, but I coach him on a middle school team.',
  });
}
