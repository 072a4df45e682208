import type { MatchSummary } from '@streetball/core/contract/matches';
import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import type { RankedOverview } from '@streetball/core/contract/ranked';
import { isMatchClosed } from '@streetball/core/rules/matches';
import type { Format } from '@streetball/core/rules/rating';
import { isPosterSide } from '../offers/offer-roles';

export const RANKED_SECTIONS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'offers', label: 'My offers' },
  { value: 'matches', label: 'My matches' },
] as const;

export type RankedSection = (typeof RANKED_SECTIONS)[number]['value'];

export type RankedItem = { id: string } & (
  { kind: 'heading'; title: string } | { kind: 'offer'; offer: OfferSummary } | { kind: 'match'; match: MatchSummary }
);

function buildOfferItems(offers: OfferSummary[]): RankedItem[] {
  return offers.map((offer) => ({ id: offer.id, kind: 'offer', offer }));
}

function buildMatchItems(matches: MatchSummary[]): RankedItem[] {
  return matches.map((match) => ({ id: match.id, kind: 'match', match }));
}

/** An empty group has no heading. */
function buildGroup(title: string, items: RankedItem[]): RankedItem[] {
  return items.length === 0 ? [] : [{ id: title, kind: 'heading', title }, ...items];
}

/** `format` filters the nearby offers only. */
export function buildRankedItems(
  overview: RankedOverview,
  section: RankedSection,
  format: Format | null,
): RankedItem[] {
  const { nearbyOffers, myOffers, matches } = overview;
  switch (section) {
    case 'nearby':
      return buildOfferItems(nearbyOffers.filter((offer) => format === null || offer.format === format));
    case 'offers':
      return [
        ...buildGroup(
          'Challenges',
          buildOfferItems(myOffers.filter((offer) => offer.opponent && !isPosterSide(offer))),
        ),
        ...buildGroup('Posted', buildOfferItems(myOffers.filter(isPosterSide))),
        ...buildGroup('Requested', buildOfferItems(myOffers.filter((offer) => offer.viewerRole === 'visitor'))),
      ];
    case 'matches':
      return [
        ...buildGroup('Open', buildMatchItems(matches.filter((match) => !isMatchClosed(match.status)))),
        ...buildGroup('Recent', buildMatchItems(matches.filter((match) => isMatchClosed(match.status)))),
      ];
  }
}
