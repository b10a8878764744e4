import {waitForDelay} from '../../util/cancellation';
import type {TileResponse} from '../services';

const MAX_DELAY_MS = 60_000;

/** Parses Retry-After, which is seconds or a date. Returns 0 if it is absent or invalid. */
export function getRetryAfterMs({headers}: TileResponse): number {
  const name = Object.keys(headers).find(key => /^retry-after$/i.test(key));
  const value = name ? headers[name].trim() : '';
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** A pause that all connections share, because a rate limit applies to the client. */
export class Backoff {
  private pause: Promise<unknown> = Promise.resolve();

  extendPause(delayMs: number, signal: AbortSignal): void {
    this.pause = Promise.all([
      this.pause,
      waitForDelay(Math.min(MAX_DELAY_MS, delayMs), signal),
    ]);
  }

  async waitForResume(): Promise<void> {
    let awaitedPause;
    while (awaitedPause !== this.pause) {
      awaitedPause = this.pause;
      await awaitedPause;
    }
  }
}
