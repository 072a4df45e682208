import { describe, expect, it } from 'vitest';
import { hasReachedAge } from './age';

describe('hasReachedAge', () => {
  it.each([
    ['America/New_York', '2027-01-10T04:59:59Z', false],
    ['America/New_York', '2027-01-10T05:00:00Z', true],
    ['Asia/Tokyo', '2027-01-09T14:59:59Z', false],
    ['Asia/Tokyo', '2027-01-09T15:00:00Z', true],
  ])('changes at local midnight in %s (%s: %s)', (timeZone, now, expected) => {
    expect(hasReachedAge('2011-01-10', 16, timeZone, new Date(now))).toBe(expected);
  });

  it.each([
    ['2025-02-28T23:59:59Z', false],
    ['2025-03-01T00:00:00Z', true],
  ])('counts 29 February as 1 March in a common year (%s: %s)', (now, expected) => {
    expect(hasReachedAge('2012-02-29', 13, 'UTC', new Date(now))).toBe(expected);
  });

  it('keeps 29 February in a leap year', () => {
    expect(hasReachedAge('2012-02-29', 16, 'UTC', new Date('2028-02-29T00:00:00Z'))).toBe(true);
  });
});
