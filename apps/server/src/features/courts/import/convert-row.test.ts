import { describe, expect } from 'vitest';
import { buildPitch, importFeatures, importFile, listStoredCourts } from '../../../../test/court-import';
import { createTestPlayer } from '../../../../test/factories/players';
import { it } from '../../../../test/fixtures';

describe('OpenStreetMap tags', () => {
  it.for([
    [{}, { name: null, hoopCount: null, isIndoor: null, hasLights: null, surface: null, accessNotes: '' }],
    [{ hoops: '2' }, { hoopCount: 2 }],
    [{ indoor: 'yes' }, { isIndoor: true }],
    [{ indoor: 'no' }, { isIndoor: false }],
    [{ building: 'sports_hall' }, { isIndoor: true }],
    [{ building: 'roof' }, { isIndoor: null }],
    [{ lit: 'yes' }, { hasLights: true }],
    [{ lit: 'no' }, { hasLights: false }],
    [{ lit: 'sunset-22:00' }, { hasLights: true }],
    [{ surface: 'asphalt' }, { surface: 'asphalt' }],
    [{ surface: 'tartan' }, { surface: 'rubber' }],
    [{ surface: 'paved' }, { surface: null }],
    [{ access: 'permit' }, { accessNotes: 'A permit is needed.' }],
    [{ fee: 'yes', opening_hours: 'Mo-Fr 08:00-20:00' }, { accessNotes: 'There’s a fee. Hours: Mo-Fr 08:00-20:00.' }],
    [{ sport: 'soccer;basketball', name: 'Kingdome' }, { name: 'Kingdome' }],
  ])('%j gives %j', async ([tags, expectedCourt], { server }) => {
    await importFeatures(server, [buildPitch(0, tags)]);

    expect(await listStoredCourts(server)).toMatchObject([expectedCourt]);
  });

  it.for([
    [{ sport: 'tennis' }, 'otherSport', 'the sport is "tennis"'],
    [{ sport: '' }, 'otherSport', 'no sport is stated'],
    [{ access: 'private' }, 'private', 'access is "private"'],
    [{ access: 'no' }, 'private', 'access is "no"'],
  ])('%j skips the row', async ([tags, category, reason], { server }) => {
    const result = await importFeatures(server, [buildPitch(0, tags)]);

    expect(result).toMatchObject({ courtRows: [], skippedRows: [{ rowNumber: 1, category, reason }] });
  });

  it.for([
    [{ hoops: '40' }, 'ignored "40", which is not a hoop count from 1 to 12'],
    [{ indoor: 'sometimes' }, 'ignored "sometimes", which is not yes or no for indoor'],
    [{ name: 'A' }, 'ignored "A", which is not a name of 2 to 80 characters without profanity'],
    [{ name: 'Fuck Park' }, 'ignored "Fuck Park", which is not a name of 2 to 80 characters without profanity'],
    [{ opening_hours: 'x'.repeat(300) }, 'ignored the access notes, which are too long or unreadable'],
  ])('%j imports the court with a warning', async ([tags, warning], { server }) => {
    const result = await importFeatures(server, [buildPitch(0, tags)]);

    expect(result.courtRows).toMatchObject([{ warnings: [warning] }]);
  });
});

describe('invalid positions', () => {
  it.for([
    ['Odd Park,,-73.9', 'the latitude or the longitude is missing'],
    ['Odd Park,north,-73.9', 'coordinates must be decimal degrees, received "north", "-73.9"'],
    ['Odd Park,0,0', 'coordinates 0, 0 stand for a missing position'],
    ['Odd Park,91,-73.9', 'latitude must be within ±90 and longitude within ±180, received 91, -73.9'],
    ['Odd Park,40.9,73.9', '40.9, 73.9 is far from the other rows and probably means 40.9, -73.9'],
    ['Odd Park,-73.9,40.9', '-73.9, 40.9 is far from the other rows and probably means 40.9, -73.9'],
    ['Park, 12,40.9,-73.9', 'the row has 4 cells and the header has 3; quote values that contain the delimiter'],
  ])('skips %s', async ([line, reason], { server }) => {
    const content = `name,lat,lng\nElm Park,40.7,-73.9\nOak Park,40.8,-73.9\n${line}\n`;

    const result = await importFile(server, 'courts.csv', content);

    expect(result.skippedRows).toEqual([{ rowNumber: 4, category: 'invalid', reason }]);
  });

  it('keeps a court in a distant city', async ({ server }) => {
    const content = 'name,lat,lng\nElm Park,40.7,-73.9\nOak Park,40.8,-73.9\nYoyogi Park,35.67,139.69\n';

    const result = await importFile(server, 'courts.csv', content);

    expect(result.courtRows).toHaveLength(3);
  });

  it('skips a feature whose coordinates are not numbers', async ({ server }) => {
    const geometry = { type: 'Point', coordinates: ['a', 'b'] };

    const result = await importFeatures(server, [{ ...buildPitch(0), geometry }]);

    expect(result.skippedRows).toMatchObject([{ category: 'invalid' }]);
  });
});

describe('attribution', () => {
  it.for([
    [undefined, '© OpenStreetMap contributors, ODbL'],
    ['City parks office', 'City parks office'],
    ['', null],
  ])('option %j shows %j on the page of an OpenStreetMap court', async ([attribution, expected], { server }) => {
    const player = await createTestPlayer(server);
    await importFeatures(server, [buildPitch(0)], { attribution });
    const [{ id: courtId }] = await listStoredCourts(server);

    const { court } = await player.call('getCourtPage', { courtId });

    expect(court.attribution).toBe(expected);
  });

  it('is absent by default for another source', async ({ server }) => {
    await importFile(server, 'courts.csv', 'name,lat,lng\nElm Park,40.7,-73.9\n');

    expect(await listStoredCourts(server)).toMatchObject([{ attribution: null }]);
  });
});
