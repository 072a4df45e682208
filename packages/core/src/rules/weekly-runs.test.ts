import { describe, expect, it } from 'vitest';
import { calculateOccurrenceStart } from './weekly-runs';

describe('calculateOccurrenceStart', () => {
  it.for([
    [1, '2027-03-14T07:30:00.000Z'],
    [2, '2027-03-21T06:30:00.000Z'],
  ])('starts week %i of a 2:30 AM series at %s, around the skipped hour', ([weekIndex, expectedStart]) => {
    const start = calculateOccurrenceStart(new Date('2027-03-07T07:30:00Z'), weekIndex, 'America/New_York');

    expect(start.toISOString()).toBe(expectedStart);
  });
});
