import type { CourtSummary } from '@streetball/core/contract/courts';
import type { Coordinates } from '@streetball/core/rules/geography';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import {
  buildDistanceSql,
  buildWithinCircleSql,
  buildWithinRadiusSql,
  formatBoundingBoxes,
} from '../../infrastructure/database/geography-sql';
import { defineStatement, type Placeholders, type Statement } from '../../infrastructure/database/statement';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary, type CourtSummaryRow } from './court-queries';

const COURT_COORDINATES = { lat: 'courts.lat', lng: 'courts.lng' };

interface NearestCourtValues extends Coordinates {
  radiusMeters: number;
  maxCount: number;
  firstBox: string;
  secondBox: string;
}

export function buildCourtWithinRadiusSql(center: Coordinates, radiusMeters: number): RawBuilder<boolean> {
  return buildWithinRadiusSql(COURT_COORDINATES, center, radiusMeters);
}

export function buildCourtDistanceSql(center: Coordinates): RawBuilder<number> {
  return buildDistanceSql(COURT_COORDINATES, center);
}

function defineNearestCourtStatement(
  boxNames: ('firstBox' | 'secondBox')[],
): Statement<NearestCourtValues, CourtSummaryRow> {
  return defineStatement((builder, values: Placeholders<NearestCourtValues>) =>
    builder
      .selectFrom('courts')
      .select(COURT_SUMMARY_COLUMNS)
      .where(
        buildWithinCircleSql(
          COURT_COORDINATES,
          values,
          boxNames.map((name) => values[name]),
        ),
      )
      .where('hiddenAt', 'is', null)
      .orderBy(buildDistanceSql(COURT_COORDINATES, values))
      .limit(values.maxCount),
  );
}

const selectCourtsInOneBox = defineNearestCourtStatement(['firstBox']);
const selectCourtsInTwoBoxes = defineNearestCourtStatement(['firstBox', 'secondBox']);

/** Nearest first. */
export async function findCourtsWithinRadius(
  database: Database,
  { lat, lng }: Coordinates,
  radiusMeters: number,
  maxCount: number,
): Promise<CourtSummary[]> {
  const [firstBox = '', secondBox = ''] = formatBoundingBoxes({ lat, lng }, radiusMeters);
  const selectCourts = secondBox === '' ? selectCourtsInOneBox : selectCourtsInTwoBoxes;
  const rows = await selectCourts(database, { lat, lng, radiusMeters, maxCount, firstBox, secondBox });
  return rows.map(mapCourtSummary);
}
