import { ApiError } from '@streetball/core/contract/api-error';
import type { Message } from '@streetball/core/contract/chat';
import { NetworkError } from '../../api/client';
import type { ChatService } from './chat-service';
import type { Outbox, OutboxEntry } from './outbox';

const RETRY_DELAY_MS = 5000;

interface DeliveryCallbacks {
  /** Called before the entry leaves the outbox, so that the message is never absent from the screen. */
  onAccepted: (message: Message) => void;
  onUnexpectedError: (error: unknown) => void;
}

/** Sends the pending entries one at a time, which preserves their order, until the returned function is called. */
export function startOutboxDelivery(
  outbox: Outbox,
  service: ChatService,
  { onAccepted, onUnexpectedError }: DeliveryCallbacks,
): () => void {
  let isSending = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextEntry(): OutboxEntry | undefined {
    return isStopped ? undefined : outbox.getEntries().find((entry) => entry.refusalCode === null);
  }

  /** Rejects when the entry stays pending. */
  async function sendEntry({ id, channelId, text }: OutboxEntry): Promise<void> {
    try {
      onAccepted(await service.sendMessage({ id, channelId, text }));
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'rate_limited') throw error;
      return outbox.markEntryRefused(id, error.code);
    }
    await outbox.removeEntry(id);
  }

  async function sendPendingEntries(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) await sendEntry(entry);
    } catch (error) {
      if (!(error instanceof NetworkError || error instanceof ApiError)) onUnexpectedError(error);
      if (!isStopped) retryTimer = setTimeout(() => void sendPendingEntries(), RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  const unsubscribeFromOutbox = outbox.subscribe(() => void sendPendingEntries());
  const removeServiceListener = service.addListener((event) => {
    if (event.type === 'connected') void sendPendingEntries();
  });
  outbox.loadEntries().catch(onUnexpectedError);

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
    removeServiceListener();
  };
}
