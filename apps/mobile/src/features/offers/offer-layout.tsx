import type { Offer } from '@streetball/core/contract/offer-schemas';
import { router } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { PropsWithChildren, ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { useCacheOffer } from './offer-queries';
import { isPosterSide } from './offer-roles';
import { SlotTags } from './slot-tags';

export interface OfferViewProps {
  offer: Offer;
  onRefresh: () => Promise<unknown>;
}

function OfferMenuButton({ offer }: { offer: Offer }): ReactNode {
  const { showActions, showConfirmation } = useSheets();
  const withdrawOffer = useApiMutation('withdrawOffer', { onSuccess: useCacheOffer() });
  const subject = offer.opponent ? 'challenge' : 'offer';

  const confirmWithdrawal = (): void =>
    showConfirmation({
      title: `Withdraw this ${subject}?`,
      message: offer.opponent
        ? `${offer.opponent.name} won’t be able to accept it.`
        : 'It comes off the map, and any requests are declined.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
      onConfirm: () => withdrawOffer.mutate({ offerId: offer.id }),
    });
  const showOfferActions = (): void =>
    showActions(`${offer.format} ${subject}`, [
      { label: `Open ${offer.court.name}`, icon: MapPinIcon, onPress: () => router.push(`/courts/${offer.court.id}`) },
      offer.viewerRole === 'poster' &&
        offer.status === 'open' && {
          label: `Withdraw ${subject}`,
          icon: XCircleIcon,
          isDestructive: true,
          onPress: confirmWithdrawal,
        },
    ]);
  return (
    <IconButton label="More" icon={DotsThreeIcon} isLoading={withdrawOffer.isPending} onPress={showOfferActions} />
  );
}

function getTitle(offer: Offer): string {
  if (offer.opponent) return isPosterSide(offer) ? 'Your challenge' : 'Challenge';
  return isPosterSide(offer) ? 'Your offer' : 'Offer';
}

export function OfferLayout({
  offer,
  onRefresh,
  footer,
  children,
}: PropsWithChildren<OfferViewProps & { footer?: ReactNode }>): ReactNode {
  return (
    <Screen title={getTitle(offer)} onRefresh={onRefresh} actions={<OfferMenuButton offer={offer} />} footer={footer}>
      <Column gap={6}>
        <Text variant="title">{`${offer.format} at ${offer.court.name}`}</Text>
        <SlotTags offer={offer} />
      </Column>
      {children}
    </Screen>
  );
}
