import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildBracket,
  getChampionSlot,
  getGameEntrantIds,
  getReadyGames,
  getResultRefusalReason,
  getSlot,
  isSamePosition,
} from './bracket';

const PARAMETERS = { seed: 20270110, numRuns: 60 };
const ENTRANT_COUNTS = Array.from({ length: 15 }, (_, index) => index + 2);

const scoreArbitrary = fc
  .uniqueArray(fc.nat(99), { minLength: 2, maxLength: 2 })
  .map(([a, b]) => ({ kind: 'score', score: { a, b } }));
const forfeitArbitrary = fc.constantFrom('a', 'b', 'both').map((absentSide) => ({ kind: 'forfeit', absentSide }));
const resultArbitrary = fc.oneof({ arbitrary: scoreArbitrary, weight: 2 }, { arbitrary: forfeitArbitrary, weight: 1 });

/** One step for each game that the entrants can need. `selector` picks among the games that are ready. */
function createStepsArbitrary(entrantCount) {
  const length = entrantCount - 1;
  return fc.array(fc.record({ selector: fc.nat(), result: resultArbitrary }), { minLength: length, maxLength: length });
}

/** Returns the state before the first result and after each one. */
function simulateTournament(entrantIds, steps) {
  const states = [{ results: [], bracket: buildBracket(entrantIds, []) }];
  for (const { selector, result } of steps) {
    const readyGames = getReadyGames(states.at(-1).bracket);
    if (readyGames.length === 0) break;
    const { roundIndex, gameIndex } = readyGames[selector % readyGames.length];
    const results = [...states.at(-1).results, { roundIndex, gameIndex, result }];
    states.push({ results, bracket: buildBracket(entrantIds, results) });
  }
  return states;
}

/** Every accepted replacement of a result in `states`, with the bracket before and after it. */
function listCorrections(entrantIds, states, getReplacement) {
  return states.flatMap(({ results, bracket }) =>
    bracket
      .flat()
      .filter((game) => game.status === 'completed')
      .map((game) => ({ game, recorded: { ...game, result: getReplacement(game) } }))
      .filter(({ recorded }) => getResultRefusalReason(bracket, recorded) === null)
      .map(({ game, recorded }) => {
        const otherResults = results.filter((other) => !isSamePosition(other, game));
        return { game, bracket, correctedBracket: buildBracket(entrantIds, [...otherResults, recorded]) };
      }),
  );
}

describe.each(ENTRANT_COUNTS)(
  'a bracket of %i entrants with random results and forfeits',
  { timeout: 60_000 },
  (entrantCount) => {
    const entrantIds = Array.from({ length: entrantCount }, (_, index) => `seed-${index + 1}`);
    const statesArbitrary = createStepsArbitrary(entrantCount).map((steps) => simulateTournament(entrantIds, steps));
    const assertProperty = (check) => fc.assert(fc.property(statesArbitrary, check), PARAMETERS);

    it('finishes', () => {
      assertProperty((states) => {
        expect(getChampionSlot(states.at(-1).bracket).kind).not.toBe('undecided');
      });
    });

    it('has nobody in two games of a round', () => {
      assertProperty((states) => {
        for (const round of states.flatMap((state) => state.bracket)) {
          const roundEntrantIds = round.flatMap(getGameEntrantIds);
          expect(new Set(roundEntrantIds).size).toBe(roundEntrantIds.length);
        }
      });
    });

    it('pairs seeds 1 and 2 only in the final', () => {
      assertProperty((states) => {
        const earlierGames = states.at(-1).bracket.slice(0, -1).flat();
        expect(earlierGames.map((game) => getGameEntrantIds(game).sort().join())).not.toContain('seed-1,seed-2');
      });
    });

    it('never leaves the former winner in a later round after a correction', () => {
      const reverseResult = (game) => ({ kind: 'forfeit', absentSide: game.winnerSide ?? 'a' });
      assertProperty((states) => {
        const corrections = listCorrections(entrantIds, states, reverseResult);
        expect(corrections.length).toBeGreaterThan(0);
        for (const { game, correctedBracket } of corrections.filter(({ game }) => game.winnerSide)) {
          const laterGames = correctedBracket.slice(game.roundIndex + 1).flat();
          expect(laterGames.flatMap(getGameEntrantIds)).not.toContain(getSlot(game, game.winnerSide).entrantId);
        }
      });
    });

    it('never changes another completed game through a correction', () => {
      const toggleDoubleForfeit = (game) => ({ kind: 'forfeit', absentSide: game.winnerSide ? 'both' : 'a' });
      assertProperty((states) => {
        for (const { game, bracket, correctedBracket } of listCorrections(entrantIds, states, toggleDoubleForfeit)) {
          const listOtherGames = (rounds) =>
            rounds.flat().filter((other) => other.status === 'completed' && !isSamePosition(other, game));
          expect(JSON.stringify(listOtherGames(correctedBracket))).toBe(JSON.stringify(listOtherGames(bracket)));
        }
      });
    });
  },
);
