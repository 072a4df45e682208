import { VOID_REASON_TEXTS, type VoidReason } from '@streetball/core/rules/matches';
import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ClaimsCard } from './claims-card';
import { MatchLayout, type MatchViewProps } from './match-layout';
import { RematchButton } from './rematch-button';

export function VoidMatch({ reason, ...props }: MatchViewProps & { reason: VoidReason }): ReactNode {
  const { match } = props;
  return (
    <MatchLayout
      {...props}
      headline={reason === 'cancelled' ? 'Called off' : 'No result'}
      footer={
        match.canRematch ? (
          <RematchButton match={match} label="Challenge again" />
        ) : (
          <Button label="Find a match" onPress={() => router.navigate('/ranked')} />
        )
      }
    >
      <Notice
        icon={InfoIcon}
        title={VOID_REASON_TEXTS[reason]}
        message="It doesn’t count for ratings or court points."
      />
      {reason === 'unresolved_dispute' && match.viewerSide && <ClaimsCard match={match} />}
    </MatchLayout>
  );
}
