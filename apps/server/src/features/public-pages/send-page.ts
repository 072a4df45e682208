import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { fileURLToPath } from 'node:url';
import type { ServerConfig } from '../../infrastructure/config/server-config';

// build.ts copies the directory beside the bundle, so the same relative URL resolves in source and in production.
const eta = new Eta({ views: fileURLToPath(new URL('./templates', import.meta.url)), cache: true });

export interface Page {
  /** A file in templates/, without the extension. `<%= %>` escapes a value; `<%~ %>` is only for rendered HTML. */
  template: string;
  /** The canonical path. It is also the path of the app's screen when `opensApp` is set. */
  path: string;
  title: string;
  description: string;
  /** Adds the button that opens the app, and keeps the page out of search engines. */
  opensApp?: boolean;
  /** The template reads these as `it.<name>`, beside the fields above and `it.contactEmail`. */
  values?: object;
}

export function sendPage(reply: FastifyReply, config: ServerConfig, { template, values, ...page }: Page): FastifyReply {
  const { publicUrl, contactEmail, mobileApp } = config;
  const html = eta.render(template, { ...values, ...page, publicUrl, contactEmail, mobileApp });
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);
}
