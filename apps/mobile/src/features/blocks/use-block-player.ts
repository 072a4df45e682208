import type { PlayerSummary } from '@streetball/core/contract/users';
import { useApiMutation } from '../../api/use-api-mutation';
import { useSheets } from '../../ui/sheets-provider';
import { showToast } from '../../ui/toast';

interface BlockControls {
  /** Asks for confirmation first. */
  blockPlayer: (player: PlayerSummary) => void;
  /** Asks for confirmation first. */
  unblockPlayer: (player: PlayerSummary) => void;
  isPending: boolean;
}

export function useBlockPlayer(): BlockControls {
  const { showConfirmation } = useSheets();
  const block = useApiMutation('blockPlayer', { onSuccess: () => showToast('Player blocked') });
  const unblock = useApiMutation('unblockPlayer', { onSuccess: () => showToast('Player unblocked') });

  return {
    blockPlayer: ({ id, displayName }) =>
      showConfirmation({
        title: `Block ${displayName}?`,
        message:
          'They won’t be able to message, challenge or invite you, and they’re taken out of your upcoming runs. Matches you already agreed still stand. We won’t tell them.',
        confirmLabel: 'Block',
        isDestructive: true,
        onConfirm: () => block.mutate({ playerId: id }),
      }),
    unblockPlayer: ({ id, displayName }) =>
      showConfirmation({
        title: `Unblock ${displayName}?`,
        message: 'They’ll be able to message, challenge and invite you again, and join your runs.',
        confirmLabel: 'Unblock',
        onConfirm: () => unblock.mutate({ playerId: id }),
      }),
    isPending: block.isPending || unblock.isPending,
  };
}
