import type { Offer } from '@streetball/core/contract/offer-schemas';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { CompetitorLink } from './competitor-link';
import { OfferLayout, type OfferViewProps } from './offer-layout';
import { OwnLineupSection } from './own-lineup-section';
import { RatingStakes } from './rating-stakes';
import { RequestCard } from './request-card';
import { WithdrawOfferButton } from './withdraw-offer-button';

function OfferResponses({ offer }: { offer: Offer }): ReactNode {
  const { opponent, requests } = offer;
  if (opponent) {
    return (
      <>
        <Notice
          icon={ClockIcon}
          title={`Waiting for ${opponent.name}`}
          message="They accept by picking one of these times."
        />
        <Card gap={12}>
          <CompetitorLink competitor={opponent} />
          <RatingStakes rating={offer.poster.rating} opponentRating={opponent.rating} />
        </Card>
      </>
    );
  }
  if (offer.viewerRole !== 'poster') {
    return (
      <Notice
        icon={ClockIcon}
        title={`${offer.poster.name} is looking for a game`}
        message="Your captain picks the opponent."
      />
    );
  }
  if (requests.length === 0) {
    return (
      <EmptyState
        icon={SwordIcon}
        title="No requests yet"
        message="Players nearby can see your offer. We’ll tell you when one wants in."
      />
    );
  }
  return (
    <Section
      title={formatCount(requests.length, 'request')}
      detail={requests.length > 1 ? 'Accept one, the rest are declined' : undefined}
      gap={10}
    >
      {requests.map((request) => (
        <RequestCard key={request.id} offer={offer} request={request} />
      ))}
    </Section>
  );
}

/** An open offer as its poster and the poster's teammates see it. */
export function PostedOfferView({ offer, onRefresh }: OfferViewProps): ReactNode {
  const lineupSection = offer.format === '3v3' && (
    <OwnLineupSection lineup={offer.lineup} target={{ offerId: offer.id }} />
  );
  const isLineupUrgent = offer.requiredAction === 'complete_lineup';
  const withdrawButton = offer.viewerRole === 'poster' && <WithdrawOfferButton offer={offer} />;
  // Requests get the whole screen, so withdrawal then moves from the footer to the end of the page.
  const hasRequests = offer.requests.length > 0;
  return (
    <OfferLayout
      offer={offer}
      onRefresh={onRefresh}
      footer={!hasRequests && withdrawButton}
      lastItem={hasRequests && withdrawButton}
    >
      {isLineupUrgent && lineupSection}
      <OfferResponses offer={offer} />
      {!isLineupUrgent && lineupSection}
    </OfferLayout>
  );
}
