import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Receiver, WebSocket } from 'ws';
import { createFrameWriter } from './frame-writer';

/** Records the text of each `message` event, and the type of any other frame. */
function createRecordingPeer(bufferedAmount = 0) {
  const writtenFrames: string[] = [];
  const receiver = new Receiver().on('message', (data: Buffer) => {
    const frame = JSON.parse(data.toString());
    writtenFrames.push(frame.message?.text ?? frame.type);
  });
  return {
    writtenFrames,
    stream: { cork: vi.fn(), uncork: vi.fn(), write: (bytes: Buffer) => receiver.write(bytes) },
    socket: { bufferedAmount, OPEN: WebSocket.OPEN, readyState: WebSocket.OPEN, terminate: vi.fn() },
  };
}

function sendMessages(writer, peer, texts: string[]) {
  for (const text of texts) writer.sendFrame([peer], { type: 'message', message: { text } });
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

it.for([
  [0, ['First']],
  [249, ['First']],
  [250, ['First', 'Second', 'Third']],
])('has written, %i ms after three messages, %j', ([elapsedMs, expectedFrames]) => {
  const peer = createRecordingPeer();
  sendMessages(createFrameWriter(), peer, ['First', 'Second', 'Third']);

  vi.advanceTimersByTime(elapsedMs);

  expect(peer.writtenFrames).toEqual(expectedFrames);
});

it('writes a message at once after an interval without one', () => {
  const writer = createFrameWriter();
  const peer = createRecordingPeer();
  sendMessages(writer, peer, ['First', 'Second']);
  vi.advanceTimersByTime(500);

  sendMessages(writer, peer, ['Third']);

  expect(peer.writtenFrames).toEqual(['First', 'Second', 'Third']);
});

it('does not defer a message because another peer has received one', () => {
  const writer = createFrameWriter();
  const peer = createRecordingPeer();
  sendMessages(writer, createRecordingPeer(), ['Other']);

  sendMessages(writer, peer, ['First']);

  expect(peer.writtenFrames).toEqual(['First']);
});

it('writes any other frame at once, after the deferred messages', () => {
  const writer = createFrameWriter();
  const peer = createRecordingPeer();
  sendMessages(writer, peer, ['First', 'Second']);

  writer.sendFrame([peer], { type: 'pong' });

  expect(peer.writtenFrames).toEqual(['First', 'Second', 'pong']);
});

it('discards the deferred messages of a socket that has begun to close', () => {
  const peer = createRecordingPeer();
  sendMessages(createFrameWriter(), peer, ['First', 'Second']);
  peer.socket.readyState = WebSocket.CLOSING;

  vi.advanceTimersByTime(250);

  expect(peer.writtenFrames).toEqual(['First']);
});

it.for([1, 200, 70_000])('writes a message of %i multibyte characters whole', (characterCount) => {
  const peer = createRecordingPeer();
  const text = '🏀'.repeat(characterCount);

  sendMessages(createFrameWriter(), peer, [text]);

  expect(peer.writtenFrames).toEqual([text]);
});

it.for([
  [1_048_576, 0],
  [1_048_577, 1],
])('terminates a peer with %i unsent bytes %i times', ([bufferedAmount, expectedCount]) => {
  const peer = createRecordingPeer(bufferedAmount);

  createFrameWriter().sendFrame([peer], { type: 'pong' });

  expect(peer.socket.terminate).toHaveBeenCalledTimes(expectedCount);
});
