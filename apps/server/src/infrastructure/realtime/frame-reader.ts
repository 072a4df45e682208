import { clientFrameSchema, CLOSE_CODES, type ClientFrame } from '@streetball/core/contract/realtime';
import * as v from 'valibot';
import type { WebSocket } from 'ws';

const FRAME_WINDOW_MS = 10_000;
const MAX_FRAME_COUNT_PER_WINDOW = 200;

const frameTextSchema = v.pipe(v.string(), v.parseJson(), clientFrameSchema);

/** Calls `onFrame` for each valid frame. Closes the socket on an invalid frame or above the frame rate. */
export function readFrames(socket: WebSocket, onFrame: (frame: ClientFrame) => void): void {
  let windowStartMs = performance.now();
  let windowFrameCount = 0;

  socket.on('message', (data: Buffer) => {
    if (performance.now() - windowStartMs > FRAME_WINDOW_MS) {
      windowStartMs = performance.now();
      windowFrameCount = 0;
    }
    windowFrameCount += 1;
    if (windowFrameCount > MAX_FRAME_COUNT_PER_WINDOW) {
      return socket.close(CLOSE_CODES.rateLimited, 'frame rate exceeded');
    }
    const result = v.safeParse(frameTextSchema, data.toString(), { abortEarly: true });
    if (result.success) onFrame(result.output);
    else socket.close(CLOSE_CODES.invalidFrame, 'frame does not match the schema');
  });
}
