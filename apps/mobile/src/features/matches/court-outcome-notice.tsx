import type { CourtOutcome } from '@streetball/core/contract/matches';
import { WIN_POINTS } from '@streetball/core/rules/court-points';
import { router } from 'expo-router';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { Notice } from '../../ui/notice';

function describePoints(points: number): string {
  return points > WIN_POINTS ? `${WIN_POINTS} for the win, ${points - WIN_POINTS} for beating a higher rating.` : '';
}

function describeCrownRace({ crownHolder, crownGap, hasTakenCrown }: CourtOutcome): string {
  if (!crownHolder) return 'The crown is up for grabs.';
  if (crownGap !== null) return `${crownGap} more to take the crown from ${crownHolder.player.displayName}.`;
  return hasTakenCrown ? 'This match won you the crown.' : 'You hold the crown.';
}

export function CourtOutcomeNotice({ courtId, outcome }: { courtId: string; outcome: CourtOutcome }): ReactNode {
  const { points, viewerStanding } = outcome;
  return (
    <Notice
      icon={CrownIcon}
      tone={points > 0 ? 'gold' : 'neutral'}
      title={joinDetails(
        points > 0 ? `+${points} court points` : 'No court points',
        viewerStanding && `now #${viewerStanding.rank}`,
      )}
      message={`${describePoints(points)} ${describeCrownRace(outcome)}`.trim()}
      onPress={() => router.push({ pathname: '/leaderboards', params: { courtId } })}
    />
  );
}
