import { buildRun } from '../../../test/run-fixtures';
import { advanceRun } from './run-timing';

describe('advanceRun', () => {
  it.each([
    ['2027-01-10T19:59:59Z', { status: 'open', isLive: false }],
    ['2027-01-10T20:00:00Z', { status: 'open', isLive: true }],
    ['2027-01-10T22:59:59Z', { status: 'open', isLive: true }],
    ['2027-01-10T23:00:00Z', { status: 'done', isLive: false }],
  ])('at %s gives a run that starts at 20:00 the state %j', (now, expectedState) => {
    expect(advanceRun(buildRun(), new Date(now))).toMatchObject(expectedState);
  });

  it('keeps a cancelled run cancelled after its end', () => {
    expect(advanceRun(buildRun({ status: 'cancelled' }), new Date('2027-01-11T00:00:00Z')).status).toBe('cancelled');
  });
});
