import { describe, expect } from 'vitest';
import { createTestModerator } from '../../../test/factories/moderation';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { changeModeratorRole } from './change-moderator-role';

function changeRole(server, email, isModerator) {
  return changeModeratorRole(server.database, { email, isModerator, now: server.clock.getNow() });
}

describe('changeModeratorRole', () => {
  it('grants the role to an email in any case, with spaces around it', async ({ server }) => {
    const player = await createTestPlayer(server, { email: 'rae@example.com' });

    await changeRole(server, ' Rae@Example.com ', true);

    expect(await player.call('getProfile')).toMatchObject({ isModerator: true });
  });

  it('revokes the role from an open session', async ({ server }) => {
    const moderator = await createTestModerator(server);

    await changeRole(server, moderator.email, false);

    await expect(moderator.call('listAuditEntries')).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('reports a repeated grant as no change', async ({ server }) => {
    const moderator = await createTestModerator(server);

    expect(await changeRole(server, moderator.email, true)).toMatchObject({ hasChanged: false });
  });

  it('names an unknown email', async ({ server }) => {
    await expect(changeRole(server, 'nobody@example.com', true)).rejects.toThrow(
      'No account has the email "nobody@example.com"',
    );
  });

  it('refuses a 17-year-old', async ({ server }) => {
    const player = await createTestPlayer(server, { birthDate: '2009-01-11' });

    await expect(changeRole(server, player.email, true)).rejects.toThrow('is under 18');
  });
});
