import type { Offer } from '@streetball/core/contract/offer-schemas';
import { router, type Href } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { CompetitorLink } from './competitor-link';
import { OfferLayout, type OfferViewProps } from './offer-layout';
import { isPosterSide } from './offer-roles';
import { PosterCard } from './poster-card';

interface Explanation {
  title: string;
  message: string;
  link: { label: string; href: Href };
}

const NEARBY_LINK = { label: 'See other offers', href: '/ranked?section=nearby' };

function isViewerMatched({ status, viewerRole, viewerRequest }: Offer): boolean {
  return status === 'matched' && (viewerRole !== 'visitor' || viewerRequest?.status === 'accepted');
}

function explainClosedOffer(offer: Offer): Explanation {
  if (isViewerMatched(offer)) {
    if (!offer.matchId) return { title: 'It’s a match', message: 'Only its players can open it.', link: NEARBY_LINK };
    const link = { label: 'Open match', href: `/matches/${offer.matchId}` };
    return { title: 'It’s a match', message: 'The time, the chat and the score are on the match page.', link };
  }
  const subject = offer.opponent ? 'challenge' : 'offer';
  const repostHref = `/offers/new?courtId=${offer.court.id}&format=${offer.format}`;
  const link = offer.viewerRole === 'poster' ? { label: 'Post a new offer', href: repostHref } : NEARBY_LINK;
  if (offer.status === 'matched') {
    const title = offer.viewerRequest?.status === 'declined' ? 'Request declined' : 'This offer is taken';
    return { title, message: `${offer.poster.name} picked another opponent.`, link };
  }
  if (offer.status === 'expired')
    return { title: `This ${subject} expired`, message: 'Its last time has passed.', link };
  return { title: `This ${subject} was ${offer.status}`, message: 'No match was set and no rating changed.', link };
}

function explainOffer(offer: Offer): Explanation {
  if (offer.status !== 'open') return explainClosedOffer(offer);
  if (offer.responseRefusalReason === 'ranked_age_required') {
    const link = { label: 'Find a run', href: '/' };
    return { title: ERROR_TEXTS.ranked_age_required, message: 'It opens on your 16th birthday.', link };
  }
  if (offer.viewerRequest?.status === 'declined') {
    return { title: 'Request declined', message: `${offer.poster.name} passed this time.`, link: NEARBY_LINK };
  }
  const link = { label: 'Go to Teams', href: '/teams' };
  if (offer.opponent)
    return { title: `${offer.opponent.name} got challenged`, message: 'Your captain gives the answer.', link };
  return { title: 'Captains request 3v3 games', message: 'Ask your captain, or start a team of your own.', link };
}

/** An offer on which the viewer cannot act, with the reason and a link to the next screen. */
export function UnavailableOfferView({ offer, onRefresh }: OfferViewProps): ReactNode {
  const { title, message, link } = explainOffer(offer);
  const isMatched = isViewerMatched(offer);
  // The target replaces this screen, or is returned to if it is a tab beneath it.
  const footer = <Button label={link.label} onPress={() => router.dismissTo(link.href)} />;
  return (
    <OfferLayout offer={offer} onRefresh={onRefresh} footer={footer}>
      <Notice
        tone={isMatched ? 'success' : 'neutral'}
        icon={isMatched ? CheckCircleIcon : InfoIcon}
        title={title}
        message={message}
      />
      {!isPosterSide(offer) && <PosterCard offer={offer} />}
      {isPosterSide(offer) && offer.opponent && (
        <Card>
          <CompetitorLink competitor={offer.opponent} />
        </Card>
      )}
    </OfferLayout>
  );
}
