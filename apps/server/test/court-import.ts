import { importCourts } from '../src/features/courts/import/import-courts';
import { createQueryContext } from '../src/infrastructure/context';
import { getPositionNorth } from './factories/courts';
import { writeTemporaryFile } from './temporary-files';
import type { TestServer } from './test-server';

export async function importFile(server: TestServer, fileName: string, content: string | Buffer, options = {}) {
  return importCourts(createQueryContext(server.context), await writeTemporaryFile(fileName, content), {
    encoding: 'utf-8',
    isDryRun: false,
    onProgress: () => undefined,
    ...options,
  });
}

export function importFeatures(server: TestServer, features: object[], options = {}) {
  return importFile(server, 'courts.geojson', JSON.stringify({ type: 'FeatureCollection', features }), options);
}

/** An OpenStreetMap basketball pitch `distanceMeters` north of TEST_POSITION. */
export function buildPitch(distanceMeters: number, tags = {}) {
  const { lat, lng } = getPositionNorth(distanceMeters);
  const properties = { leisure: 'pitch', sport: 'basketball', ...tags };
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

/** From south to north. */
export function listStoredCourts(server: TestServer) {
  return server.database.selectFrom('courts').selectAll().orderBy('lat').orderBy('name').execute();
}
