import { formatDayAndTime, formatDuration } from './time';
import { convertToInstant } from './wall-clock';

describe('formatDayAndTime', () => {
  it.each([
    ['2027-01-11T00:30:00Z', 'America/New_York', 'Today, 7:30 PM'],
    ['2027-01-11T05:00:00Z', 'America/New_York', 'Tomorrow, 12:00 AM'],
    ['2027-01-11T03:00:00Z', 'Asia/Tokyo', 'Today, 12:00 PM'],
    ['2027-01-16T15:05:00Z', 'America/New_York', 'Sat, 10:05 AM'],
    ['2027-01-17T15:00:00Z', 'America/New_York', 'Jan 17, 10:00 AM'],
  ])('formats %s in %s as %s', (instant, timeZone, expected) => {
    expect(formatDayAndTime(instant, timeZone, new Date('2027-01-10T18:00:00Z'))).toBe(expected);
  });
});

describe('convertToInstant', () => {
  it.each([
    ['2027-03-13', '19:00', 'America/New_York', '2027-03-14T00:00:00.000Z'],
    ['2027-03-14', '04:00', 'America/New_York', '2027-03-14T08:00:00.000Z'],
    ['2027-11-07', '19:00', 'America/New_York', '2027-11-08T00:00:00.000Z'],
    ['2027-01-10', '00:00', 'Asia/Kathmandu', '2027-01-09T18:15:00.000Z'],
  ])('converts %s %s in %s', (date, time, timeZone, expected) => {
    expect(convertToInstant({ date, time }, timeZone)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [10, '1 min'],
    [78 * 60, '1 h 18 min'],
    [2 * 3600, '2 h'],
    [31 * 3600, '31 h'],
    [72 * 3600, '3 days'],
  ])('formats %i s as %s', (seconds, expected) => {
    expect(formatDuration(seconds * 1000)).toBe(expected);
  });
});
