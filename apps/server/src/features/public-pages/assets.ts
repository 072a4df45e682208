import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';

const CONTENT_TYPES = {
  'theme.css': 'text/css; charset=utf-8',
  'layout.css': 'text/css; charset=utf-8',
  'controls.css': 'text/css; charset=utf-8',
  'share.css': 'text/css; charset=utf-8',
  'bracket.css': 'text/css; charset=utf-8',
  'icon.svg': 'image/svg+xml',
  'court-lines.svg': 'image/svg+xml',
  'link-preview.png': 'image/png',
  'barlow-condensed-800.woff2': 'font/woff2',
  'inter-400.woff2': 'font/woff2',
  'inter-600.woff2': 'font/woff2',
};

const MAX_AGE_SECONDS = 3600;

/** Reads every file at start-up, so that a build without its assets fails then and not on a request. */
export async function registerAssets(http: FastifyInstance): Promise<void> {
  for (const [fileName, contentType] of Object.entries(CONTENT_TYPES)) {
    const content = await readFile(new URL(`./assets/${fileName}`, import.meta.url));
    http.get(`/assets/${fileName}`, (_request, reply) =>
      reply
        .type(contentType)
        .header('cache-control', `public, max-age=${MAX_AGE_SECONDS}`)
        // Web chat clients load the link preview image from their own origin.
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(content),
    );
  }
}
