import type { Court } from '@streetball/core/contract/courts';
import type { QueryContext } from '../../infrastructure/context';
import { findCourt } from '../courts/court-queries';
import { buildDirectionsUrl, formatCount, listCourtFacts } from './page-text';
import { findPublicCourtRuns } from './public-runs';
import type { Page } from './send-page';

function listCourtDetails(court: Court): string[] {
  const details = listCourtFacts(court);
  if (court.hasLights !== null) details.push(court.hasLights ? 'Lights' : 'No lights');
  if (court.surface && court.surface !== 'other') {
    details.push(court.surface.charAt(0).toUpperCase() + court.surface.slice(1));
  }
  return details;
}

export async function buildCourtPage(context: QueryContext, courtId: string): Promise<Page | undefined> {
  const court = await findCourt(context.database, courtId);
  if (!court) return undefined;
  const runs = await findPublicCourtRuns(context, court.id);
  const details = listCourtDetails(court);
  const runsText = runs.length > 0 ? `${formatCount(runs.length, 'run')} coming up` : 'See who is playing';
  return {
    template: 'court',
    path: `/courts/${court.id}`,
    title: court.name,
    description: [...details, runsText].join(' · '),
    opensApp: true,
    values: { court, details, runs, directionsUrl: buildDirectionsUrl(court) },
  };
}
