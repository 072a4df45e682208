import type { RankedOverview } from '@streetball/core/contract/ranked';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { MatchActionBanner } from '../matches/match-action-banner';
import { OfferActionBanner } from '../offers/offer-action-banner';

const COLLAPSED_BANNER_COUNT = 2;

/** Matches come first, because their deadlines change ratings. */
export function ActionBanners({ overview: { matches, myOffers } }: { overview: RankedOverview }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const banners = [
    ...matches
      .filter((match) => match.requiredAction)
      .map((match) => <MatchActionBanner key={match.id} match={match} />),
    ...myOffers
      .filter((offer) => offer.requiredAction)
      .map((offer) => <OfferActionBanner key={offer.id} offer={offer} />),
  ];
  const hiddenCount = banners.length - COLLAPSED_BANNER_COUNT;
  if (isExpanded || hiddenCount <= 0) return banners;
  return (
    <>
      {banners.slice(0, COLLAPSED_BANNER_COUNT)}
      <Button
        label={`${hiddenCount} more waiting on you`}
        variant="link"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
