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
import { openReportForm } from '../reports/open-report-form';
import { isGroupChannel } from './message-texts';

interface ThreadActions {
  showThreadActions: () => void;
  showMessageActions: (messageId: string, sender: PlayerSummary) => void;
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
          label: 'Report team',
          description: 'To report or block one player, hold their message',
          icon: FlagIcon,
          onPress: () => openReportForm('team', counterpart.id),
        },
      ];
    }
    return [
      createProfileAction(counterpart.id),
      {
        label: `Report ${counterpart.name}`,
        description: 'To report one message, hold it',
        icon: FlagIcon,
        onPress: () => openReportForm('user', counterpart.id),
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
        { label: 'Report message', icon: FlagIcon, onPress: () => openReportForm('message', messageId, sender.id) },
        createBlockAction(sender),
      ]),
  };
}
