import { waitFor } from '@testing-library/react-native';

/** Accepts every connection and subscription, and lets a test send frames to the app. */
export class FakeSocketServer {
  readonly receivedFrames = [];
  readonly sockets = new Set<EventTarget>();
  readonly WebSocket = createSocketClass(this);
  /** Without it, a message is never acknowledged. */
  onSendMessage?: (frame) => void;

  sendFrame(frame) {
    for (const socket of this.sockets)
      socket.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(frame) }));
  }

  waitForConnection() {
    return waitFor(() => expect(this.receivedFrames).toContainEqual(expect.objectContaining({ type: 'subscribe' })));
  }

  closeSockets(code: number) {
    for (const socket of this.sockets) socket.dispatchEvent(Object.assign(new Event('close'), { code }));
    this.sockets.clear();
  }

  receiveFrame(frame) {
    this.receivedFrames.push(frame);
    if (frame.type === 'authenticate') this.sendFrame({ type: 'authenticated' });
    if (frame.type === 'subscribe') this.sendFrame({ type: 'subscribed', topics: frame.topics, refusedTopics: [] });
    if (frame.type === 'sendMessage') this.onSendMessage?.(frame);
  }
}

function createSocketClass(server: FakeSocketServer) {
  return class FakeWebSocket extends EventTarget {
    readyState = 1;

    constructor() {
      super();
      server.sockets.add(this);
      setTimeout(() => this.dispatchEvent(new Event('open')));
    }

    send(text: string) {
      setTimeout(() => server.receiveFrame(JSON.parse(text)));
    }

    close() {
      this.readyState = 3;
      server.sockets.delete(this);
    }
  };
}
