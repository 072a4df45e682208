import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGE_COUNT = 100;
const MAX_RECEIPT_ID_COUNT = 1000;
const MAX_MESSAGE_BYTES = 4096;

function buildRequestError(status: number, code: string) {
  return { status, body: { errors: [{ code, message: `The request failed with ${code}` }] } };
}

function buildMessageError(pushToken: string, error: string) {
  return { status: 'error', message: `${pushToken} failed with ${error}`, details: { error } };
}

/** The documented behaviour of Expo's push API, on loopback. The SDK uses it when EXPO_BASE_URL is `url`. */
export class ExpoPushMock {
  url = '';
  /** Every request, as `{ path, authorization, body }`. */
  requests = [];
  /** The messages that received a successful ticket. */
  acceptedMessages = [];
  /** Each entry fails one request: an HTTP status, or 'disconnect'. */
  requestFailures: (number | 'disconnect')[] = [];
  /** Expo error codes by push token. */
  ticketErrors = new Map<string, string>();
  receiptErrors = new Map<string, string>();
  /** Tokens that belong to another Expo project. */
  foreignTokens = new Set<string>();
  areReceiptsReady = true;

  readonly #tokensByTicketId = new Map<string, string>();
  readonly #server = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    this.requests.push({ path: request.url, authorization: request.headers.authorization, body });
    const failure = this.requestFailures.shift();
    if (failure === 'disconnect') return void response.destroy();
    const result = failure ? buildRequestError(failure, `STATUS_${failure}`) : this.#routeRequest(request.url, body);
    response.writeHead(result.status, { 'content-type': 'application/json' }).end(JSON.stringify(result.body));
  });

  async start() {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.#server.address().port}`;
  }

  reset() {
    this.requests = [];
    this.acceptedMessages = [];
    this.requestFailures = [];
    this.ticketErrors.clear();
    this.receiptErrors.clear();
    this.foreignTokens.clear();
    this.areReceiptsReady = true;
  }

  async stop() {
    this.#server.closeAllConnections();
    await once(this.#server.close(), 'close');
  }

  #routeRequest(path, body) {
    if (path === '/--/api/v2/push/send') return this.#sendMessages(body);
    if (path === '/--/api/v2/push/getReceipts') return this.#getReceipts(body.ids);
    return buildRequestError(404, 'NOT_FOUND');
  }

  #sendMessages(messages) {
    if (messages.length > MAX_MESSAGE_COUNT) return buildRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const projectCount = new Set(messages.map(({ to }) => this.foreignTokens.has(to))).size;
    if (projectCount > 1) return buildRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    return { status: 200, body: { data: messages.map((message) => this.#createTicket(message)) } };
  }

  #createTicket(message) {
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES) {
      return buildMessageError(message.to, 'MessageTooBig');
    }
    const error = this.ticketErrors.get(message.to);
    if (error) return buildMessageError(message.to, error);
    const id = randomUUID();
    this.#tokensByTicketId.set(id, message.to);
    this.acceptedMessages.push(message);
    return { status: 'ok', id };
  }

  #getReceipts(ticketIds: string[]) {
    if (ticketIds.length > MAX_RECEIPT_ID_COUNT) return buildRequestError(400, 'PUSH_TOO_MANY_RECEIPTS');
    const readyIds = ticketIds.filter((id) => this.areReceiptsReady && this.#tokensByTicketId.has(id));
    const receipts = readyIds.map((id) => {
      const pushToken = this.#tokensByTicketId.get(id);
      const error = this.receiptErrors.get(pushToken);
      return [id, error ? buildMessageError(pushToken, error) : { status: 'ok' }];
    });
    return { status: 200, body: { data: Object.fromEntries(receipts) } };
  }
}
