import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { balanceSides } from './balanced-sides';

function createPlayers(skillLevels) {
  return skillLevels.map((skillLevel, id) => ({ id, skillLevel, rating: 1000, sideIndex: null }));
}

function getSideIds(sides) {
  return sides.map((side) => side.map(({ id }) => id).sort()).sort();
}

const playersArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 3, maxLength: 30 }).map(createPlayers);

describe('balanceSides', () => {
  it.for([
    [2, [1, 1]],
    [7, [4, 3]],
    [12, [6, 6]],
    [13, [5, 4, 4]],
    [30, [5, 5, 5, 5, 5, 5]],
  ])('splits %i players into sides of %j', ([playerCount, expectedSizes]) => {
    const sides = balanceSides(createPlayers(Array(playerCount).fill(3)), Math.random);

    expect(sides.map((side) => side.length)).toEqual(expectedSizes);
  });

  it('gives equal skill totals to a field that allows them', () => {
    const sides = balanceSides(createPlayers([5, 5, 4, 4, 3, 3, 2, 2, 1, 1]), Math.random);

    expect(sides.map((side) => side.reduce((sum, player) => sum + player.skillLevel, 0))).toEqual([15, 15]);
  });

  it('takes 200 rating points as one skill level', () => {
    const players = createPlayers([3, 4, 3, 3]);
    players[0].rating = 800;

    expect(getSideIds(balanceSides(players, Math.random))).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  it('assigns every player once', () => {
    fc.assert(
      fc.property(playersArbitrary, (players) => {
        expect(
          balanceSides(players, Math.random)
            .flat()
            .sort((first, second) => first.id - second.id),
        ).toEqual(players);
      }),
    );
  });

  it('never returns the current split of three or more players', () => {
    fc.assert(
      fc.property(playersArbitrary, (players) => {
        const currentSides = balanceSides(players, Math.random);
        const assignedPlayers = currentSides.flatMap((side, sideIndex) =>
          side.map((player) => ({ ...player, sideIndex })),
        );

        expect(getSideIds(balanceSides(assignedPlayers, Math.random))).not.toEqual(getSideIds(currentSides));
      }),
    );
  });

  it('balances the players of one side after the other side has left', () => {
    const players = createPlayers([5, 1, 5, 1]).map((player) => ({ ...player, sideIndex: 0 }));

    const sides = balanceSides(players, () => 0);

    expect(sides.map((side) => side.reduce((sum, player) => sum + player.skillLevel, 0))).toEqual([6, 6]);
  });

  it('reshuffles two players into the only split', () => {
    const players = createPlayers([3, 3]).map((player) => ({ ...player, sideIndex: player.id }));

    expect(getSideIds(balanceSides(players, Math.random))).toEqual([[0], [1]]);
  });
});
