import type { OfferRequest } from '@streetball/core/contract/offer-schemas';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { OfferLayout, type OfferViewProps } from './offer-layout';
import { useCacheOffer } from './offer-queries';
import { OwnLineupSection } from './own-lineup-section';
import { PosterCard } from './poster-card';

/** An open offer as the side with the pending `request` sees it. */
export function RequestedOfferView({
  offer,
  onRefresh,
  request,
}: OfferViewProps & { request: OfferRequest }): ReactNode {
  const now = useNow();
  const withdrawRequest = useApiMutation('withdrawOfferRequest', { onSuccess: useCacheOffer() });
  const target = { offerId: offer.id, requestId: request.id };
  const footer = request.canWithdraw && (
    <Button
      label="Withdraw request"
      variant="secondary"
      isLoading={withdrawRequest.isPending}
      onPress={() => withdrawRequest.mutate(target)}
    />
  );
  return (
    <OfferLayout offer={offer} onRefresh={onRefresh} footer={footer}>
      <Notice
        tone="accent"
        icon={ClockIcon}
        title={`Request sent for ${formatDayAndTime(request.startsAt, offer.court.timeZone, now)}`}
        message={`${offer.poster.name} decides. We’ll tell you either way.`}
      >
        {request.message !== '' && <Text size={14}>“{request.message}”</Text>}
      </Notice>
      <PosterCard offer={offer} viewerSide={{ competitor: request.requester, headToHead: request.headToHead }} />
      {offer.format === '3v3' && <OwnLineupSection lineup={request.lineup} target={target} />}
    </OfferLayout>
  );
}
