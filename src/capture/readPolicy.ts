import type {ReadFailure} from '../reading/readError';
import type {DraftPage} from './draft';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 600_000;

/** The page is marked failed, and only the user retries it. Other failures leave it queued. */
const TERMINAL_FAILURES: ReadFailure[] = [
  'cancelled',
  'timeout',
  'interrupted',
  'readerFailed',
  'tooManyCorners',
];

/** These can pass unaided, so a timer retries them. Any queued page is retried on reconnection. */
const TRANSIENT_FAILURES: ReadFailure[] = [
  'unreachable',
  'rateLimited',
  'serverError',
];

export function getStatusAfterFailure(
  failure: ReadFailure,
): DraftPage['readStatus'] {
  return TERMINAL_FAILURES.includes(failure) ? 'failed' : 'queued';
}

/** Returns the exponential back-off, or null if no timer should retry `failure`. */
export function getRetryDelayMs(
  failure: ReadFailure,
  failureCount: number,
): number | null {
  return TRANSIENT_FAILURES.includes(failure)
    ? Math.min(
        MAX_RETRY_DELAY_MS,
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      )
    : null;
}

/** Resumes a read once only, because the read itself may have crashed the app. */
export function recoverInterruptedPage(page: DraftPage): DraftPage {
  if (page.readStatus !== 'reading') {
    return page;
  }
  return page.wasInterrupted
    ? {...page, readStatus: 'failed', failure: 'interrupted'}
    : {...page, readStatus: 'queued', wasInterrupted: true};
}
