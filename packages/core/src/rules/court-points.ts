export const COURT_WINDOW_DAY_COUNT = 90;
export const COUNTED_RESULT_COUNT = 10;
export const WIN_POINTS = 3;
const HIGHER_RATED_OPPONENT_POINTS = 1;

/** Returns the court points of each player on the winning side. A loss earns none. */
export function calculateWinPoints(winnerRating: number, loserRating: number): number {
  return WIN_POINTS + (loserRating > winnerRating ? HIGHER_RATED_OPPONENT_POINTS : 0);
}

/** Drawing level is enough, because points come from a win and a tie goes to the most recent win. */
export function calculateCrownGap(points: number, crownPoints: number): number {
  return Math.max(crownPoints - points, 1);
}
