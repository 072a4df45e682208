import { idSchema } from '@streetball/core/contract/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { createQueryContext, type QueryContext, type ServerContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { registerAppAssociation } from './app-association';
import { buildMatchPage, buildPlayerPage } from './app-only-pages';
import { registerAssets } from './assets';
import { buildCourtPage } from './court-page';
import { INFORMATION_PAGES } from './information-pages';
import { findPublicRun } from './public-runs';
import { buildRunCalendar } from './run-calendar';
import { buildRunPage } from './run-page';
import { sendPage, type Page } from './send-page';
import { buildTeamPage } from './team-page';
import { buildTournamentPage } from './tournament-page';

type SharePageBuilder = (context: QueryContext, id: string) => Promise<Page | undefined> | Page;

/** Keyed by the first path segment. The app has a screen at each of these paths. */
const SHARE_PAGE_BUILDERS: Record<string, SharePageBuilder> = {
  runs: buildRunPage,
  courts: buildCourtPage,
  teams: buildTeamPage,
  tournaments: buildTournamentPage,
  matches: (_context, id) => buildMatchPage(id),
  players: (_context, id) => buildPlayerPage(id),
};

const NOT_FOUND_PAGE: Page = {
  template: 'notice',
  path: '/',
  title: 'Nothing here',
  description: 'This link is incomplete, or what it pointed to has been removed. There are more runs in the app.',
  opensApp: true,
};

function parseIdParameter({ params }: FastifyRequest): string | undefined {
  const result = v.safeParse(v.object({ id: idSchema }), params);
  return result.success ? result.output.id : undefined;
}

async function registerPages(http: FastifyInstance, context: ServerContext): Promise<void> {
  const { config } = context;
  const sendNotFound = (reply: FastifyReply): FastifyReply => sendPage(reply.status(404), config, NOT_FOUND_PAGE);

  await registerAssets(http);
  registerAppAssociation(http, config.mobileApp, Object.keys(SHARE_PAGE_BUILDERS));
  for (const page of INFORMATION_PAGES) http.get(page.path, (_request, reply) => sendPage(reply, config, page));

  for (const [collectionName, buildPage] of Object.entries(SHARE_PAGE_BUILDERS)) {
    http.get(`/${collectionName}/:id`, async (request, reply) => {
      const id = parseIdParameter(request);
      const page = id && (await buildPage(createQueryContext(context), id));
      return page ? sendPage(reply, config, page) : sendNotFound(reply);
    });
  }

  // Outside /runs/, so that a phone gives the file to its calendar and does not open the app.
  http.get('/calendar/:id.ics', async (request, reply) => {
    const id = parseIdParameter(request);
    const run = id && (await findPublicRun(createQueryContext(context), id));
    if (!run) return sendNotFound(reply);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'attachment; filename="streetball-run.ics"')
      .send(buildRunCalendar(run, config.publicUrl, context.clock.getNow()));
  });
}

export const publicPagesFeature: Feature = { registerPages };
