import pTimeout, { TimeoutError } from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;
export const UNDO_WINDOW_MS = 8000;

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

export type Timer = ReturnType<typeof setTimeout>;

/** A request that times out is abandoned, not cancelled: it can still reach the server. */
export function applyTimeout<T>(request: Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
  return pTimeout(request, { milliseconds: timeoutMs });
}

/** Like a timeout, an abort abandons `request` without cancelling it. */
export function abandonOnAbort<T>(request: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was abandoned')));
    request.then(resolve, reject);
  });
}

export function isTimeout(error: unknown): boolean {
  return error instanceof TimeoutError;
}

/** Doubles with each failure, less up to 25% of jitter. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.max(ceilingMs * (1 - Math.random() / 4), MIN_BACKOFF_MS);
}
