import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';
import { Agent } from 'undici';
import { buildExpoMessage, mapExpoReceipt, mapExpoTicket } from './expo-messages';
import type { PushFailure, PushReceipt, PushSender, PushTicket } from './push-sender';

// Expo's limit per project. Each instance counts alone, so several instances can still receive a 429 and retry.
const MAX_MESSAGES_PER_SECOND = 600;
// With undici's default of 300 s, a stalled push service would occupy every job worker.
const REQUEST_TIMEOUT_MS = 10_000;

/** The fields that the SDK adds to an HTTP error. A network error, a timeout and a wrong ticket count have neither. */
interface ExpoRequestError {
  statusCode?: number;
  code?: string;
}

function mapRequestError({ statusCode, code }: ExpoRequestError): PushFailure {
  if (statusCode === undefined) return { status: 'retryable', errorCode: 'NO_VALID_RESPONSE' };
  const isRejected = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return { status: isRejected ? 'rejected' : 'retryable', errorCode: code ?? `HTTP_${statusCode}` };
}

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({
    accessToken,
    httpAgent: new Agent({ headersTimeout: REQUEST_TIMEOUT_MS, bodyTimeout: REQUEST_TIMEOUT_MS }),
  });
  const rateLimiter = new RateLimiterQueue(new RateLimiterMemory({ points: MAX_MESSAGES_PER_SECOND, duration: 1 }));

  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
    await rateLimiter.removeTokens(chunk.length);
    try {
      return (await expo.sendPushNotificationsAsync(chunk)).map(mapExpoTicket);
    } catch (error) {
      const requestError = error as ExpoRequestError;
      if (requestError.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && chunk.length > 1) return sendHalves(chunk);
      return chunk.map(() => mapRequestError(requestError));
    }
  }

  /** Expo refuses a request that mixes projects, so one foreign token would otherwise fail its whole chunk. */
  async function sendHalves(chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
    const middleIndex = Math.ceil(chunk.length / 2);
    return [...(await sendChunk(chunk.slice(0, middleIndex))), ...(await sendChunk(chunk.slice(middleIndex)))];
  }

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(buildExpoMessage))) {
        tickets.push(...(await sendChunk(chunk)));
      }
      return tickets;
    },
    async fetchReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        for (const [ticketId, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          receipts.set(ticketId, mapExpoReceipt(receipt));
        }
      }
      return receipts;
    },
  };
}
