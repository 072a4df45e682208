import type { RankedOverview } from '@streetball/core/contract/ranked';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { MatchActionBanner } from '../matches/match-action-banner';
import { OfferActionBanner } from '../offers/offer-action-banner';
import { NextMatchNotice } from './next-match-notice';

/** Beyond this count, only the first banner shows, so that the lists stay on the screen. */
const MAX_UNCOLLAPSED_COUNT = 2;

/** Matches come first, because their deadlines change ratings. With no action, the next match shows instead. */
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
  if (banners.length === 0) return <NextMatchNotice matches={matches} />;
  if (isExpanded || banners.length <= MAX_UNCOLLAPSED_COUNT) return banners;
  return (
    <Column style={{ marginBottom: -10 }}>
      {banners[0]}
      <Button
        label={`${banners.length - 1} more waiting on you`}
        variant="link"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    </Column>
  );
}
