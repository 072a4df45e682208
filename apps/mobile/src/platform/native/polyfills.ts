import { getRandomValues } from 'expo-crypto';

// Hermes has neither global. Rollbar needs crypto.getRandomValues, and partysocket constructs a MessageEvent.

class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data?: unknown } = {}) {
    super(type);
    this.data = init.data;
  }
}

const globals: { crypto?: unknown; MessageEvent?: unknown } = globalThis;
globals.crypto ??= { getRandomValues };
globals.MessageEvent ??= MessageEventPolyfill;
