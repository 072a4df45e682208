import { HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { randomUUID } from 'node:crypto';
import { balanceRunSides } from '../../src/features/runs/balance-run-sides';
import { createRun } from '../../src/features/runs/create-run';
import { inviteRunPlayer } from '../../src/features/runs/invite-run-player';
import { joinRunWaitlist } from '../../src/features/runs/join-run';
import { postRunAnnouncement } from '../../src/features/runs/post-run-announcement';
import type { DemoPlayerName } from './demo-accounts';
import { getDemoTime, type DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';

interface DemoRun {
  court: DemoCourtName;
  startsAt: Date;
  /** The first player hosts. Players beyond the cap are waitlisted. */
  players: [DemoPlayerName, ...DemoPlayerName[]];
  playerCap: number;
  skillRange?: [number, number];
  note?: string;
  isWeekly?: boolean;
  invitee?: DemoPlayerName;
  announcement?: string;
  hasSides?: boolean;
}

function buildDemoRuns(demo: DemoContext): DemoRun[] {
  const getTimeFromNow = (offsetMs: number): Date =>
    roundToNearestMinutes(demo.now.getTime() + offsetMs, { nearestTo: 30 });
  return [
    {
      court: 'Riverside Park',
      startsAt: getDemoTime(demo, -5, 19),
      players: ['JayRock', 'TJay', 'Lefty', 'Priya', 'Marisol', 'Glide'],
      playerCap: 10,
    },
    {
      court: 'The Cage',
      startsAt: getDemoTime(demo, -3, 18),
      players: ['DreDay', 'JayRock', 'MikaB', 'Big Sol', 'Kobi O', 'Buckets'],
      playerCap: 6,
    },
    {
      court: 'Lincoln Rec Center',
      startsAt: getDemoTime(demo, -2, 10),
      players: ['Coach Lou', 'JayRock', 'Ace', 'NiaHoops', 'Zee', 'Moe', 'Rook'],
      playerCap: 15,
    },
    {
      court: 'Riverside Park',
      startsAt: getTimeFromNow(-40 * MINUTE_MS),
      players: ['Zee', 'Moe', 'Priya', 'Glide', 'Marisol', 'Rook', 'Buckets', 'Lil Theo'],
      playerCap: 12,
    },
    {
      court: 'The Cage',
      startsAt: getTimeFromNow(80 * MINUTE_MS),
      players: ['DreDay', 'Ace', 'TJay', 'Big Sol', 'NiaHoops', 'Lefty', 'Kobi O'],
      playerCap: 10,
      skillRange: [3, 4],
      note: 'Full court to 15, winners stay. Bring a light and a dark shirt.',
    },
    {
      court: 'Lincoln Rec Center',
      startsAt: getDemoTime(demo, 1, 10),
      players: ['Coach Lou', 'Rook', 'Old Man Winter', 'Lil Theo'],
      playerCap: 15,
      note: 'Open gym. Everyone gets minutes.',
      invitee: 'JayRock',
    },
    {
      court: 'Mural Courts',
      startsAt: getDemoTime(demo, 1, 18, 30),
      players: ['Buckets', 'Priya', 'Ace', 'DreDay', 'Marisol', 'Zee', 'Glide', 'Lefty'],
      playerCap: 6,
      skillRange: [3, 5],
      note: 'Half court threes, ones and twos.',
    },
    {
      court: 'Riverside Park',
      startsAt: getDemoTime(demo, 2, 19),
      players: ['JayRock', 'TJay', 'Lefty', 'Zee', 'Moe', 'MikaB', 'Ace', 'NiaHoops'],
      playerCap: 10,
      note: 'The usual. Lights stay on until 10.',
      isWeekly: true,
      hasSides: true,
    },
    {
      court: 'Foundry Yard',
      startsAt: getDemoTime(demo, 3, 17),
      players: ['Rook', 'Coach Lou'],
      playerCap: 8,
      skillRange: [1, 2],
      note: 'New to the game? Start here.',
    },
    {
      court: 'Reservoir Courts',
      startsAt: getDemoTime(demo, 4, 7),
      players: ['Old Man Winter', 'Moe', 'Big Sol', 'JayRock'],
      playerCap: 10,
      announcement: 'The main gate is locked that early. Use the one by the water tower.',
    },
    {
      court: 'Fishtown Fieldhouse',
      startsAt: getDemoTime(demo, 6, 20),
      players: ['MikaB', 'NiaHoops', 'Kobi O'],
      playerCap: 10,
      skillRange: [4, 5],
    },
  ];
}

/** A series from an earlier load continues by itself. */
async function isHostingSeries({ context, players }: DemoContext, host: DemoPlayerName): Promise<boolean> {
  const series = await context.database
    .selectFrom('runSeries')
    .select('id')
    .where('hostId', '=', players[host].id)
    .where('cancelledAt', 'is', null)
    .executeTakeFirst();
  return series !== undefined;
}

export async function createDemoRuns(demo: DemoContext): Promise<void> {
  const { context, clock, now, players, courtIds } = demo;
  for (const { court, startsAt, playerCap, skillRange, note = '', ...run } of buildDemoRuns(demo)) {
    const [host, ...joiners] = run.players;
    const [skillMin, skillMax] = skillRange ?? [1, 5];
    const id = randomUUID();
    clock.setTime(new Date(Math.min(now.getTime(), startsAt.getTime()) - 3 * HOUR_MS));
    await createRun(context, players[host], {
      id,
      courtId: courtIds[court],
      startsAt: startsAt.toISOString(),
      skillMin,
      skillMax,
      playerCap,
      note,
      isHostPlaying: true,
      isWeekly: run.isWeekly && !(await isHostingSeries(demo, host)),
    });
    for (const joiner of joiners) {
      clock.advanceTime(MINUTE_MS);
      await joinRunWaitlist(context, players[joiner], id);
    }
    if (run.invitee) await inviteRunPlayer(context, players[host], { runId: id, playerId: players[run.invitee].id });
    if (run.hasSides) await balanceRunSides(context, players[host], id);
    if (run.announcement)
      await postRunAnnouncement(context, players[host], { runId: id, id: randomUUID(), text: run.announcement });
  }
}
