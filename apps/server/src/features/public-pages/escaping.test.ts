import { describe, expect } from 'vitest';
import { createHostedRun } from '../../../test/factories/runs';
import { fetchPage } from '../../../test/fetch-page';
import { it } from '../../../test/fixtures';

const MARKUP_NAMES = ['<script>', '"><script>alert(1)</script>', "</title><%= 1 %> & 'Co'"];
const MULTILINE_NAMES = ['Park\nSTATUS:CANCELLED', 'Park\r\nSTATUS:CANCELLED', 'Park\rSTATUS:CANCELLED'];

/** Writes the name directly, because the API would replace a line break with a space. */
async function createRunOnCourt(server, name) {
  const { court, runId } = await createHostedRun(server);
  await server.database.updateTable('courts').set({ name }).where('id', '=', court.id).execute();
  return { courtId: court.id, runId };
}

async function fetchCalendarLines(server, runId) {
  const file = await fetchPage(server, `/calendar/${runId}.ics`);
  return file.html.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);
}

describe.for([...MARKUP_NAMES, ...MULTILINE_NAMES])('a court named %j', (name) => {
  it('stays text in the heading of its page', async ({ server }) => {
    const { courtId } = await createRunOnCourt(server, name);

    const page = await fetchPage(server, `/courts/${courtId}`);

    expect(page.heading).toBe(name);
  });

  it('stays text in the meta tags of a run', async ({ server }) => {
    const { runId } = await createRunOnCourt(server, name);

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.getMetaContent('og:title')).toBe(`Pickup run at ${name}`);
  });
});

describe('a court name with markup', () => {
  it.for(MARKUP_NAMES)('%j never appears unescaped on the page of a run', async (name, { server }) => {
    const { runId } = await createRunOnCourt(server, name);

    const page = await fetchPage(server, `/runs/${runId}`);

    expect(page.text).toContain(name);
    expect(page.html).not.toContain(name);
  });

  it('stays text in the calendar file', async ({ server }) => {
    const { runId } = await createRunOnCourt(server, '<script>; a, b');

    expect(await fetchCalendarLines(server, runId)).toContain('SUMMARY:Pickup run at <script>\\; a\\, b');
  });
});

describe('a court name with a line break', () => {
  it.for(MULTILINE_NAMES)('%j adds no property to the calendar file', async (name, { server }) => {
    const { runId } = await createRunOnCourt(server, name);

    const lines = await fetchCalendarLines(server, runId);

    expect(lines.filter((line) => line.startsWith('STATUS'))).toEqual(['STATUS:CONFIRMED']);
  });
});
