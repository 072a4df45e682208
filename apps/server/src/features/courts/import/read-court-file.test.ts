import { describe, expect } from 'vitest';
import { buildPitch, importFeatures, importFile, listStoredCourts } from '../../../../test/court-import';
import { it } from '../../../../test/fixtures';

const PENA_PARK = { name: 'Peña Park', lat: 40.5, lng: -73.25 };

describe('import formats', () => {
  it.for([
    ['plain CSV', 'name,lat,lng\nPeña Park,40.5,-73.25\n'],
    ['upper-case synonyms', 'NAME, Latitude ,LONGITUDE\nPeña Park,40.5,-73.25'],
    ['a byte order mark and CRLF', '\ufeffname,lat,lon\r\nPeña Park,40.5,-73.25\r\n'],
    ['semicolons and decimal commas', 'name;lat;lng\nPeña Park;40,5;-73,25\n'],
    ['tabs', 'name\tlat\tlng\nPeña Park\t40.5\t-73.25\n'],
    ['a title and empty rows', 'Courts, 2027\n\nname,lat,lng\n,,\nPeña Park,40.5,-73.25\n\n'],
    ['hemisphere letters', 'name,lat,lng\nPeña Park,40.5° N,73.25° W\n'],
    ['full-width digits', 'name,lat,lng\nPeña Park,４０．５,－７３．２５\n'],
    ['HTML tags and NUL padding', 'name,lat,lng\n<b>Peña Park</b>\0\0,40.5,-73.25\n'],
    ['an HTML entity and extra spaces', 'name,lat,lng\n Pe&ntilde;a   Park , 40.5 , −73.25\n'],
  ])('reads %s', async ([, content], { server }) => {
    await importFile(server, 'courts.csv', content);

    expect(await listStoredCourts(server)).toMatchObject([PENA_PARK]);
  });

  it('reads a JSON array whose numbers are strings', async ({ server }) => {
    await importFile(server, 'courts.json', '[{"Name":"Peña Park","lat":"40.5","lon":"-73.25","Hoops":"4"}]');

    expect(await listStoredCourts(server)).toMatchObject([{ ...PENA_PARK, hoopCount: 4 }]);
  });

  it('reads the columns that the options select', async ({ server }) => {
    const options = { nameColumn: 'site', latColumn: 'Y', lngColumn: 'X' };

    await importFile(server, 'courts.csv', 'name,Site,x,y\nBronx,Peña Park,-73.25,40.5\n', options);

    expect(await listStoredCourts(server)).toMatchObject([PENA_PARK]);
  });

  it('reads the encoding that the options select', async ({ server }) => {
    const content = Buffer.from('name,lat,lng\nPeña Park,40.5,-73.25\n', 'utf16le');

    await importFile(server, 'courts.csv', content, { encoding: 'utf-16le' });

    expect(await listStoredCourts(server)).toMatchObject([PENA_PARK]);
  });

  it('positions a polygon at its centroid', async ({ server }) => {
    const ring = JSON.parse('[[10, 50], [10.0002, 50], [10.0002, 50.0004], [10, 50.0004], [10, 50]]');

    await importFeatures(server, [{ ...buildPitch(0), geometry: { type: 'Polygon', coordinates: [ring] } }]);

    expect(await listStoredCourts(server)).toMatchObject([{ lat: 50.0002, lng: 10.0001, timeZone: 'Europe/Berlin' }]);
  });

  it('imports unnamed courts when the options state that there are no names', async ({ server }) => {
    await importFile(server, 'courts.csv', 'id,lat,lng\n7,40.5,-73.25\n', { nameColumn: false });

    expect(await listStoredCourts(server)).toMatchObject([{ name: null }]);
  });
});

describe('an unreadable file', () => {
  it.for([
    ['courts.csv', '', 'the file is empty'],
    ['courts.csv', 'name,lat,lng\n', 'the file has no records'],
    ['courts.csv', 'name,y,x\nA Park,1,2\n', 'no column is named lat or latitude. The columns are "name", "y", "x"'],
    ['courts.csv', 'site,lat,lng\nA Park,1,2\n', 'Select one with --name-column'],
    ['courts.csv', 'name,lat,lng,Lat\nA Park,1,2,3\n', 'two columns are named lat'],
    ['courts.csv', 'name,lat,lng\nA Park,1,2\n"B Park,3,4\n', 'row 3 is not valid CSV'],
    ['courts.csv', Buffer.from('name,lat,lng\nPeña Park,1,2\n', 'latin1'), 'the file is not utf-8 text'],
    ['courts.json', '[{"name":"A Park","lat":1,"lng":2},', 'Invalid JSON'],
    ['courts.json', '{"courts":[]}', 'must be a GeoJSON FeatureCollection or an array of records'],
    ['courts.json', '[1, null]', 'the file has no records'],
    ['courts.xlsx', 'PK', 'the extension must be'],
  ])('%s with %j is refused: %s', async ([fileName, content, cause], { server }) => {
    await expect(importFile(server, fileName, content)).rejects.toThrow(cause);

    expect(await listStoredCourts(server)).toEqual([]);
  });
});
