import { REQUEST_MESSAGE_MAX_LENGTH } from '@streetball/core/rules/offers';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { TextField } from '../../ui/text-field';
import { formatDayAndTime } from '../../ui/time';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useNow } from '../../ui/use-now';
import { usePushPrompt } from '../notifications/use-push-prompt';
import { OfferLayout, type OfferViewProps } from './offer-layout';
import { useCacheOffer, useOpenAcceptedMatch } from './offer-queries';
import { PosterCard } from './poster-card';
import { StartTimeField, useStartTimeSelection } from './start-time-field';
import { SubmitFooter } from './submit-footer';
import { TeamLineupFields } from './team-lineup-fields';
import { useSideSelection } from './use-side-selection';

function DeclineChallengeButton({ offer }: Pick<OfferViewProps, 'offer'>): ReactNode {
  const { showConfirmation } = useSheets();
  const declineChallenge = useApiMutation('declineChallenge', { onSuccess: useCacheOffer() });
  const confirmDecline = (): void =>
    showConfirmation({
      title: 'Decline this challenge?',
      message: `${offer.poster.name} is told. Your rating doesn’t change.`,
      confirmLabel: 'Decline',
      isDestructive: true,
      onConfirm: () => declineChallenge.mutate({ offerId: offer.id }),
    });
  return (
    <Button
      label="Decline challenge"
      variant="link"
      size="small"
      isLoading={declineChallenge.isPending}
      onPress={confirmDecline}
    />
  );
}

/** The form with which a visitor requests an offer, or the opponent accepts a challenge. */
export function OfferResponseView({ offer, onRefresh }: OfferViewProps): ReactNode {
  const now = useNow();
  const { createId, haptics } = usePlatform();
  const cacheOffer = useCacheOffer();
  const promptForPush = usePushPrompt();
  const [requestId] = useState(createId);
  const [message, setMessage] = useState('');
  const sideSelection = useSideSelection(offer.sideOptions);
  const timeSelection = useStartTimeSelection(offer);
  useDiscardGuard(message !== '');

  const acceptChallenge = useApiMutation('acceptChallenge', { onSuccess: useOpenAcceptedMatch() });
  const createRequest = useApiMutation('createOfferRequest', {
    onSuccess(requestedOffer) {
      cacheOffer(requestedOffer);
      haptics.playFeedback('success');
      promptForPush();
    },
  });

  const isChallenge = offer.opponent !== null;
  const { startsAt } = timeSelection;
  const { timeZone } = offer.court;

  function submitResponse(): void {
    if (!startsAt) return;
    const input = { offerId: offer.id, startsAt, lineup: sideSelection.lineup };
    if (isChallenge) acceptChallenge.mutate(input);
    else createRequest.mutate({ ...input, id: requestId, message });
  }

  const verb = isChallenge ? 'Accept' : 'Request';
  const footer = (
    <>
      <SubmitFooter
        label={startsAt ? `${verb} · ${formatDayAndTime(startsAt, timeZone, now)}` : verb}
        refusalText={startsAt ? sideSelection.refusalText : 'There’s no time left to start this one'}
        isLoading={acceptChallenge.isPending || createRequest.isPending}
        onPress={submitResponse}
      />
      {isChallenge && <DeclineChallengeButton offer={offer} />}
    </>
  );
  const isSideEligible = sideSelection.option?.refusalReason === null;
  return (
    <OfferLayout offer={offer} onRefresh={onRefresh} footer={footer}>
      <PosterCard offer={offer} viewerSide={sideSelection.option} />
      {isSideEligible && startsAt && <StartTimeField selection={timeSelection} timeZone={timeZone} />}
      <TeamLineupFields selection={sideSelection} />
      {isSideEligible && !isChallenge && (
        <TextField
          label="Message (optional)"
          placeholder="To 21? Ones and twos?"
          maxLength={REQUEST_MESSAGE_MAX_LENGTH}
          returnKeyType="done"
          value={message}
          onChangeText={setMessage}
        />
      )}
    </OfferLayout>
  );
}
