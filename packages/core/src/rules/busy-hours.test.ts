import { describe, expect, it } from 'vitest';
import { calculateBusyHours } from './busy-hours';

const TODAY = '2027-01-17';

/** One count at 6 PM on each day from Sunday 3 January. */
function createDailyCounts(playerCounts) {
  return playerCounts.map((playerCount, index) => ({
    localDate: `2027-01-${String(3 + index).padStart(2, '0')}`,
    localHour: 18,
    playerCount,
  }));
}

describe('calculateBusyHours', () => {
  it('averages the same weekday and hour', () => {
    expect(calculateBusyHours(createDailyCounts([10, 3, 3, 3, 3, 3, 3, 5]), TODAY)[0][18]).toBe(7.5);
  });

  it('counts a day without a row as zero players', () => {
    expect(calculateBusyHours(createDailyCounts([3, 8, 3, 3, 3, 3, 3, 3]), TODAY)[1][18]).toBe(4);
  });

  it('returns null when no day had three players at once', () => {
    expect(calculateBusyHours(createDailyCounts(Array(14).fill(2)), TODAY)).toBeNull();
  });

  it.for([
    ['2027-01-10', false],
    ['2027-01-11', true],
    ['2027-02-28', true],
    ['2027-03-01', false],
  ])('with counts from 3 to 10 January has data on %s: %s', ([today, hasData]) => {
    expect(calculateBusyHours(createDailyCounts(Array(8).fill(3)), today) !== null).toBe(hasData);
  });
});
