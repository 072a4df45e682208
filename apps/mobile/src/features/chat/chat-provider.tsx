import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useAccountStorage } from '../../api/account-storage';
import { useApiClient } from '../../api/client';
import { useRealtimeConnection } from '../../api/realtime/realtime-context';
import { usePlatform } from '../../platform/platform';
import { useRequiredContext } from '../../required-context';
import type { ChatService } from './chat-service';
import { createOutbox, type Outbox, type OutboxEntry } from './outbox';
import { startOutboxDelivery } from './outbox-delivery';
import { createServerChatService } from './server-chat-service';
import { cacheMessage } from './thread-cache';

interface Chat {
  service: ChatService;
  outbox: Outbox;
}

const ChatContext = createContext<Chat | null>(null);

/** Delivers the account's outbox and caches incoming messages, whichever screen is open. */
export function ChatProvider({ children }: PropsWithChildren): ReactNode {
  const { errorReporter } = usePlatform();
  const api = useApiClient();
  const connection = useRealtimeConnection();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const chat = useMemo(
    () => ({ service: createServerChatService(api, connection), outbox: createOutbox(storage) }),
    [api, connection, storage],
  );

  useEffect(
    () =>
      chat.service.addListener((event) => {
        if (event.type === 'message') cacheMessage(queryClient, event.message);
      }),
    [chat, queryClient],
  );
  useEffect(
    () =>
      startOutboxDelivery(chat.outbox, chat.service, {
        onAccepted: (message) => cacheMessage(queryClient, message),
        onUnexpectedError: errorReporter.reportError,
      }),
    [chat, queryClient, errorReporter],
  );

  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): Chat {
  return useRequiredContext(ChatContext, 'ChatProvider');
}

export function useOutboxEntries(): OutboxEntry[] {
  const { outbox } = useChat();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}
