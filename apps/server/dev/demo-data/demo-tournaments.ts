import type { Tournament } from '@streetball/core/contract/tournaments';
import { getReadyGames } from '@streetball/core/rules/bracket';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import type { TournamentSize } from '@streetball/core/rules/tournaments';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { randomUUID } from 'node:crypto';
import { cancelTournament } from '../../src/features/tournaments/cancel-tournament';
import { createTournament } from '../../src/features/tournaments/create-tournament';
import { recordGameResult } from '../../src/features/tournaments/record-game-result';
import { registerEntrant } from '../../src/features/tournaments/register-entrant';
import { startTournament } from '../../src/features/tournaments/start-tournament';
import { listMyTournaments } from '../../src/features/tournaments/tournament-summaries';
import { createQueryContext } from '../../src/infrastructure/context';
import type { DemoPlayerName } from './demo-accounts';
import { getDemoTime, type DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';

interface DemoTournament {
  name: string;
  organiserName: DemoPlayerName;
  courtName: DemoCourtName;
  size: TournamentSize;
  startsAt: Date;
  entrantNames: DemoPlayerName[];
}

/** Registration happens two days before the start, or now if that is earlier. */
async function openTournament(demo: DemoContext, tournament: DemoTournament): Promise<string> {
  const { context, clock, now, players, courtIds } = demo;
  const { name, size, startsAt } = tournament;
  clock.setTime(new Date(Math.min(now.getTime() - HOUR_MS, startsAt.getTime() - 2 * DAY_MS)));
  const { id: tournamentId } = await createTournament(context, players[tournament.organiserName], {
    id: randomUUID(),
    courtId: courtIds[tournament.courtName],
    format: '1v1',
    name,
    size,
    startsAt: startsAt.toISOString(),
  });
  for (const player of tournament.entrantNames.map((entrantName) => players[entrantName])) {
    await registerEntrant(context, player, { tournamentId, entrantId: player.id });
  }
  return tournamentId;
}

/** Plays one game for each losing score. The entrant who is earlier in `entrantNames` wins with 21. */
async function playTournament(demo: DemoContext, details: DemoTournament, losingScores: number[]): Promise<void> {
  const { context, clock, players } = demo;
  const organiser = players[details.organiserName];
  const tournamentId = await openTournament(demo, details);
  const rankedIds = details.entrantNames.map((entrantName) => players[entrantName].id);
  clock.setTime(details.startsAt);
  let tournament: Tournament = await startTournament(context, organiser, tournamentId);
  for (const losingScore of losingScores) {
    const [game] = getReadyGames(tournament.bracket);
    if (game?.slotA.kind !== 'entrant' || game.slotB.kind !== 'entrant')
      throw new Error(`${details.name} has no ready game`);
    const isSideAWinner = rankedIds.indexOf(game.slotA.entrantId) < rankedIds.indexOf(game.slotB.entrantId);
    const score = isSideAWinner ? { a: 21, b: losingScore } : { a: losingScore, b: 21 };
    const { roundIndex, gameIndex } = game;
    clock.advanceTime(15 * MINUTE_MS);
    const result = { kind: 'score', score } as const;
    tournament = await recordGameResult(context, organiser, { tournamentId, roundIndex, gameIndex, result });
  }
}

/** An earlier load leaves a live tournament, which would otherwise stay in its organiser's list. */
async function cancelEarlierTournaments({ context, players }: DemoContext): Promise<void> {
  for (const { id, name, isOrganiser } of await listMyTournaments(createQueryContext(context), players.JayRock)) {
    if (isOrganiser && name === 'Winter Classic') await cancelTournament(context, players.JayRock, id);
  }
}

export async function createDemoTournaments(demo: DemoContext): Promise<void> {
  await cancelEarlierTournaments(demo);
  const finishedTournament: DemoTournament = {
    name: 'King of the Cage',
    organiserName: 'Big Sol',
    courtName: 'The Cage',
    size: 4,
    startsAt: getDemoTime(demo, -6, 14),
    entrantNames: ['JayRock', 'DreDay', 'Moe', 'Buckets'],
  };
  await playTournament(demo, finishedTournament, [14, 17, 19]);

  const liveTournament: DemoTournament = {
    name: 'Winter Classic',
    organiserName: 'JayRock',
    courtName: 'Riverside Park',
    size: 8,
    startsAt: roundToNearestMinutes(demo.now.getTime() - HOUR_MS, { nearestTo: 30 }),
    entrantNames: ['MikaB', 'JayRock', 'Kobi O', 'NiaHoops', 'Big Sol', 'Lefty', 'Moe'],
  };
  await playTournament(demo, liveTournament, [18, 9]);

  await openTournament(demo, {
    name: 'Lincoln Open',
    organiserName: 'Coach Lou',
    courtName: 'Lincoln Rec Center',
    size: 16,
    startsAt: getDemoTime(demo, 5, 13),
    entrantNames: ['Ace', 'NiaHoops', 'Kobi O', 'DreDay', 'Priya', 'Glide', 'Marisol', 'Zee', 'Rook'],
  });
}
