export const MAX_SCORE = 99;

export const SIDES = ['a', 'b'] as const;
export type Side = (typeof SIDES)[number];

/** The points of each side. They are never equal. */
export type Score = Record<Side, number>;

export function getOppositeSide(side: Side): Side {
  return side === 'a' ? 'b' : 'a';
}

export function getWinningSide(score: Score): Side {
  return score.a > score.b ? 'a' : 'b';
}

export function getMargin(score: Score): number {
  return Math.abs(score.a - score.b);
}

/** Returns the score with the points of `firstSide` first, such as "21–11". */
export function formatScore(score: Score, firstSide: Side): string {
  return `${score[firstSide]}–${score[getOppositeSide(firstSide)]}`;
}

export function mapSides<Value>(getValue: (side: Side) => Value): Record<Side, Value> {
  return { a: getValue('a'), b: getValue('b') };
}
