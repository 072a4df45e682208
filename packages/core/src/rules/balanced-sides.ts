export const MIN_BALANCED_PLAYER_COUNT = 2;

const TARGET_SIDE_SIZE = 5;

/** A rating difference of 200 predicts about three wins in four, which is taken as one skill level. */
const RATING_POINTS_PER_SKILL_LEVEL = 200;

interface SidePlayer {
  skillLevel: number;
  rating: number;
  /** The player's side in the current split. */
  sideIndex: number | null;
}

function calculateAverageStrength(players: SidePlayer[]): number {
  const total = players.reduce(
    (sum, player) => sum + player.skillLevel * RATING_POINTS_PER_SKILL_LEVEL + player.rating,
    0,
  );
  return total / players.length;
}

function isCurrentSplit(sides: SidePlayer[][]): boolean {
  const sideIndexes = sides.map((side) => side[0]?.sideIndex ?? null);
  // After a whole side has left, every player has the same index, and any split is a new one.
  if (sideIndexes.includes(null) || new Set(sideIndexes).size < sides.length) return false;
  return sides.every((side, index) => side.every((player) => player.sideIndex === sideIndexes[index]));
}

/** The current split has an infinite cost, so that a reshuffle never returns it while another exists. */
function calculateCost(sides: SidePlayer[][]): number {
  if (isCurrentSplit(sides)) return Infinity;
  const overallStrength = calculateAverageStrength(sides.flat());
  return sides.reduce((sum, side) => sum + (calculateAverageStrength(side) - overallStrength) ** 2, 0);
}

function partitionRandomly<Player>(players: Player[], sideCount: number, getRandom: () => number): Player[][] {
  const shuffledPlayers = players
    .map((player) => ({ player, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ player }) => player);
  return Array.from({ length: sideCount }, (_, sideIndex) =>
    shuffledPlayers.filter((_player, index) => index % sideCount === sideIndex),
  );
}

function swapPlayers<Player>(sides: Player[][], first: Player, second: Player): Player[][] {
  const getReplacement = (player: Player): Player => {
    if (player === first) return second;
    return player === second ? first : player;
  };
  return sides.map((side) => side.map(getReplacement));
}

function findImprovingSwap<Player extends SidePlayer>(sides: Player[][]): Player[][] | null {
  const cost = calculateCost(sides);
  for (const [sideIndex, side] of sides.entries()) {
    const opponents = sides.slice(sideIndex + 1).flat();
    for (const player of side) {
      const swaps = opponents.map((opponent) => swapPlayers(sides, player, opponent));
      const improvingSwap = swaps.find((swappedSides) => calculateCost(swappedSides) < cost);
      if (improvingSwap) return improvingSwap;
    }
  }
  return null;
}

/**
 * Splits the players at random into two or more sides of about five, whose sizes differ by at most one, then swaps pairs
 * until no swap brings the sides' average strengths closer. `getRandom` returns a number in [0, 1).
 */
export function balanceSides<Player extends SidePlayer>(players: Player[], getRandom: () => number): Player[][] {
  const sideCount = Math.max(2, Math.round(players.length / TARGET_SIDE_SIZE));
  let sides = partitionRandomly(players, sideCount, getRandom);
  for (let swap = findImprovingSwap(sides); swap; swap = findImprovingSwap(sides)) sides = swap;
  return sides;
}
