import { describe, expect, it } from 'vitest';
import { buildBracket, countAdvancements, getChampionSlot, getReadyGames, getResultRefusalReason } from './bracket';

const createEntrantIds = (count) => Array.from({ length: count }, (_, index) => `seed-${index + 1}`);
const describeSlot = (slot) => slot.seed ?? slot.kind;
const describeGames = (games) => games.map((game) => [describeSlot(game.slotA), describeSlot(game.slotB)]);
const createScore = (roundIndex, gameIndex, scoreA, scoreB) =>
  ({ roundIndex, gameIndex, result: { kind: 'score', score: { a: scoreA, b: scoreB } } }) as const;
const createForfeit = (roundIndex, gameIndex, absentSide) =>
  ({ roundIndex, gameIndex, result: { kind: 'forfeit', absentSide } }) as const;

describe('buildBracket', () => {
  it.each([
    [2, [1]],
    [3, [2, 1]],
    [4, [2, 1]],
    [5, [4, 2, 1]],
    [8, [4, 2, 1]],
    [9, [8, 4, 2, 1]],
    [16, [8, 4, 2, 1]],
  ])('puts %i entrants in rounds of %j games', (entrantCount, gameCounts) => {
    expect(buildBracket(createEntrantIds(entrantCount), []).map((round) => round.length)).toEqual(gameCounts);
  });

  it('gives seeds 1 to 5 of 11 a bye, and pairs 8-9, 7-10 and 6-11', () => {
    const [firstRound] = buildBracket(createEntrantIds(11), []);

    expect(describeGames(firstRound)).toEqual([
      [1, 'bye'],
      [8, 9],
      [4, 'bye'],
      [5, 'bye'],
      [2, 'bye'],
      [7, 10],
      [3, 'bye'],
      [6, 11],
    ]);
  });

  it('makes a second-round game ready when both entrants had a bye', () => {
    const bracket = buildBracket(createEntrantIds(5), []);

    expect(describeGames(getReadyGames(bracket))).toEqual([
      [4, 5],
      [2, 3],
    ]);
  });

  it('advances the side with the higher score', () => {
    const bracket = buildBracket(createEntrantIds(4), [createScore(0, 0, 18, 21)]);

    expect(describeGames(bracket[1])).toEqual([[4, 'undecided']]);
  });

  it('advances the opponent of an absent entrant', () => {
    const bracket = buildBracket(createEntrantIds(4), [createForfeit(0, 0, 'a')]);

    expect(describeGames(bracket[1])).toEqual([[4, 'undecided']]);
  });

  it('advances the next opponent when both entrants are absent', () => {
    const bracket = buildBracket(createEntrantIds(4), [createForfeit(0, 0, 'both'), createScore(0, 1, 21, 9)]);

    expect(getChampionSlot(bracket)).toEqual({ kind: 'entrant', entrantId: 'seed-2', seed: 2 });
  });

  it('finishes without a champion when both finalists are absent', () => {
    const bracket = buildBracket(createEntrantIds(2), [createForfeit(0, 0, 'both')]);

    expect(getChampionSlot(bracket)).toEqual({ kind: 'bye' });
  });

  it('rejects a single entrant', () => {
    expect(() => buildBracket(['seed-1'], [])).toThrow('entrantIds must have at least 2 items, received 1');
  });
});

describe('countAdvancements', () => {
  it.each([
    ['a bye', 'seed-1', 1],
    ['a win in each round', 'seed-2', 2],
    ['a loss in the first round', 'seed-3', 0],
  ])('counts %s', (_name, entrantId, expectedCount) => {
    const bracket = buildBracket(createEntrantIds(3), [createScore(0, 1, 21, 9), createScore(1, 0, 18, 21)]);

    expect(countAdvancements(bracket, entrantId)).toBe(expectedCount);
  });
});

describe('getResultRefusalReason', () => {
  it.each([
    ['a game outside the bracket', createScore(0, 2, 21, 9), 'not_found'],
    ['a game with a bye', createScore(0, 0, 21, 9), 'game_not_ready'],
    ['a game with an undecided slot', createScore(1, 0, 21, 9), 'game_not_ready'],
    ['a tie', createScore(0, 1, 15, 15), 'game_tied'],
  ])('refuses %s', (_name, recorded, expectedReason) => {
    expect(getResultRefusalReason(buildBracket(createEntrantIds(3), []), recorded)).toBe(expectedReason);
  });

  it('allows a correction while the next game has no result', () => {
    const bracket = buildBracket(createEntrantIds(3), [createScore(0, 1, 21, 9)]);

    expect(getResultRefusalReason(bracket, createScore(0, 1, 9, 21))).toBeNull();
  });

  it('refuses a correction once the next game has a result', () => {
    const bracket = buildBracket(createEntrantIds(3), [createScore(0, 1, 21, 9), createScore(1, 0, 21, 19)]);

    expect(getResultRefusalReason(bracket, createScore(0, 1, 9, 21))).toBe('result_locked');
  });

  it('refuses a correction once the game after a walkover has a result', () => {
    const results = [createForfeit(0, 1, 'both'), createScore(1, 1, 21, 9), createScore(2, 0, 21, 19)];
    const bracket = buildBracket(createEntrantIds(5), results);

    expect(getResultRefusalReason(bracket, createScore(0, 1, 21, 9))).toBe('result_locked');
  });
});
