import { describe, expect, onTestFinished } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import { fetchPage } from '../../../test/fetch-page';
import { it } from '../../../test/fixtures';
import { startTestServer } from '../../../test/test-server';

const UNKNOWN_ID = '0b9f6a1e-52c4-4d0b-8f51-6f3c1f1f7c11';

const RELEASED_APP = {
  iosAppId: 'ABCDE12345.com.example.streetball',
  android: { packageName: 'com.example.streetball', certificateFingerprints: ['AA:BB'] },
  appStoreUrl: 'https://apps.example/streetball',
  playStoreUrl: 'https://play.example/details?id=com.example.streetball&hl=en',
};

async function startReleasedServer(server) {
  const config = { ...server.config, mobileApp: RELEASED_APP };
  const releasedServer = await startTestServer(config.databaseUrl, { config });
  onTestFinished(() => releasedServer.stop());
  return releasedServer;
}

describe('share pages', () => {
  it.for([
    `/runs/${UNKNOWN_ID}`,
    `/courts/${UNKNOWN_ID}`,
    `/teams/${UNKNOWN_ID}`,
    `/tournaments/${UNKNOWN_ID}`,
    `/calendar/${UNKNOWN_ID}.ics`,
    '/runs/not-an-id',
    '/players/%00',
  ])('respond to %s with a 404 page', async (path, { server }) => {
    expect(await fetchPage(server, path)).toMatchObject({ status: 404, heading: 'Nothing here' });
  });

  it('open a match in the app', async ({ server }) => {
    const page = await fetchPage(server, `/matches/${UNKNOWN_ID}`);

    expect(page.links).toContain(`streetball://matches/${UNKNOWN_ID}`);
  });

  it('show a player without the name', async ({ server }) => {
    const player = await createTestPlayer(server);

    const page = await fetchPage(server, `/players/${player.id}`);

    expect(page.heading).toBe('A player on Streetball');
    expect(page.html).not.toContain(player.displayName);
  });

  it('link to the configured stores', async ({ server }) => {
    const page = await fetchPage(await startReleasedServer(server), `/matches/${UNKNOWN_ID}`);

    expect(page.links).toEqual(expect.arrayContaining([RELEASED_APP.appStoreUrl, RELEASED_APP.playStoreUrl]));
  });
});

describe('information pages', () => {
  it.for([
    'If you are under 13,',
    'for up to 2 hours',
    'Your inbox, for 60 days',
    'after 30 days without use',
    'Kept for 90 more days',
  ])('state "%s" on /privacy', async (expectedText, { server }) => {
    expect((await fetchPage(server, '/privacy')).text).toContain(expectedText);
  });

  it.for(['/rules', '/privacy', '/contact'])('publish the contact address on %s', async (path, { server }) => {
    const page = await fetchPage(server, path);

    expect(page.links).toContain('mailto:support@streetball.example');
  });
});

describe('assets', () => {
  it('serve the link preview image to other origins', async ({ server }) => {
    const { headers } = await fetchPage(server, '/assets/link-preview.png');

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/png',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });
});

describe('link association files', () => {
  it('give iOS the app id and the shared paths', async ({ server }) => {
    const { url } = await startReleasedServer(server);

    const { applinks } = await (await fetch(`${url}/.well-known/apple-app-site-association`)).json();

    const expectedPaths = ['/runs/*', '/courts/*', '/teams/*', '/tournaments/*', '/matches/*', '/players/*'];
    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.com.example.streetball'], components: expectedPaths.map((path) => ({ '/': path })) },
    ]);
  });

  it('give Android the package name and the fingerprints', async ({ server }) => {
    const { url } = await startReleasedServer(server);

    const statements = await (await fetch(`${url}/.well-known/assetlinks.json`)).json();

    expect(statements).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.example.streetball',
          sha256_cert_fingerprints: ['AA:BB'],
        },
      },
    ]);
  });

  it.for(['apple-app-site-association', 'assetlinks.json'])('omit %s without settings', async (name, { server }) => {
    expect((await fetch(`${server.url}/.well-known/${name}`)).status).toBe(404);
  });
});
