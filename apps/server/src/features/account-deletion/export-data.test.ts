import { describe, expect } from 'vitest';
import { createActivePlayer, PERSONAL_DATA } from '../../../test/factories/account-deletion';
import { it } from '../../../test/fixtures';

async function exportActivePlayer(server) {
  const activity = await createActivePlayer(server);
  return { ...activity, dataExport: await activity.player.call('exportData') };
}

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

  it('holds no credential and no other email', async ({ server }) => {
    const { dataExport } = await exportActivePlayer(server);

    expect(JSON.stringify(dataExport).match(/token|hash|\w+@example\.com/gi)).toEqual([PERSONAL_DATA.email]);
  });
});
