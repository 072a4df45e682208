import { describe, expect, it } from 'vitest';
import { calculateCrownGap, calculateWinPoints } from './court-points';

describe('calculateWinPoints', () => {
  it.each([
    [999, 3],
    [1000, 3],
    [1001, 4],
  ])('gives a winner rated 1000 against %i %i points', (loserRating, expected) => {
    expect(calculateWinPoints(1000, loserRating)).toBe(expected);
  });
});

describe('calculateCrownGap', () => {
  it.each([
    [24, 7],
    [30, 1],
    [31, 1],
  ])('from %i points to a holder with 31 is %i', (points, expected) => {
    expect(calculateCrownGap(points, 31)).toBe(expected);
  });
});
