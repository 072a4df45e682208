import { randomUUID } from 'node:crypto';
import type { TestPlayer } from './players';

/** The position of the preview's location stand-in. */
export const TEST_POSITION = { lat: 39.9776, lng: -75.165 };

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export function getPositionNorth(distanceMeters: number) {
  return { lat: TEST_POSITION.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng: TEST_POSITION.lng };
}

export function createTestCourt(player: TestPlayer, overrides = {}) {
  return player.call('addCourt', {
    id: randomUUID(),
    name: 'Riverside Park',
    ...TEST_POSITION,
    hoopCount: 2,
    isIndoor: false,
    ...overrides,
  });
}
