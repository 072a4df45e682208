import type { SideOption } from '@streetball/core/contract/offer-schemas';
import type { Format } from '@streetball/core/rules/rating';
import { getRosterRefusalReason } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';
import { findCaptainedRosters, getPlayerSummaries } from '../teams/roster-queries';
import { createSide, type OfferSide } from './offer-sides';
import { findSideRoster, getPairingRefusalReason, loadPairingFacts } from './pairing';

/** The sides for which the viewer can act, each with the reason why it cannot play or cannot meet `opponent`. */
export async function findSideOptions(
  context: QueryContext,
  viewer: Viewer,
  format: Format,
  opponent: OfferSide | null,
): Promise<SideOption[]> {
  const teamIds = format === '3v3' ? (await findCaptainedRosters(context, viewer.id)).map(({ id }) => id) : [null];
  const sides = teamIds
    .map((teamId) => createSide(viewer.id, teamId, []))
    .filter((side) => side.competitorId !== opponent?.competitorId);
  const facts = await loadPairingFacts(context, viewer.id, opponent ? [...sides, opponent] : sides);
  const competitorIds = sides.map((side) => side.competitorId);
  const competitors = await findCompetitors(context.database, format, competitorIds);

  return sides.map((side) => {
    const roster = findSideRoster(facts, side);
    const rosterRefusalReason = roster ? getRosterRefusalReason(roster.members) : null;
    return {
      competitor: pickCompetitor(competitors, side.competitorId),
      roster: getPlayerSummaries(roster?.members ?? []),
      refusalReason: opponent ? getPairingRefusalReason(facts, side, opponent) : rosterRefusalReason,
    };
  });
}
