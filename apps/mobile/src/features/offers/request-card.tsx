import type { Offer, OfferRequest } from '@streetball/core/contract/offer-schemas';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { formatDayAndTime } from '../../ui/time';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNow } from '../../ui/use-now';
import { CompetitorLink } from './competitor-link';
import { LineupRow } from './lineup-row';
import { useCacheOffer, useOpenAcceptedMatch } from './offer-queries';
import { RatingStakes } from './rating-stakes';

export function RequestCard({ offer, request }: { offer: Offer; request: OfferRequest }): ReactNode {
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { showConfirmation } = useSheets();
  const acceptRequest = useApiMutation('acceptOfferRequest', { onSuccess: useOpenAcceptedMatch() });
  const declineRequest = useApiMutation('declineOfferRequest', { onSuccess: useCacheOffer() });
  const { requester, acceptRefusalReason } = request;
  const input = { offerId: offer.id, requestId: request.id };

  const confirmDecline = (): void =>
    showConfirmation({
      title: 'Decline this request?',
      message: `${requester.name} is told, and can’t request this offer again.`,
      confirmLabel: 'Decline request',
      isDestructive: true,
      onConfirm: () => declineRequest.mutate(input),
    });

  return (
    <Card gap={12}>
      <CompetitorLink competitor={requester} headToHead={request.headToHead} />
      {offer.format === '3v3' && <LineupRow lineup={request.lineup} />}
      {request.message !== '' && <Text size={14}>“{request.message}”</Text>}
      <Row wrap justify="flex-end">
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: isLargeText ? '100%' : 0 }}>
          <Text variant="bodyStrong" size={14}>
            {formatDayAndTime(request.startsAt, offer.court.timeZone, now)}
          </Text>
          <RatingStakes rating={offer.poster.rating} opponentRating={requester.rating} />
        </Column>
        <IconButton
          label={`Decline ${requester.name}`}
          icon={XIcon}
          isLoading={declineRequest.isPending}
          onPress={confirmDecline}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${requester.name}`}
          size="small"
          isDisabled={acceptRefusalReason !== null}
          isLoading={acceptRequest.isPending}
          onPress={() => acceptRequest.mutate(input)}
        />
      </Row>
      {acceptRefusalReason && (
        <Text variant="captionStrong" color="accentText">
          {ERROR_TEXTS[acceptRefusalReason]}
        </Text>
      )}
    </Card>
  );
}
