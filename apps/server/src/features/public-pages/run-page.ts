import type { QueryContext } from '../../infrastructure/context';
import { buildDirectionsUrl, listCourtFacts } from './page-text';
import { findPublicRun } from './public-runs';
import type { Page } from './send-page';

export async function buildRunPage(context: QueryContext, runId: string): Promise<Page | undefined> {
  const run = await findPublicRun(context, runId);
  if (!run) return undefined;
  const { court } = run;
  return {
    template: 'run',
    path: `/runs/${run.id}`,
    title: `Pickup run at ${court.name}`,
    description: `${run.startText} · ${run.skillText} · ${run.tag.label}`,
    opensApp: true,
    values: {
      run,
      // The time goes on a line of its own, below the date.
      heading: run.startText.replace(/, (?=\d+:)/, '\n'),
      isActive: run.status === 'open' || run.status === 'full',
      courtFacts: listCourtFacts(court),
      directionsUrl: buildDirectionsUrl(court),
    },
  };
}
