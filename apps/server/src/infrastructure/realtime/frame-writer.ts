import type { ServerFrame } from '@streetball/core/contract/realtime';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { encodeTextFrame } from './frame-encoding';

const MESSAGE_FLUSH_INTERVAL_MS = 250;
const MAX_BUFFERED_BYTES = 1_048_576;

/** A WebSocket and its TCP stream. ws writes each control frame synchronously, so other frames can share the stream. */
export interface Peer {
  socket: WebSocket;
  stream: Duplex;
}

export interface FrameWriter {
  sendFrame: (peers: Peer[], frame: ServerFrame) => void;
  sendEncodedFrame: (peers: Peer[], type: ServerFrame['type'], json: string) => void;
}

function writeFrames({ socket, stream }: Peer, frames: Buffer[]): void {
  // This bounds the memory of a client that does not read. It refetches when it reconnects.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
  // No data frame may follow the close frame.
  if (socket.readyState === socket.OPEN) stream.write(Buffer.concat(frames));
}

/**
 * A system call is the largest cost of a delivery, so `message` events are throttled for each peer: the first is not
 * deferred, and those that follow it closely share a write per interval. Any other frame takes the deferred ones with
 * it, so a peer receives its frames in order.
 */
export function createFrameWriter(): FrameWriter {
  // A peer has an entry from a `message` event until a flush finds that none has followed.
  const deferredFrames = new Map<Peer, Buffer[]>();
  const corkedStreams: Duplex[] = [];

  function flushDeferredFrames(): void {
    for (const [peer, frames] of deferredFrames) {
      if (frames.length > 0) writeFrames(peer, frames.splice(0));
      else deferredFrames.delete(peer);
    }
    if (deferredFrames.size > 0) scheduleFlush();
  }

  function scheduleFlush(): void {
    setTimeout(flushDeferredFrames, MESSAGE_FLUSH_INTERVAL_MS).unref();
  }

  function uncorkStreams(): void {
    for (const stream of corkedStreams.splice(0)) stream.uncork();
  }

  /** The frames that a peer receives in one iteration of the event loop share one system call. */
  function sendImmediateFrame(peer: Peer, data: Buffer): void {
    if (corkedStreams.length === 0) setImmediate(uncorkStreams);
    corkedStreams.push(peer.stream);
    peer.stream.cork();
    const earlierFrames = deferredFrames.get(peer)?.splice(0) ?? [];
    writeFrames(peer, [...earlierFrames, data]);
  }

  function sendThrottledFrame(peer: Peer, data: Buffer): void {
    const frames = deferredFrames.get(peer);
    if (frames) return void frames.push(data);
    sendImmediateFrame(peer, data);
    if (deferredFrames.size === 0) scheduleFlush();
    deferredFrames.set(peer, []);
  }

  function sendEncodedFrame(peers: Peer[], type: ServerFrame['type'], json: string): void {
    const data = encodeTextFrame(json);
    const sendData = type === 'message' ? sendThrottledFrame : sendImmediateFrame;
    for (const peer of peers) sendData(peer, data);
  }

  return { sendEncodedFrame, sendFrame: (peers, frame) => sendEncodedFrame(peers, frame.type, JSON.stringify(frame)) };
}
