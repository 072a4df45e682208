import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { useNow } from '../../ui/use-now';
import { formatSlot } from './offer-texts';

/** Slots beyond `maxCount` are counted in one tag. */
export function SlotTags({
  offer,
  maxCount = offer.slots.length,
}: {
  offer: OfferSummary;
  maxCount?: number;
}): ReactNode {
  const now = useNow();
  const hiddenCount = offer.slots.length - maxCount;
  return (
    <Row wrap gap={6} style={{ flexShrink: 1 }}>
      {offer.slots.slice(0, maxCount).map((slot) => (
        <Tag key={slot.from} label={formatSlot(slot, offer.court.timeZone, now)} />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </Row>
  );
}
