import { calculateBoundingBoxes, convertToRadians, NEARBY_RADIUS_METERS, type Coordinates } from './geography';

// Cells are about 28 km square at every latitude, so a 10 km circle intersects at most four.
const CELL_DEGREES = 0.25;
const ROW_COUNT = 180 / CELL_DEGREES;

function getRowIndex(lat: number): number {
  return Math.min(ROW_COUNT - 1, Math.floor((lat + 90) / CELL_DEGREES));
}

function getColumnIndex(rowIndex: number, lng: number): number {
  const rowLat = (rowIndex + 0.5) * CELL_DEGREES - 90;
  const columnCount = Math.max(1, Math.floor((360 / CELL_DEGREES) * Math.cos(convertToRadians(rowLat))));
  return Math.min(columnCount - 1, Math.floor(((lng + 180) / 360) * columnCount));
}

export function getAreaCellId({ lat, lng }: Coordinates): string {
  const rowIndex = getRowIndex(lat);
  return `${rowIndex}-${getColumnIndex(rowIndex, lng)}`;
}

/** Returns the id of every cell that can contain a point within NEARBY_RADIUS_METERS of `center`. */
export function getNearbyAreaCellIds(center: Coordinates): string[] {
  const cellIds = new Set<string>();
  for (const box of calculateBoundingBoxes(center, NEARBY_RADIUS_METERS)) {
    for (let rowIndex = getRowIndex(box.south); rowIndex <= getRowIndex(box.north); rowIndex++) {
      const lastColumnIndex = getColumnIndex(rowIndex, box.east);
      for (let columnIndex = getColumnIndex(rowIndex, box.west); columnIndex <= lastColumnIndex; columnIndex++) {
        cellIds.add(`${rowIndex}-${columnIndex}`);
      }
    }
  }
  return [...cellIds];
}
