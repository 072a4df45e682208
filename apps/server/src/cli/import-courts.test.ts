import { describe, expect } from 'vitest';
import { runAdminCommand } from '../../test/admin-command';
import { it } from '../../test/fixtures';
import { writeTemporaryFile } from '../../test/temporary-files';

describe('import-courts', () => {
  it('prints progress, the reason for each skipped row, and the counts', async ({ server }) => {
    const path = await writeTemporaryFile('courts.csv', 'site,lat,lng\nElm,40.7,-73.9\nElm Park,40.7,-73.9\nOak,,\n');
    const options = ['--name-column', 'site', '--attribution', 'City parks office'];

    const result = await runAdminCommand(server.config.databaseUrl, 'import-courts', path, ...options);

    expect(result).toEqual({
      exitCode: 0,
      stderr: `Reading ${path}\nProcessed 1 of 1 courts\n`,
      stdout: `Row 3 skipped: merged into row 2, which is within 50 m
Row 4 skipped: the latitude or the longitude is missing

Rows read: 3
Courts added: 1
Rows skipped: 2
  Merged into another row: 1
  Already listed: 0
  Other sport: 0
  Private or closed: 0
  Invalid: 1
Attribution: City parks office
`,
    });
  });

  it('lists the courts that --dry-run would add', async ({ server }) => {
    const path = await writeTemporaryFile('courts.csv', 'name,lat,lng,hoops,indoor\nElm Gym,40.7,-73.9,2,Yes\n');

    const { stdout } = await runAdminCommand(server.config.databaseUrl, 'import-courts', path, '--dry-run');

    expect(stdout).toContain('Row 2 would add "Elm Gym" at 40.7, -73.9; hoops: 2; indoor\n');
  });

  it('exits with status 1 and the cause for a missing file', async ({ server }) => {
    const result = await runAdminCommand(server.config.databaseUrl, 'import-courts', 'missing.csv');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no such file or directory') });
  });

  it('exits with status 1 when every row is invalid', async ({ server }) => {
    const path = await writeTemporaryFile('courts.csv', 'name,lat,lng\nElm,4507000,583000\n');

    const result = await runAdminCommand(server.config.databaseUrl, 'import-courts', path);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('every row is invalid') });
  });
});
