import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import { randomUUID } from 'node:crypto';
import { createMatch, type NewSide } from '../../src/features/matches/create-match';
import { getMemberIds } from '../../src/features/teams/roster-queries';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import type { DemoPlayerName } from './demo-accounts';
import type { DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';
import { getDemoTeam, type DemoTeamName } from './demo-teams';

export type DemoCompetitorName = DemoPlayerName | DemoTeamName;

function isPlayerName({ players }: DemoContext, name: DemoCompetitorName): name is DemoPlayerName {
  return name in players;
}

async function getSide(demo: DemoContext, name: DemoCompetitorName): Promise<NewSide> {
  if (isPlayerName(demo, name)) return { competitorId: demo.players[name].id, playerIds: [demo.players[name].id] };
  const roster = await getDemoTeam(demo, name);
  return { competitorId: roster.id, playerIds: getMemberIds(roster).slice(0, LINEUP_SIZE) };
}

/** Creates a match between two players or two teams, without an offer, and returns its id. */
export async function createDemoMatch(
  demo: DemoContext,
  [nameA, nameB]: [DemoCompetitorName, DemoCompetitorName],
  courtName: DemoCourtName,
  scheduledAt: Date,
): Promise<string> {
  const sides: [NewSide, NewSide] = [await getSide(demo, nameA), await getSide(demo, nameB)];
  const format = isPlayerName(demo, nameA) ? '1v1' : '3v3';
  const courtId = demo.courtIds[courtName];
  const { id } = await runTransaction(demo.context, (transaction) =>
    createMatch(transaction, { id: randomUUID(), offerId: null, format, courtId, scheduledAt, sides }),
  );
  return id;
}
