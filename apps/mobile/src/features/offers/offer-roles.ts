import type { OfferSummary } from '@streetball/core/contract/offer-schemas';

export function isPosterSide({ viewerRole }: OfferSummary): boolean {
  return viewerRole === 'poster' || viewerRole === 'poster_teammate';
}
