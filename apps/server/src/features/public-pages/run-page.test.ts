import { HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { fetchPage } from '../../../test/fetch-page';
import { it } from '../../../test/fixtures';

describe('GET /runs/:id', () => {
  it('describes the run in Open Graph tags, in the time zone of the court', async ({ server }) => {
    const { runId } = await createHostedRun(server, { skillMin: 3, skillMax: 4 });

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(['og:title', 'og:description', 'og:url', 'og:image'].map(page.getMetaContent)).toEqual([
      'Pickup run at Riverside Park',
      'Sun, Jan 10, 3:00 PM · Skill 3–4 · 9 spots left',
      `https://streetball.example/runs/${runId}`,
      'https://streetball.example/assets/link-preview.png',
    ]);
  });

  it('links to the run in the app', async ({ server }) => {
    const { runId } = await createHostedRun(server);

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.links).toContain(`streetball://runs/${runId}`);
  });

  it('links to the calendar file', async ({ server }) => {
    const { runId } = await createHostedRun(server);

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.links).toContain(`/calendar/${runId}.ics`);
  });

  it('counts the players and names none, in the note either', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { note: 'MikaB brings the ball' });
    const player = await createTestPlayer(server, { displayName: 'MikaB' });
    await player.call('joinRun', { runId });

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.text).toContain('2 of 10 in');
    expect(page.html).not.toMatch(new RegExp([host.displayName, host.id, 'MikaB', player.id].join('|')));
  });

  it('is excluded from search engines', async ({ server }) => {
    const { runId } = await createHostedRun(server);

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.getMetaContent('robots')).toBe('noindex');
  });

  it('says that a cancelled run was cancelled', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.text).toContain('This run was cancelled');
  });

  it.for([
    [2, 'Live now'],
    [5, 'Finished'],
  ])('has after %i hours the status %s', async ([elapsedHours, expectedStatus], { server }) => {
    const { runId } = await createHostedRun(server);
    server.clock.advanceTime(elapsedHours * HOUR_MS);

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.getMetaContent('og:description')).toContain(expectedStatus);
  });
});

describe('GET /calendar/:id.ics', () => {
  it('is a calendar with an event of three hours', async ({ server }) => {
    const { runId } = await createHostedRun(server);

    const file = await fetchPage(server, `/calendar/${runId}.ics`);

    expect(file.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(file.html.split('\r\n')).toEqual(
      expect.arrayContaining([
        `UID:${runId}@streetball.example`,
        'DTSTART:20270110T200000Z',
        'DTEND:20270110T230000Z',
        'SUMMARY:Pickup run at Riverside Park',
        'STATUS:CONFIRMED',
      ]),
    );
  });

  it('marks a cancelled run as cancelled', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    const file = await fetchPage(server, `/calendar/${runId}.ics`);

    expect(file.html).toContain('STATUS:CANCELLED');
  });
});
