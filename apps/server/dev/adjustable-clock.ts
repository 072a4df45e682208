import type { Clock } from '../src/infrastructure/clock';

/** A clock that moves only when it is set. */
export class AdjustableClock implements Clock {
  #timeMs: number;

  constructor(time: Date) {
    this.#timeMs = time.getTime();
  }

  getNow(): Date {
    return new Date(this.#timeMs);
  }

  setTime(time: Date | string): void {
    this.#timeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.#timeMs += durationMs;
  }
}
