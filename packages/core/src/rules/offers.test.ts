import { describe, expect, it } from 'vitest';
import { getMatchupOutlook, getRematchSlots, getStartTimeOptions } from './offers';

describe('getStartTimeOptions', () => {
  const slot = { from: '2027-01-10T20:00:00.000Z', to: '2027-01-10T21:30:00.000Z' };

  it.each([
    ['19:50', ['20:00', '20:30', '21:00']],
    ['20:00', ['20:15', '20:30', '21:00']],
    ['20:20', ['20:30', '21:00']],
    ['21:14', ['21:15']],
    ['21:15', []],
  ])('at %s suggests %j', (time, expectedTimes) => {
    const options = getStartTimeOptions(slot, new Date(`2027-01-10T${time}:00Z`));

    expect(options.map((option) => option.slice(11, 16))).toEqual(expectedTimes);
  });
});

describe('getMatchupOutlook', () => {
  it.each([
    [949, 'favored'],
    [950, 'even'],
    [1050, 'even'],
    [1051, 'tough'],
  ])('rates an opponent of %i as %s for a rating of 1000', (opponentRating, expectedOutlook) => {
    expect(getMatchupOutlook(1000, opponentRating)).toBe(expectedOutlook);
  });
});

describe('getRematchSlots', () => {
  const getStarts = (scheduledAt, now) =>
    getRematchSlots(new Date(scheduledAt), 'America/New_York', new Date(now)).map((slot) => slot.from);

  it('keeps the local time across a daylight-saving change', () => {
    expect(getStarts('2027-03-01T23:00:00Z', '2027-03-12T15:00:00Z')).toEqual([
      '2027-03-13T23:00:00.000Z',
      '2027-03-14T22:00:00.000Z',
      '2027-03-15T22:00:00.000Z',
    ]);
  });

  it('starts at the next quarter hour just after a match', () => {
    expect(getStarts('2027-01-10T21:00:00Z', '2027-01-10T21:35:00Z')[0]).toBe('2027-01-10T21:45:00.000Z');
  });

  it('has no immediate slot before the start of a cancelled match', () => {
    expect(getStarts('2027-01-11T05:30:00Z', '2027-01-11T04:30:00Z')).toEqual([
      '2027-01-11T05:30:00.000Z',
      '2027-01-12T05:30:00.000Z',
      '2027-01-13T05:30:00.000Z',
    ]);
  });
});
