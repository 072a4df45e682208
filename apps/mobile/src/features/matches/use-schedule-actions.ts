import type { Match } from '@streetball/core/contract/matches';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useApiMutation } from '../../api/use-api-mutation';
import { useSheets, type SheetAction } from '../../ui/sheets-provider';
import { getPerspective } from './match-perspective';
import { useCacheMatch } from './match-queries';

export type MatchSheet = 'score' | 'proposal' | 'lineup';

/** The menu entries that apply until the start. */
export function useScheduleActions(match: Match, openSheet: (sheet: MatchSheet) => void): (SheetAction | false)[] {
  const { showConfirmation } = useSheets();
  const onSuccess = useCacheMatch();
  const cancelMatch = useApiMutation('cancelMatch', { onSuccess });
  const withdraw = useApiMutation('withdrawFromMatchLineup', { onSuccess });
  const canManage = match.isRepresentative && match.isUnstarted;
  const input = { matchId: match.id };

  return [
    canManage && { label: 'Propose a new time', icon: ClockIcon, onPress: () => openSheet('proposal') },
    match.lineupCandidates.length > 0 && {
      label: 'Edit lineup',
      icon: UsersThreeIcon,
      onPress: () => openSheet('lineup'),
    },
    match.canWithdraw && {
      label: 'Drop out of the lineup',
      icon: SignOutIcon,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: 'Drop out of the lineup?',
          message: 'The match goes ahead without you, and you won’t earn court points from it.',
          confirmLabel: 'Drop out',
          isDestructive: true,
          onConfirm: () => withdraw.mutate(input),
        }),
    },
    canManage && {
      label: 'Cancel match',
      icon: XCircleIcon,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: 'Cancel this match?',
          message: `We’ll tell ${getPerspective(match).opponent.competitor.name}. No rating changes, and it can’t be undone.`,
          confirmLabel: 'Cancel match',
          cancelLabel: 'Keep it',
          isDestructive: true,
          onConfirm: () => cancelMatch.mutate(input),
        }),
    },
  ];
}
