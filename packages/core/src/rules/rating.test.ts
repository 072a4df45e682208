import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateRatingDelta, calculateRatingRanges, isRatingProvisional, splitRatingDelta } from './rating';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };
const rating = fc.integer({ min: 0, max: 3000 });
const margin = fc.integer({ min: 1, max: 99 });
const increase = fc.integer({ min: 1, max: 500 });

describe('calculateRatingDelta', () => {
  it.each([
    [1000, 1000, 10, 21],
    [1000, 1000, 1, 17],
    [1000, 1000, 15, 24],
    [1000, 1000, 99, 24],
    [1184, 1212, 10, 23],
    [1000, 1400, 15, 44],
    [1400, 1000, 1, 3],
    [2000, 1000, 15, 0],
  ])('gives %i beating %i by %i a gain of %i', (winnerRating, loserRating, scoreMargin, expected) => {
    expect(calculateRatingDelta(winnerRating, loserRating, scoreMargin)).toBe(expected);
  });

  it('never gains less for a wider margin', () => {
    fc.assert(
      fc.property(rating, rating, margin, increase, (winner, loser, scoreMargin, extra) => {
        expect(calculateRatingDelta(winner, loser, scoreMargin + extra)).toBeGreaterThanOrEqual(
          calculateRatingDelta(winner, loser, scoreMargin),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never gains less against a stronger opponent', () => {
    fc.assert(
      fc.property(rating, rating, margin, increase, (winner, loser, scoreMargin, extra) => {
        expect(calculateRatingDelta(winner, loser + extra, scoreMargin)).toBeGreaterThanOrEqual(
          calculateRatingDelta(winner, loser, scoreMargin),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitRatingDelta', () => {
  it('separates the gain for the opponent from the gain for the margin', () => {
    expect(splitRatingDelta(1184, 1212, 10)).toEqual({ baseDelta: 17, marginDelta: 6 });
  });
});

describe('calculateRatingRanges', () => {
  it('spans the margins 1 to 15 for a win and for a loss', () => {
    expect(calculateRatingRanges(1000, 1400)).toEqual({ win: { min: 30, max: 44 }, loss: { min: 3, max: 4 } });
  });
});

describe('isRatingProvisional', () => {
  it.each([
    [2, 2, true],
    [2, 3, false],
  ])('for %i wins and %i losses is %s', (winCount, lossCount, expected) => {
    expect(isRatingProvisional({ winCount, lossCount })).toBe(expected);
  });
});
