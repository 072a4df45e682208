import type { RankedOverview } from '@streetball/core/contract/ranked';
import type { Format } from '@streetball/core/rules/rating';
import { router } from 'expo-router';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LocationNeededState } from '../location/location-needed-state';
import { isPosterSide } from '../offers/offer-roles';
import type { RankedSection } from './ranked-items';

interface RankedEmptyStateProps {
  overview: RankedOverview;
  section: RankedSection;
  format: Format | null;
}

export function RankedEmptyState({ overview, section, format }: RankedEmptyStateProps): ReactNode {
  if (section === 'nearby' && !overview.center) return <LocationNeededState subject="offers" />;
  if (section === 'nearby' && overview.myOffers.some((offer) => isPosterSide(offer) && !offer.opponent)) {
    return (
      <EmptyState
        icon={SwordIcon}
        title={`No other ${format ?? 'open'} offers nearby`}
        message="Yours is up. We’ll tell you when someone wants in."
      >
        <Button label="See my offers" variant="secondary" onPress={() => router.setParams({ section: 'offers' })} />
      </EmptyState>
    );
  }
  const texts = {
    nearby: {
      title: `No ${format ?? 'open'} offers nearby`,
      message: 'Say when you’re free, and opponents come to you.',
    },
    offers: { title: 'Nothing open', message: 'Offers you post, request or get challenged to show up here.' },
    matches: { title: 'No matches yet', message: 'Request an offer nearby or post your own to get a game.' },
  };
  return (
    <EmptyState icon={SwordIcon} {...texts[section]}>
      {overview.isUnderSixteen ? (
        <Button label="Find a run" onPress={() => router.navigate('/')} />
      ) : (
        <Button label="Post an offer" onPress={() => router.push(`/offers/new?format=${format ?? '1v1'}`)} />
      )}
    </EmptyState>
  );
}
