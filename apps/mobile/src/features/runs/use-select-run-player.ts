import type { Run } from '@streetball/core/contract/runs';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { isRunActive } from '@streetball/core/rules/runs';
import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useApiMutation } from '../../api/use-api-mutation';
import { useSheets } from '../../ui/sheets-provider';
import { useCacheRun } from './run-queries';

/** Returns the handler for a press on a joined player: the host gets a menu, and anyone else the profile. */
export function useSelectRunPlayer(run: Run): (player: PlayerSummary) => void {
  const { showActions, showConfirmation } = useSheets();
  const removePlayer = useApiMutation('removeRunPlayer', { onSuccess: useCacheRun() });

  return ({ id, displayName }) => {
    const openProfile = (): void => router.push(`/players/${id}`);
    if (!run.isHost || id === run.host?.id || !isRunActive(run.status)) return openProfile();

    const confirmRemoval = (): void =>
      showConfirmation({
        title: 'Remove this player?',
        message: `${displayName} is notified and can’t rejoin this run.`,
        confirmLabel: 'Remove',
        isDestructive: true,
        onConfirm: () => removePlayer.mutate({ runId: run.id, playerId: id }),
      });
    showActions(displayName, [
      { label: 'View profile', icon: UserIcon, onPress: openProfile },
      { label: 'Remove from run', icon: XCircleIcon, isDestructive: true, onPress: confirmRemoval },
    ]);
  };
}
