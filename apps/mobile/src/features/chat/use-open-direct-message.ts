import type { ChannelSummary } from '@streetball/core/contract/chat';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { showErrorToast } from '../../ui/toast';
import { useChat } from './chat-provider';
import { CHANNELS_QUERY_KEY } from './chat-queries';

interface DirectMessageOpener {
  /** Opens the thread with the player, or shows a toast when that is refused. */
  openDirectMessage: (playerId: string) => void;
  /** The player whose thread is being opened. */
  pendingPlayerId: string | null;
}

/** `onOpen` is called just before the navigation. */
export function useOpenDirectMessage(onOpen?: () => void): DirectMessageOpener {
  const { service } = useChat();
  const queryClient = useQueryClient();

  /** A listed channel needs no request, so it opens offline too. */
  async function getChannelId(playerId: string): Promise<string> {
    const channels = queryClient.getQueryData<ChannelSummary[]>(CHANNELS_QUERY_KEY);
    const channel = channels?.find(({ kind, counterpart }) => kind === 'dm' && counterpart.id === playerId);
    return channel?.id ?? service.openDirectChannel(playerId);
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: getChannelId,
    onSuccess(channelId) {
      onOpen?.();
      router.navigate(`/chats/${channelId}`);
    },
    onError: showErrorToast,
  });
  return { openDirectMessage: mutate, pendingPlayerId: isPending ? variables : null };
}
