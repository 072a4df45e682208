import type { Match } from '@streetball/core/contract/matches';
import type { ConfirmationMethod } from '@streetball/core/rules/matches';
import { getWinningSide, type Score } from '@streetball/core/rules/score';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useEffect, useState, type ReactNode } from 'react';
import { useApiClient } from '../../api/client';
import { Button, ButtonRow } from '../../ui/button';
import { Text } from '../../ui/text';
import { useProfile } from '../auth/account-provider';
import { CourtOutcomeNotice } from './court-outcome-notice';
import { CrownCelebration } from './crown-celebration';
import { MatchLayout, type MatchViewProps } from './match-layout';
import { RatingChangeCard } from './rating-change-card';
import { RematchButton } from './rematch-button';
import { ShareResultSheet } from './share-result-sheet';

const CONFIRMATION_TEXTS: Record<Exclude<ConfirmationMethod, 'agreement'>, string> = {
  timeout: 'Confirmed automatically after 48 hours without an answer',
  moderator: 'Decided by a moderator',
};

function getHeadline({ viewerSide, sides }: Match, score: Score): string {
  const winningSide = getWinningSide(score);
  if (!viewerSide) return `${sides[winningSide].competitor.name} won`;
  return viewerSide === winningSide ? 'You won' : 'You lost';
}

/** True for the whole visit in which the viewer first sees the result, on any of their devices. */
function useIsFirstView({ match, onRefresh }: MatchViewProps): boolean {
  const api = useApiClient();
  const [isFirstView] = useState(match.courtOutcome?.isUnseen === true);
  useEffect(() => {
    // After a failure the result stays unseen, and the next visit animates it again.
    if (isFirstView) api.call('markMatchResultSeen', { matchId: match.id }).then(onRefresh, () => undefined);
  }, [api, isFirstView, match.id, onRefresh]);
  return isFirstView;
}

export function MatchResult({ score, ...props }: MatchViewProps & { score: Score }): ReactNode {
  const { match } = props;
  const { courtOutcome, confirmationMethod } = match;
  const profile = useProfile();
  const isFirstView = useIsFirstView(props);
  const [isCelebrationClosed, setIsCelebrationClosed] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  const crownHolder = courtOutcome?.hasTakenCrown ? courtOutcome.crownHolder : null;
  if (isFirstView && !isCelebrationClosed && crownHolder?.player.id === profile.id) {
    return <CrownCelebration court={match.court} standing={crownHolder} onClose={() => setIsCelebrationClosed(true)} />;
  }
  return (
    <MatchLayout
      {...props}
      headline={getHeadline(match, score)}
      score={score}
      footer={
        <ButtonRow>
          <Button label="Share" icon={ExportIcon} variant="secondary" flex={1} onPress={() => setIsSharing(true)} />
          {match.canRematch && <RematchButton match={match} label="Run it back" flex={1} />}
        </ButtonRow>
      }
    >
      <RatingChangeCard match={match} score={score} isAnimated={isFirstView} />
      {courtOutcome && <CourtOutcomeNotice courtId={match.court.id} outcome={courtOutcome} />}
      {confirmationMethod && confirmationMethod !== 'agreement' && (
        <Text variant="caption" align="center">
          {CONFIRMATION_TEXTS[confirmationMethod]}
        </Text>
      )}
      {isSharing && <ShareResultSheet match={match} score={score} onClose={() => setIsSharing(false)} />}
    </MatchLayout>
  );
}
