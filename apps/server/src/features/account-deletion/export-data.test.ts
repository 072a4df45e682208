import { describe, expect } from 'vitest';
import { createActivePlayer, PERSONAL_DATA } from '../../../test/factories/account-deletion';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { EXPORT_SECTIONS } from './export-sections';
import { RETENTION_TABLE } from './retention-table';

/** The profile covers `users`. Evidence would disclose a report against the player. */
const TABLES_WITHOUT_SECTION = ['users', 'report_evidence'];

async function exportActivePlayer(server) {
  const activity = await createActivePlayer(server);
  return { ...activity, dataExport: await activity.player.call('exportData') };
}

describe('EXPORT_SECTIONS', () => {
  it('reads every table that references a user', ({ server }) => {
    const columns = RETENTION_TABLE.flatMap((entry) => [...entry.erasedColumns, ...Object.keys(entry.retainedColumns)]);
    const tables = new Set(columns.map((column) => column.split('.')[0]));
    const statements = Object.values(EXPORT_SECTIONS).map(
      (buildQuery) => buildQuery(server.database, '').compile().sql,
    );

    const unreadTables = [...tables].filter((table) => !statements.some((text) => text.includes(`"${table}"`)));

    expect(unreadTables).toEqual(TABLES_WITHOUT_SECTION);
  });
});

describe('exportData', () => {
  it('holds the private profile', async ({ server }) => {
    const { text, ...profile } = PERSONAL_DATA;

    const { dataExport } = await exportActivePlayer(server);

    expect(dataExport.profile).toMatchObject({ ...profile, homeCourtName: 'Riverside Park', lastLng: -75.165 });
  });

  it('has a record in every section for a player who has used every feature', async ({ server }) => {
    const { dataExport } = await exportActivePlayer(server);

    expect(Object.entries(dataExport.sections).filter(([, records]) => records.length === 0)).toEqual([]);
  });

  it('holds the player’s messages and not the replies', async ({ server }) => {
    const { dataExport } = await exportActivePlayer(server);

    expect(dataExport.sections.messages).toMatchObject([{ text: PERSONAL_DATA.text, channelKind: 'dm' }]);
  });

  it('holds a moderator’s change to the account and not the dismissal of a report', async ({ server }) => {
    const { dataExport } = await exportActivePlayer(server);

    expect(dataExport.sections.moderationActions).toEqual([
      { type: 'correct_birth_date', createdAt: expect.any(String) },
    ]);
  });

  it('omits a direct channel that another player opened and left empty', async ({ server }) => {
    const [opener, player] = [await createTestPlayer(server), await createTestPlayer(server)];
    await opener.call('openDirectChannel', { playerId: player.id });

    expect((await player.call('exportData')).sections.channels).toEqual([]);
  });

  it('holds no credential and no other email', async ({ server }) => {
    const { dataExport } = await exportActivePlayer(server);

    expect(JSON.stringify(dataExport).match(/token|hash|\w+@example\.com/gi)).toEqual([PERSONAL_DATA.email]);
  });
});
