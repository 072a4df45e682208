import type { OfferOptions } from '@streetball/core/contract/offer-schemas';
import { MAX_OPEN_OFFER_COUNT } from '@streetball/core/rules/offers';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { CreateOfferForm } from './create-offer-form';

interface RefusalContent {
  title: string;
  message: string;
  link: { label: string; href: Href };
}

const MY_OFFERS_LINK = { label: 'See my offers', href: '/ranked?section=offers' };

const REFUSAL_CONTENTS: Record<NonNullable<OfferOptions['refusalReason']>, RefusalContent> = {
  ranked_age_required: {
    title: ERROR_TEXTS.ranked_age_required,
    message: 'It opens on your 16th birthday. Until then, pickup runs and teams are all yours.',
    link: { label: 'Find a run', href: '/' },
  },
  offer_limit_reached: {
    title: `You have ${MAX_OPEN_OFFER_COUNT} open offers`,
    message: 'That’s the limit, challenges and team offers included. Withdraw one to post another.',
    link: MY_OFFERS_LINK,
  },
  duplicate_challenge: {
    title: ERROR_TEXTS.duplicate_challenge,
    message: 'Wait for their answer, or withdraw the challenge to send new times.',
    link: MY_OFFERS_LINK,
  },
  opponent_unavailable: {
    title: ERROR_TEXTS.opponent_unavailable,
    message: 'They can’t take a challenge right now.',
    link: { label: 'See offers nearby', href: '/ranked?section=nearby' },
  },
};

function RefusalScreen({ title, content }: { title: string; content: RefusalContent }): ReactNode {
  return (
    <Screen kind="form" title={title}>
      <EmptyState title={content.title} message={content.message}>
        <Button label={content.link.label} onPress={() => router.dismissTo(content.link.href)} />
      </EmptyState>
    </Screen>
  );
}

export function CreateOfferScreen(): ReactNode {
  const { courtId, opponentId, teamId, ...params } =
    useLocalSearchParams<Partial<Record<'courtId' | 'opponentId' | 'teamId' | 'format', string>>>();
  const format = params.format === '3v3' ? '3v3' : '1v1';
  const query = useApiQuery(
    'getOfferOptions',
    { courtId, opponentId, format },
    { topics: ['account:teams', 'account:ranked'] },
  );
  const title = opponentId ? 'Challenge' : 'Create offer';
  return (
    <QueryScreen query={query} kind="form" title={title}>
      {(options) =>
        options.refusalReason ? (
          <RefusalScreen title={title} content={REFUSAL_CONTENTS[options.refusalReason]} />
        ) : (
          <CreateOfferForm title={title} options={options} initialFormat={format} initialTeamId={teamId} />
        )
      }
    </QueryScreen>
  );
}
