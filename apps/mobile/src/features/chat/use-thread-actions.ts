import type { Thread } from '@streetball/core/contract/chat';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useSheets, type SheetAction } from '../../ui/sheets-provider';
import { useBlockPlayer } from '../blocks/use-block-player';
import { isGroupChannel } from './message-texts';

interface ThreadActions {
  showThreadActions: () => void;
  showMessageActions: (messageId: string, sender: PlayerSummary) => void;
}

function createReportAction(label: string, targetType: 'user' | 'message' | 'team', targetId: string): SheetAction {
  return {
    label,
    icon: FlagIcon,
    onPress: () => router.push({ pathname: '/report', params: { targetType, targetId } }),
  };
}

function createProfileAction(playerId: string): SheetAction {
  return { label: 'View profile', icon: UserCircleIcon, onPress: () => router.push(`/players/${playerId}`) };
}

export function useThreadActions(thread: Thread): ThreadActions {
  const { showActions } = useSheets();
  const { blockPlayer, unblockPlayer } = useBlockPlayer();
  const { counterpart } = thread;

  function createBlockAction(player: PlayerSummary): SheetAction {
    const isBlocked = thread.blockedPlayerIds.includes(player.id);
    return {
      label: `${isBlocked ? 'Unblock' : 'Block'} ${player.displayName}`,
      icon: ProhibitIcon,
      isDestructive: !isBlocked,
      onPress: () => (isBlocked ? unblockPlayer(player) : blockPlayer(player)),
    };
  }

  function createCounterpartActions(): SheetAction[] {
    if (isGroupChannel(thread)) {
      return [
        { label: 'View team', icon: UsersThreeIcon, onPress: () => router.push(`/teams/${counterpart.id}`) },
        {
          ...createReportAction('Report team', 'team', counterpart.id),
          description: 'To report or block one player, hold their message',
        },
      ];
    }
    return [
      createProfileAction(counterpart.id),
      {
        ...createReportAction(`Report ${counterpart.name}`, 'user', counterpart.id),
        description: 'To report one message, hold it',
      },
      createBlockAction({ id: counterpart.id, displayName: counterpart.name }),
    ];
  }

  return {
    showThreadActions: () =>
      showActions(counterpart.name, [
        thread.kind === 'match' && {
          label: 'View match',
          icon: SwordIcon,
          onPress: () => router.push(`/matches/${thread.refId}`),
        },
        ...createCounterpartActions(),
      ]),
    showMessageActions: (messageId, sender) =>
      showActions(sender.displayName, [
        createProfileAction(sender.id),
        createReportAction('Report message', 'message', messageId),
        createBlockAction(sender),
      ]),
  };
}
