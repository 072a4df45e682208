import { randomUUID } from 'node:crypto';
import { FakeChatBackend } from '../../../test/fake-chat-service';
import { buildPlayer } from '../../../test/fixtures';
import { fetchThread } from './thread-cache';

describe('fetchThread', () => {
  it('includes a message that arrives after the server has read the thread', async () => {
    const backend = new FakeChatBackend();
    const [reader, writer] = ['JayRock', 'DreDay'].map((name) => backend.createService(buildPlayer(name)));
    const channelId = backend.createChannel([reader.player, writer.player]);

    const thread = fetchThread(reader, channelId);
    void writer.sendMessage({ id: randomUUID(), channelId, text: 'In flight' });

    expect((await thread).messages).toMatchObject([{ text: 'In flight' }]);
  });
});
