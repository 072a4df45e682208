export const FORMATS = ['1v1', '3v3'] as const;
export type Format = (typeof FORMATS)[number];

export const INITIAL_RATING = 1000;
/** A rating is provisional below this number of confirmed matches. */
export const ESTABLISHED_MATCH_COUNT = 5;
/** A wider margin counts as this one. */
export const MAX_COUNTED_MARGIN = 15;

const K_FACTOR = 32;
const RATING_SCALE = 400;
const MARGIN_DIVISOR = 30;
const MIN_MARGIN = 1;

/** The magnitudes of a rating change, from the narrowest margin to the widest. */
export interface RatingDeltaRange {
  min: number;
  max: number;
}

function calculateWinProbability(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / RATING_SCALE));
}

/** Returns what the winner gains. The loser's change is its negation. */
export function calculateRatingDelta(winnerRating: number, loserRating: number, margin: number): number {
  const marginMultiplier = 1 + Math.min(margin, MAX_COUNTED_MARGIN) / MARGIN_DIVISOR;
  return Math.round(K_FACTOR * marginMultiplier * (1 - calculateWinProbability(winnerRating, loserRating)));
}

/** Splits the winner's gain into the part that the ratings alone give and the part that the margin adds. */
export function splitRatingDelta(
  winnerRating: number,
  loserRating: number,
  margin: number,
): { baseDelta: number; marginDelta: number } {
  const baseDelta = calculateRatingDelta(winnerRating, loserRating, 0);
  return { baseDelta, marginDelta: calculateRatingDelta(winnerRating, loserRating, margin) - baseDelta };
}

function calculateDeltaRange(winnerRating: number, loserRating: number): RatingDeltaRange {
  return {
    min: calculateRatingDelta(winnerRating, loserRating, MIN_MARGIN),
    max: calculateRatingDelta(winnerRating, loserRating, MAX_COUNTED_MARGIN),
  };
}

/** What a competitor with `rating` gains by a win and drops by a loss. Both ranges are non-negative. */
export function calculateRatingRanges(
  rating: number,
  opponentRating: number,
): { win: RatingDeltaRange; loss: RatingDeltaRange } {
  return { win: calculateDeltaRange(rating, opponentRating), loss: calculateDeltaRange(opponentRating, rating) };
}

export function isRatingProvisional({ winCount, lossCount }: { winCount: number; lossCount: number }): boolean {
  return winCount + lossCount < ESTABLISHED_MATCH_COUNT;
}
