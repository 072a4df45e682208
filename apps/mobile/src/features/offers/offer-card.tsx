import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { formatCount, joinDetails } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFormatDistance } from '../location/use-format-distance';
import { CompetitorRow } from '../ratings/competitor-row';
import { isPosterSide } from './offer-roles';
import { OUTLOOK_TEXTS } from './offer-texts';
import { SlotTags } from './slot-tags';

const MAX_SLOT_TAG_COUNT = 2;

/** What the viewer has to do with the offer, if anything. */
function describeInvolvement(offer: OfferSummary): string | null {
  if (offer.opponent) return isPosterSide(offer) ? 'Challenge sent' : 'Challenge';
  if (offer.pendingRequestCount) return formatCount(offer.pendingRequestCount, 'request');
  if (isPosterSide(offer)) return offer.viewerRole === 'poster' ? 'No requests yet' : 'Your team';
  if (offer.viewerRequest?.status === 'pending') return 'Requested';
  return offer.viewerRequest?.status === 'declined' ? 'Declined' : null;
}

/** On the court's own page, `isCourtShown` is false. */
export const OfferCard = memo(function OfferCard({
  offer,
  isCourtShown = true,
}: {
  offer: OfferSummary;
  isCourtShown?: boolean;
}): ReactNode {
  const formatDistance = useFormatDistance();
  const { court, outlook, requiredAction } = offer;
  const competitor = isPosterSide(offer) && offer.opponent ? offer.opponent : offer.poster;
  const details = isCourtShown ? joinDetails(offer.format, formatDistance(court), court.name) : `${offer.format} offer`;
  return (
    <Card gap={10} onPress={() => router.push(`/offers/${offer.id}`)}>
      <CompetitorRow competitor={competitor} subtitle={details} />
      <Row justify="space-between" wrap>
        <SlotTags offer={offer} maxCount={MAX_SLOT_TAG_COUNT} />
        <Text
          variant={requiredAction ? 'captionStrong' : 'caption'}
          color={requiredAction ? 'accentText' : 'textMuted'}
        >
          {describeInvolvement(offer) ?? (outlook && OUTLOOK_TEXTS[outlook])}
        </Text>
      </Row>
    </Card>
  );
});
