import { calculateDistanceMeters, type Coordinates } from '@streetball/core/rules/geography';
import { partitionRows, type CourtRow, type RowPartition, type SkippedRow } from './import-result';

const MIN_ROW_COUNT = 3;
const LOCAL_RADIUS_METERS = 100_000;
const OUTLIER_DISTANCE_METERS = 1_000_000;

/** Ties between two middle values resolve to the upper one, so that the median is a value of the file. */
function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

function checkRow(row: CourtRow, center: Coordinates): CourtRow | SkippedRow {
  const { lat, lng } = row.court;
  if (calculateDistanceMeters(row.court, center) < OUTLIER_DISTANCE_METERS) return row;
  const correction = [
    { lat, lng: -lng },
    { lat: -lat, lng },
    { lat: lng, lng: lat },
  ].find((position) => calculateDistanceMeters(position, center) <= LOCAL_RADIUS_METERS);
  if (!correction) return row;
  const reason = `${lat}, ${lng} is far from the other rows and probably means ${correction.lat}, ${correction.lng}`;
  return { rowNumber: row.rowNumber, category: 'invalid', reason };
}

/** Skips a distant row that would be near the median position with one sign changed or its coordinates swapped. */
export function skipMirroredRows(rows: CourtRow[]): RowPartition {
  if (rows.length < MIN_ROW_COUNT) return partitionRows(rows);
  const center = {
    lat: calculateMedian(rows.map((row) => row.court.lat)),
    lng: calculateMedian(rows.map((row) => row.court.lng)),
  };
  return partitionRows(rows.map((row) => checkRow(row, center)));
}
