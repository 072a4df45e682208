import { expect } from '@playwright/test';
import { pressButtons } from '../support/buttons';
import type { Scenario, ScenarioContext } from '../support/scenario';
import { typeScore } from '../support/score-entry';

const route = 'matches/[matchId]';

/** The latest demo match in which two players are on opposite sides. */
async function findMatch({ server, signInAs }: ScenarioContext, playerName, opponentName) {
  const [player, opponent] = [await signInAs(playerName), await signInAs(opponentName)];
  const { id: matchId } = await server.database
    .selectFrom('matches')
    .innerJoin('matchPlayers as own', 'own.matchId', 'matches.id')
    .innerJoin('matchPlayers as other', 'other.matchId', 'matches.id')
    .select('id')
    .where('own.userId', '=', player.id)
    .where('other.userId', '=', opponent.id)
    .whereRef('own.side', '<>', 'other.side')
    .orderBy('scheduledAt', 'desc')
    .executeTakeFirstOrThrow();
  return { player, opponent, matchId };
}

/** `prepare` changes the match through the API. `buttonNames` are pressed in order. */
function createScenario(name, [playerName, opponentName], { prepare = undefined, buttonNames = [] } = {}): Scenario {
  return {
    name,
    route,
    async open(context) {
      const match = await findMatch(context, playerName, opponentName);
      await prepare?.(match);
      const page = await context.openApp(match.player, { path: `/matches/${match.matchId}` });
      return pressButtons(page, ...buttonNames);
    },
  };
}

const scoreSheet = createScenario('score-entry', ['JayRock', 'DreDay'], { buttonNames: ['Enter score'] });

export const scenarios: Scenario[] = [
  createScenario('scheduled', ['JayRock', 'Big Sol']),
  createScenario('propose-time', ['JayRock', 'Big Sol'], { buttonNames: ['New time'] }),
  createScenario('proposal', ['JayRock', 'Big Sol'], {
    prepare: ({ opponent, matchId }) =>
      opponent.call('proposeMatchTime', { matchId, startsAt: '2027-01-16T20:00:00Z' }),
  }),
  createScenario('own-proposal', ['Big Sol', 'JayRock']),
  createScenario('cancelled', ['JayRock', 'Big Sol'], {
    prepare: ({ opponent, matchId }) => opponent.call('cancelMatch', { matchId }),
  }),
  createScenario('team-match', ['JayRock', 'Ace']),
  createScenario('lineup', ['JayRock', 'Ace'], { buttonNames: ['Match options', 'Edit lineup'] }),
  createScenario('live', ['JayRock', 'DreDay']),
  {
    ...scoreSheet,
    async open(context) {
      const page = await scoreSheet.open(context);
      await typeScore(page, [21, 11]);
      await expect(page.getByText('JayRock won by 10')).toBeVisible();
      return page;
    },
  },
  createScenario('to-confirm', ['JayRock', 'Lefty']),
  createScenario('submitted', ['Lefty', 'JayRock']),
  createScenario('disputed', ['Buckets', 'Ace']),
  createScenario('crown', ['JayRock', 'Lefty'], { buttonNames: ['Confirm 21–17'] }),
  createScenario('won', ['JayRock', 'Lefty']),
  createScenario('lost', ['Lefty', 'JayRock']),
  createScenario('team-result', ['NiaHoops', 'DreDay']),
  createScenario('share', ['JayRock', 'Lefty'], { buttonNames: ['Share'] }),
  {
    name: 'history',
    route: 'matches/history',
    async open({ openApp, signInAs }) {
      const player = await signInAs('JayRock');
      return openApp(player, { path: `/matches/history?kind=player&id=${player.id}` });
    },
  },
];
