import { formatSlot } from './offer-texts';

describe('formatSlot', () => {
  it.each([
    ['2027-01-16T19:00:00Z', '2027-01-16T22:00:00Z', 'Sat 2–5 PM'],
    ['2027-01-10T16:30:00Z', '2027-01-10T19:00:00Z', 'Today 11:30 AM–2 PM'],
    ['2027-01-24T03:00:00Z', '2027-01-24T05:30:00Z', 'Jan 23, 10 PM–12:30 AM'],
  ])('formats %s to %s as %s', (from, to, expectedText) => {
    expect(formatSlot({ from, to }, 'America/New_York', new Date('2027-01-10T18:00:00Z'))).toBe(expectedText);
  });
});
