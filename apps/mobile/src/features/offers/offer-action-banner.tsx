import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import { router } from 'expo-router';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/notice';

/** Leads to an offer that needs the viewer. Renders nothing for any other offer. */
export function OfferActionBanner({ offer }: { offer: OfferSummary }): ReactNode {
  if (!offer.requiredAction) return null;
  const titles = {
    answer_challenge: `${offer.poster.name} challenged you`,
    answer_requests: `${formatCount(offer.pendingRequestCount ?? 0, 'request')} to answer`,
    complete_lineup: ERROR_TEXTS.lineup_incomplete,
  };
  return (
    <Notice
      tone="accent"
      icon={SwordIcon}
      title={titles[offer.requiredAction]}
      message={`${offer.format} at ${offer.court.name}`}
      onPress={() => router.push(`/offers/${offer.id}`)}
    />
  );
}
