import { ApiError } from '@streetball/core/contract/api-error';
import type { TeamLineup } from '@streetball/core/contract/offers';
import { HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { createSlot } from '@streetball/core/rules/offers';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { randomUUID } from 'node:crypto';
import { createOffer } from '../../src/features/offers/create-offer';
import { createOfferRequest } from '../../src/features/offers/create-offer-request';
import { getMemberIds } from '../../src/features/teams/roster-queries';
import type { DemoPlayerName } from './demo-accounts';
import { getDemoTime, type DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';
import { getDemoTeam, type DemoTeamName } from './demo-teams';

/** A player and, in 3v3, the team that they captain. */
type DemoSide = [player: DemoPlayerName, team?: DemoTeamName];

interface DemoOffer {
  poster: DemoSide;
  court: DemoCourtName;
  slots: [dayOffset: number, hours: number, durationHours: number][];
  opponent?: DemoPlayerName;
  requests?: [side: DemoSide, dayOffset: number, hours: number, message: string][];
}

const DEMO_OFFERS: DemoOffer[] = [
  {
    poster: ['JayRock', 'Riverside Kings'],
    court: 'The Cage',
    slots: [
      [5, 14, 3],
      [6, 11, 2],
    ],
    requests: [
      [['Big Sol', 'Glass Cleaners'], 5, 15, ''],
      [['MikaB', 'Uptown Trio'], 6, 11, 'To 21, ones and twos. We’ll bring the ball.'],
      [['Ace', 'No Fouls'], 5, 14, ''],
    ],
  },
  {
    poster: ['DreDay'],
    court: 'Riverside Park',
    slots: [
      [1, 19, 2],
      [5, 14, 3],
    ],
  },
  { poster: ['Big Sol', 'Glass Cleaners'], court: 'The Cage', slots: [[4, 11, 2]] },
  {
    poster: ['Kobi O'],
    court: 'Lincoln Rec Center',
    slots: [[2, 18, 2]],
    requests: [[['JayRock'], 2, 18, 'Half court?']],
  },
  {
    poster: ['Rook'],
    court: 'Foundry Yard',
    slots: [
      [2, 16, 3],
      [3, 16, 3],
      [6, 10, 2],
    ],
  },
  {
    poster: ['Ace', 'No Fouls'],
    court: 'Mural Courts',
    slots: [
      [3, 18, 2],
      [7, 12, 4],
    ],
  },
  { poster: ['Marisol'], court: 'Norris Square', slots: [[7, 9, 3]] },
  {
    poster: ['NiaHoops'],
    court: 'Riverside Park',
    slots: [
      [3, 17, 2],
      [4, 17, 2],
    ],
    opponent: 'JayRock',
  },
];

async function buildLineup(demo: DemoContext, teamName: DemoTeamName | undefined): Promise<TeamLineup> {
  if (!teamName) return null;
  const roster = await getDemoTeam(demo, teamName);
  return { teamId: roster.id, playerIds: getMemberIds(roster).slice(0, LINEUP_SIZE) };
}

async function createDemoOffer(
  demo: DemoContext,
  { poster, court, slots, opponent, requests = [] }: DemoOffer,
): Promise<void> {
  const { context, clock, players, courtIds } = demo;
  const [posterName, teamName] = poster;
  const offer = await createOffer(context, players[posterName], {
    id: randomUUID(),
    format: teamName ? '3v3' : '1v1',
    lineup: await buildLineup(demo, teamName),
    courtId: courtIds[court],
    slots: slots.map(([dayOffset, hours, durationHours]) =>
      createSlot(getDemoTime(demo, dayOffset, hours).getTime(), durationHours * HOUR_MS),
    ),
    opponentId: opponent ? players[opponent].id : null,
  });
  for (const [[requesterName, requesterTeamName], dayOffset, hours, message] of requests) {
    clock.advanceTime(MINUTE_MS);
    await createOfferRequest(context, players[requesterName], {
      id: randomUUID(),
      offerId: offer.id,
      lineup: await buildLineup(demo, requesterTeamName),
      startsAt: getDemoTime(demo, dayOffset, hours).toISOString(),
      message,
    });
  }
}

export async function createDemoOffers(demo: DemoContext): Promise<void> {
  demo.clock.advanceTime(-HOUR_MS);
  for (const offer of DEMO_OFFERS) {
    // A later load meets whatever the developer has done since, such as a block or a smaller roster.
    await createDemoOffer(demo, offer).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      demo.context.logger.warn({ code: error.code }, `skipped the demo offer of ${offer.poster[0]}`);
    });
  }
}
