import { expect } from '@playwright/test';
import { DAY_MS } from '@streetball/core/rules/durations';
import { createTestPlayer } from '@streetball/server/test/factories/players';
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
      await prepare?.(match, context);
      const page = await context.openApp(match.player, { path: `/matches/${match.matchId}` });
      return pressButtons(page, ...buttonNames);
    },
  };
}

function createScoreScenario(name, scores, expectedText): Scenario {
  const sheetScenario = createScenario(name, ['JayRock', 'DreDay'], { buttonNames: ['Enter score'] });
  return {
    ...sheetScenario,
    async open(context) {
      const page = await sheetScenario.open(context);
      await typeScore(page, scores);
      await expect(page.getByText(expectedText)).toBeVisible();
      return page;
    },
  };
}

const declareOpponentNotPlayed = ({ opponent, matchId }) => opponent.call('declareMatchNotPlayed', { matchId });

export const scenarios: Scenario[] = [
  createScenario('scheduled', ['JayRock', 'Big Sol']),
  createScenario('propose-time', ['JayRock', 'Big Sol'], { buttonNames: ['New time'] }),
  createScenario('proposal', ['JayRock', 'Big Sol'], {
    prepare: ({ opponent, matchId }) =>
      opponent.call('proposeMatchTime', { matchId, startsAt: '2027-01-16T20:00:00Z' }),
  }),
  createScenario('own-proposal', ['Big Sol', 'JayRock']),
  createScenario('options', ['JayRock', 'Big Sol'], { buttonNames: ['Match options'] }),
  createScenario('cancel-confirmation', ['JayRock', 'Big Sol'], { buttonNames: ['Match options', 'Cancel match'] }),
  createScenario('cancelled', ['JayRock', 'Big Sol'], {
    prepare: ({ opponent, matchId }) => opponent.call('cancelMatch', { matchId }),
  }),
  createScenario('team-match', ['JayRock', 'Ace']),
  createScenario('lineup', ['JayRock', 'Ace'], { buttonNames: ['Match options', 'Edit lineup'] }),
  createScenario('drop-out-confirmation', ['Moe', 'JayRock'], {
    buttonNames: ['Match options', 'Drop out of the lineup'],
  }),
  createScenario('lineup-short', ['Ace', 'JayRock'], {
    prepare: async ({ matchId }, { signInAs }) => (await signInAs('Moe')).call('withdrawFromMatchLineup', { matchId }),
  }),
  createScenario('live', ['JayRock', 'DreDay']),
  createScoreScenario('score-entry', [21, 11], 'JayRock won by 10'),
  createScoreScenario('score-tie', [21, 21], 'A game can’t end in a tie'),
  createScenario('not-played-confirmation', ['JayRock', 'DreDay'], { buttonNames: ['Enter score', 'We didn’t play'] }),
  createScenario('not-played-claim', ['JayRock', 'DreDay'], { prepare: declareOpponentNotPlayed }),
  {
    name: 'spectator',
    route,
    async open(context) {
      const { matchId } = await findMatch(context, 'MikaB', 'TJay');
      return context.openApp(await context.signInAs('Rook'), { path: `/matches/${matchId}` });
    },
  },
  createScenario('to-confirm', ['JayRock', 'Lefty']),
  createScenario('submitted', ['Lefty', 'JayRock']),
  createScenario('disputed', ['Buckets', 'Ace']),
  createScenario('disputed-not-played', ['Buckets', 'Ace'], { prepare: declareOpponentNotPlayed }),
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
  {
    name: 'history-empty',
    route: 'matches/history',
    async open({ openApp, server }) {
      const player = await createTestPlayer(server);
      return openApp(player, { path: `/matches/history?kind=player&id=${player.id}` });
    },
  },
  // This one advances the shared clock, so it stays last.
  createScenario('dispute-void', ['Buckets', 'Ace'], {
    async prepare(_match, { server }) {
      server.clock.advanceTime(7 * DAY_MS);
      await server.runScheduledTasks();
    },
  }),
];
