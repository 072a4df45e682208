import { ApiError } from '@streetball/core/contract/api-error';
import { randomUUID } from 'node:crypto';
import { FakeChatBackend } from '../../../test/fake-chat-service';
import { createMemoryStorage } from '../../../test/fake-platform';
import { buildPlayer, TEST_NOW } from '../../../test/fixtures';
import { NetworkError } from '../../api/client';
import { createOutbox } from './outbox';
import { startOutboxDelivery } from './outbox-delivery';

const FIVE_TEXTS = ['One', 'Two', 'Three', 'Four', 'Five'];

function createScenario() {
  const backend = new FakeChatBackend();
  const [sender, recipient] = [buildPlayer('JayRock'), buildPlayer('DreDay')];
  const service = backend.createService(sender);
  const channelId = backend.createChannel([sender, recipient]);
  const storage = createMemoryStorage();

  /** Each call is one run of the app on the same storage. */
  function startApp() {
    const outbox = createOutbox(storage);
    const onUnexpectedError = jest.fn();
    const stopApp = startOutboxDelivery(outbox, service, { onAccepted: jest.fn(), onUnexpectedError });
    async function queueTexts(texts: string[], targetChannelId = channelId) {
      const createdAt = TEST_NOW.toISOString();
      await Promise.all(
        texts.map((text) => outbox.appendEntry({ id: randomUUID(), channelId: targetChannelId, text, createdAt })),
      );
    }
    return { outbox, stopApp, queueTexts };
  }

  /** Settles every promise and advances the timers, then reads what the server has stored. */
  async function listStoredTexts(elapsedMs = 0) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return backend.channels[0].messages.map((message) => message.text);
  }

  const blockSender = () => backend.blockPlayer(recipient.id, sender.id);
  return { backend, service, storage, startApp, listStoredTexts, blockSender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('outbox delivery', () => {
  it('sends five offline messages once each and in order on reconnecting', async () => {
    const { service, startApp, listStoredTexts } = createScenario();
    service.setConnected(false);
    await startApp().queueTexts(FIVE_TEXTS);
    await listStoredTexts();

    service.setConnected(true);

    expect(await listStoredTexts()).toEqual(FIVE_TEXTS);
  });

  it('sends the messages of an earlier run before new ones', async () => {
    const { service, startApp, listStoredTexts } = createScenario();
    service.setConnected(false);
    const firstRun = startApp();
    await firstRun.queueTexts(FIVE_TEXTS);
    firstRun.stopApp();
    service.setConnected(true);

    await startApp().queueTexts(['Six']);

    expect(await listStoredTexts()).toEqual([...FIVE_TEXTS, 'Six']);
  });

  it('leaves one copy and an empty outbox after a lost acknowledgement', async () => {
    const { service, startApp, listStoredTexts } = createScenario();
    const sendMessage = service.sendMessage.bind(service);
    jest.spyOn(service, 'sendMessage').mockImplementationOnce(async (draft) => {
      await sendMessage(draft);
      throw new NetworkError('timeout', 'sendMessage');
    });
    const { outbox, queueTexts } = startApp();

    await queueTexts(['Once']);

    expect(await listStoredTexts(5000)).toEqual(['Once']);
    expect(outbox.getEntries()).toEqual([]);
  });

  it('keeps a rate-limited message pending and sends it later', async () => {
    const { service, startApp, listStoredTexts } = createScenario();
    jest.spyOn(service, 'sendMessage').mockRejectedValueOnce(new ApiError('rate_limited', 'limit reached'));

    await startApp().queueTexts(['Later']);

    expect(await listStoredTexts(5000)).toEqual(['Later']);
  });

  it('marks a queued message as refused when the recipient has since blocked the sender', async () => {
    const { service, startApp, listStoredTexts, blockSender } = createScenario();
    service.setConnected(false);
    const { outbox, queueTexts } = startApp();
    await queueTexts(['Hello']);
    await listStoredTexts();
    blockSender();

    service.setConnected(true);
    await listStoredTexts();

    expect(outbox.getEntries()).toMatchObject([{ text: 'Hello', refusalCode: 'direct_message_refused' }]);
  });

  it('sends the messages behind a refused one', async () => {
    const { startApp, listStoredTexts } = createScenario();
    const { queueTexts } = startApp();
    await queueTexts(['Unknown channel'], randomUUID());

    await queueTexts(['Next']);

    expect(await listStoredTexts()).toEqual(['Next']);
  });

  it('sends a refused message when it is retried', async () => {
    const { backend, startApp, listStoredTexts, blockSender } = createScenario();
    blockSender();
    const { outbox, queueTexts } = startApp();
    await queueTexts(['Hello']);
    await listStoredTexts();
    backend.blocks.pop();

    await outbox.appendEntry(outbox.getEntries()[0]);

    expect(await listStoredTexts()).toEqual(['Hello']);
  });

  it('does not send a message that could not be persisted', async () => {
    const { storage, startApp, listStoredTexts } = createScenario();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(startApp().queueTexts(['Hello'])).rejects.toThrow('Disk full');

    expect(await listStoredTexts()).toEqual([]);
  });

  it('sends nothing after it is stopped', async () => {
    const { service, startApp, listStoredTexts } = createScenario();
    service.setConnected(false);
    const { queueTexts, stopApp } = startApp();
    await queueTexts(['Hello']);

    stopApp();
    service.setConnected(true);

    expect(await listStoredTexts(5000)).toEqual([]);
  });
});
