import { randomUUID } from 'node:crypto';
import { addCourt } from '../../src/features/courts/add-court';
import { updateCourt } from '../../src/features/courts/update-court';
import type { ServerContext } from '../../src/infrastructure/context';
import type { Viewer } from '../../src/infrastructure/session';

/** Invented courts in Philadelphia: name, latitude, longitude, hoop count and whether it is indoors. */
const DEMO_COURTS = [
  ['Riverside Park', 39.9808, -75.1632, 4, false],
  ['The Cage', 39.9722, -75.1568, 2, false],
  ['Lincoln Rec Center', 39.9872, -75.1738, 6, true],
  ['Foundry Yard', 39.9868, -75.1556, 2, false],
  ['Mural Courts', 39.9762, -75.1748, 4, false],
  ['Girard Blacktop', 39.9668, -75.1662, 2, false],
  ['Girard Middle School', 39.9664, -75.1651, 4, false],
  ['Poplar Street Hoops', 39.9672, -75.1644, 2, false],
  ['Diamond Street Park', 39.9941, -75.1648, 4, false],
  ['Old Brewery Gym', 39.9776, -75.1851, 2, true],
  ['Reservoir Courts', 39.9889, -75.1902, 6, false],
  ['Trolley Loop', 39.9611, -75.1795, 2, false],
  ['Museum Steps Half Court', 39.9641, -75.1771, 1, false],
  ['Viaduct Courts', 39.9598, -75.1561, 4, false],
  ['Liberty Lands', 39.9662, -75.1418, 2, false],
  ['Fishtown Fieldhouse', 39.9716, -75.1302, 4, true],
  ['Norris Square', 39.9826, -75.1349, 2, false],
  ['Under the El', 39.9902, -75.1241, 2, false],
  ['Lehigh Playground', 39.9962, -75.1478, 4, false],
  ['Tioga Heights', 40.0071, -75.1589, 2, false],
  ['Hunting Grounds', 40.0168, -75.1442, 8, false],
  ['Parkside Courts', 39.9771, -75.2121, 4, false],
  ['Mantua Community Gym', 39.9648, -75.1962, 4, true],
  ['Spruce Hill', 39.9532, -75.2094, 2, false],
  ['Cedar Park Hoops', 39.9478, -75.2219, 2, false],
  ['Locust Rooftop', 39.9489, -75.1668, 2, false],
  ['Seger Corner', 39.9436, -75.1588, 4, false],
  ['Point Breeze Rec', 39.9338, -75.1781, 6, true],
  ['Pier Courts', 39.9389, -75.1451, 4, false],
  ['Marconi South', 39.9162, -75.1722, 2, false],
] as const;

export type DemoCourtName = (typeof DEMO_COURTS)[number][0];

/** Returns the id of each demo court, and adds those that are missing. */
export async function loadDemoCourts(context: ServerContext, author: Viewer): Promise<Record<DemoCourtName, string>> {
  const entries: [DemoCourtName, string][] = [];
  for (const [name, lat, lng, hoopCount, isIndoor] of DEMO_COURTS) {
    const existing = await context.database
      .selectFrom('courts')
      .select('id')
      .where((where) => where.and({ lat, lng }))
      .executeTakeFirst();
    const courtId = existing?.id ?? randomUUID();
    entries.push([name, courtId]);
    if (existing) continue;
    await addCourt(context, author, { id: courtId, name, lat, lng, hoopCount, isIndoor });
    if (hoopCount < 4) continue;
    const accessNotes = isIndoor ? 'Sign in at the front desk. Open gym from 4 PM.' : 'Gate is open until 10 PM.';
    await updateCourt(context, { courtId, hasLights: true, surface: isIndoor ? 'wood' : 'asphalt', accessNotes });
  }
  return Object.fromEntries(entries) as Record<DemoCourtName, string>;
}
