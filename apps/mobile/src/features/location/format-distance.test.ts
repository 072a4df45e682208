import { formatDistance, formatPreciseDistance } from './format-distance';

describe('formatDistance', () => {
  it.each([
    [20, 'kilometers', '<0.1 km'],
    [1140, 'kilometers', '1.1 km'],
    [12_400, 'kilometers', '12 km'],
    [3219, 'miles', '2.0 mi'],
  ] as const)('formats %i m in %s as %s', (distanceMeters, unit, expectedText) => {
    expect(formatDistance(distanceMeters, unit)).toBe(expectedText);
  });
});

describe('formatPreciseDistance', () => {
  it.each([
    [799, 'kilometers', '799 m'],
    [800, 'kilometers', '0.8 km'],
    [300, 'miles', '984 ft'],
  ] as const)('formats %i m in %s as %s', (distanceMeters, unit, expectedText) => {
    expect(formatPreciseDistance(distanceMeters, unit)).toBe(expectedText);
  });
});
