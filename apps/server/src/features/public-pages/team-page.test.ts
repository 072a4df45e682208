import { describe, expect } from 'vitest';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createRecruitingTeam, createTeamOf } from '../../../test/factories/teams';
import { fetchPage } from '../../../test/fetch-page';
import { it } from '../../../test/fixtures';

describe('GET /teams/:id', () => {
  it('counts only active members in its link preview', async ({ server }) => {
    const { teamId, captain } = await createRecruitingTeam(server);
    await captain.call('inviteTeamMember', { teamId, playerId: (await createTestPlayer(server)).id });

    const page = await fetchPage(server, `/teams/${teamId}`);

    expect(page.getMetaContent('og:description')).toBe('1 player · Rating 1000 · Recruiting');
  });

  it('names no member, of any age', async ({ server }) => {
    const adult = await createTestPlayer(server, { displayName: 'MikaB' });
    const underSixteenPlayer = await createTestPlayer(server, {
      displayName: 'Rook',
      birthDate: UNDER_SIXTEEN_BIRTH_DATE,
    });
    const { teamId } = await createTeamOf([underSixteenPlayer, adult]);

    const page = await fetchPage(server, `/teams/${teamId}`);

    expect(page.text).toContain('2 of 8 on the roster');
    expect(page.html).not.toMatch(/MikaB|Rook/);
  });

  it('responds with 404 for an archived team', async ({ server }) => {
    const { teamId } = await createTeamOf([await createTestPlayer(server)]);
    await server.database.updateTable('teams').set({ archivedAt: server.clock.getNow() }).execute();

    expect((await fetchPage(server, `/teams/${teamId}`)).status).toBe(404);
  });
});
