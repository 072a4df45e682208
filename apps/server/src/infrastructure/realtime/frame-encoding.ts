import { Sender } from 'ws';

// ws exports Sender.frame so that a broadcast can encode a frame once. @types/ws does not declare it.
declare module 'ws' {
  const Sender: { frame: (payload: Buffer, options: { fin: boolean; opcode: number }) => Buffer[] };
}

const TEXT_OPCODE = 1;

/** Returns the bytes of a WebSocket text frame. A server does not mask its frames, so they are valid for every socket. */
export function encodeTextFrame(text: string): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(text), { fin: true, opcode: TEXT_OPCODE }));
}
