import { areCourtNamesSimilar, DUPLICATE_COURT_RADIUS_METERS } from '@streetball/core/rules/court-names';
import {
  calculateDistanceMeters,
  convertToRadians,
  EARTH_RADIUS_METERS,
  type Coordinates,
} from '@streetball/core/rules/geography';

const CELL_METERS = 2 * DUPLICATE_COURT_RADIUS_METERS;
// Exceeds the number of cells along one axis, so that the three cell indexes are the digits of one safe integer.
const CELL_KEY_BASE = 2 ** 17;

interface IndexedCourt extends Coordinates {
  name: string | null;
}

interface CourtIndex<Court> {
  addCourt: (court: Court) => void;
  /** Returns the nearest court that the duplicate rule equates with `court`. */
  findDuplicate: (court: IndexedCourt) => Court | undefined;
}

/**
 * Returns the keys of the cells within `radiusMeters` of a position. Cells are cubes in Earth-centred Cartesian
 * coordinates, which need no special case at the poles or the antimeridian.
 */
function getCellKeys(position: Coordinates, radiusMeters: number): number[] {
  const lat = convertToRadians(position.lat);
  const lng = convertToRadians(position.lng);
  const unitVector = [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  let keys = [0];
  for (const component of unitVector) {
    const bounds = [-radiusMeters, radiusMeters].map((offset) => component * EARTH_RADIUS_METERS + offset);
    const cellIndexes = [...new Set(bounds.map((bound) => Math.floor(bound / CELL_METERS)))];
    keys = keys.flatMap((key) => cellIndexes.map((cellIndex) => key * CELL_KEY_BASE + cellIndex));
  }
  return keys;
}

/** An in-memory spatial index, so that the time to find all duplicates is linear in the number of courts. */
export function createCourtIndex<Court extends IndexedCourt>(): CourtIndex<Court> {
  const courtsByCell = new Map<number, Court[]>();
  return {
    addCourt(court) {
      for (const key of getCellKeys(court, 0)) courtsByCell.set(key, (courtsByCell.get(key) ?? []).concat(court));
    },
    findDuplicate(court) {
      return getCellKeys(court, DUPLICATE_COURT_RADIUS_METERS)
        .flatMap((key) => courtsByCell.get(key) ?? [])
        .map((neighbor) => ({ neighbor, distanceMeters: calculateDistanceMeters(court, neighbor) }))
        .filter(({ distanceMeters }) => distanceMeters <= DUPLICATE_COURT_RADIUS_METERS)
        .sort((first, second) => first.distanceMeters - second.distanceMeters)
        .find(({ neighbor }) => areCourtNamesSimilar(court.name, neighbor.name))?.neighbor;
    },
  };
}
