import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { useCacheOffer } from './offer-queries';

export function WithdrawOfferButton({ offer: { id, opponent } }: { offer: Offer }): ReactNode {
  const { showConfirmation } = useSheets();
  const withdrawOffer = useApiMutation('withdrawOffer', { onSuccess: useCacheOffer() });
  const subject = opponent ? 'challenge' : 'offer';
  const confirmWithdrawal = (): void =>
    showConfirmation({
      title: `Withdraw this ${subject}?`,
      message: opponent
        ? `${opponent.name} won’t be able to accept it.`
        : 'It comes off the map, and any requests are declined.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
      onConfirm: () => withdrawOffer.mutate({ offerId: id }),
    });
  return (
    <Button
      label={`Withdraw ${subject}`}
      variant="secondary"
      isLoading={withdrawOffer.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
