import { MAX_SUBSCRIPTION_COUNT } from '@streetball/core/contract/realtime';
import type { Topic } from '@streetball/core/contract/topics';
import type { RealtimeConnection } from './realtime-connection';

const SUBSCRIPTION_TIMEOUT_MS = 1000;

export interface Subscriptions {
  /** Subscribes until the returned function is called. Topics are reference-counted. */
  retainTopics: (topics: Topic[]) => () => void;
  /** Resolves when the server has acknowledged the current topics, when it is unreachable, or after a timeout. */
  waitForAcknowledgement: () => Promise<void>;
}

interface SubscriptionCallbacks {
  /** Any event may have been missed. */
  onResync: () => void;
  /** Events on this topic are no longer received. */
  onRelease: (topic: Topic) => void;
}

export function createSubscriptions(
  connection: RealtimeConnection,
  { onResync, onRelease }: SubscriptionCallbacks,
): Subscriptions {
  const referenceCounts = new Map<Topic, number>();
  const waitingCallbacks = new Set<() => void>();
  let state: 'connecting' | 'connected' | 'disconnected' = 'connecting';
  let unacknowledgedCount = 0;
  let isSendScheduled = false;

  function sendTopics(): void {
    isSendScheduled = false;
    if (!connection.isAuthenticated()) return;
    unacknowledgedCount++;
    connection.sendFrame({ type: 'subscribe', topics: [...referenceCounts.keys()].slice(-MAX_SUBSCRIPTION_COUNT) });
  }

  /** The changes of one render share a frame. */
  function scheduleSend(): void {
    if (isSendScheduled) return;
    isSendScheduled = true;
    queueMicrotask(sendTopics);
  }

  function isSettled(): boolean {
    return state === 'disconnected' || (state === 'connected' && unacknowledgedCount === 0 && !isSendScheduled);
  }

  connection.addListener((event) => {
    if (event.type === 'authenticated') {
      state = 'connecting';
      unacknowledgedCount = 0;
      sendTopics();
    }
    if (event.type === 'subscribed') {
      unacknowledgedCount--;
      if (state === 'connecting') onResync();
      state = 'connected';
    }
    if (event.type === 'resync') onResync();
    if (event.type === 'disconnected') state = 'disconnected';
    if (isSettled()) waitingCallbacks.forEach((callback) => callback());
  });

  function changeReferenceCount(topic: Topic, delta: number): void {
    const previousCount = referenceCounts.get(topic) ?? 0;
    const count = previousCount + delta;
    if (count === 0) {
      referenceCounts.delete(topic);
      onRelease(topic);
    } else {
      referenceCounts.set(topic, count);
    }
    if (count === 0 || previousCount === 0) scheduleSend();
  }

  return {
    retainTopics(topics) {
      topics.forEach((topic) => changeReferenceCount(topic, 1));
      return () => topics.forEach((topic) => changeReferenceCount(topic, -1));
    },
    waitForAcknowledgement() {
      if (isSettled()) return Promise.resolve();
      return new Promise((resolve) => {
        const timer = setTimeout(finishWaiting, SUBSCRIPTION_TIMEOUT_MS);
        function finishWaiting(): void {
          clearTimeout(timer);
          waitingCallbacks.delete(finishWaiting);
          resolve();
        }
        waitingCallbacks.add(finishWaiting);
      });
    },
  };
}
