import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAreaCellId, getNearbyAreaCellIds } from './area-grid';
import { calculateBoundingBoxes, calculateDistanceMeters, roundCoordinates, wrapLongitude } from './geography';

describe('calculateDistanceMeters', () => {
  it.each([
    ['one point', { lat: 40.8, lng: -73.9 }, { lat: 40.8, lng: -73.9 }, 0],
    ['one degree of latitude', { lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111_195],
    ['the antimeridian', { lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }, 1112],
  ])('measures across %s', (_, from, to, expected) => {
    expect(Math.round(calculateDistanceMeters(from, to))).toBe(expected);
  });
});

describe('calculateBoundingBoxes', () => {
  it('splits at the antimeridian', () => {
    expect(calculateBoundingBoxes({ lat: 0, lng: 179.99 }, 10_000)).toMatchObject([{ east: 180 }, { west: -180 }]);
  });

  it('covers every longitude at a pole', () => {
    expect(calculateBoundingBoxes({ lat: 89.99, lng: 0 }, 10_000)).toMatchObject([{ west: -180, east: 180 }]);
  });
});

describe('roundCoordinates', () => {
  it('keeps three decimal places', () => {
    expect(roundCoordinates({ lat: 40.82946, lng: -73.93618 })).toEqual({ lat: 40.829, lng: -73.936 });
  });
});

describe('getNearbyAreaCellIds', () => {
  it('includes the cell of every point within 10 km', () => {
    const createDouble = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(createDouble(89.8), createDouble(180), createDouble(0.1), createDouble(0.2), (lat, lng, dy, dx) => {
        const point = { lat: lat + dy, lng: wrapLongitude(lng + dx) };
        fc.pre(calculateDistanceMeters({ lat, lng }, point) <= 10_000);
        expect(getNearbyAreaCellIds({ lat, lng })).toContain(getAreaCellId(point));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
