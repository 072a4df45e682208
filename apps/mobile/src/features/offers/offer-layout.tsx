import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CourtRow } from '../courts/court-row';
import { isPosterSide } from './offer-roles';
import { SlotTags } from './slot-tags';

export interface OfferViewProps {
  offer: Offer;
  onRefresh: () => Promise<unknown>;
}

interface OfferLayoutProps extends OfferViewProps, PropsWithChildren {
  footer?: ReactNode;
  /** Scrolls with the page, after the court. */
  lastItem?: ReactNode;
}

function getTitle(offer: Offer): string {
  if (offer.opponent) return isPosterSide(offer) ? 'Your challenge' : 'Challenge';
  return isPosterSide(offer) ? 'Your offer' : 'Offer';
}

export function OfferLayout({ offer, onRefresh, footer, lastItem, children }: OfferLayoutProps): ReactNode {
  return (
    <Screen title={getTitle(offer)} onRefresh={onRefresh} footer={footer}>
      <Column gap={6}>
        <Text variant="title" numberOfLines={2}>{`${offer.format} at ${offer.court.name}`}</Text>
        <SlotTags offer={offer} />
      </Column>
      {children}
      <ListCard>
        <CourtRow court={offer.court} />
      </ListCard>
      {lastItem}
    </Screen>
  );
}
