const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 10_000;

/** Doubles with `failureCount` up to a cap. Jitter spreads the retries of many phones. */
export function computeBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Calls `attempt` after `initialDelayMs`, and again with backoff for as long as it rejects.
 * Returns a function that cancels the remaining attempts.
 */
export function retryWithBackoff(attempt: () => Promise<unknown>, initialDelayMs = 0): () => void {
  let failureCount = 0;
  let isCancelled = false;
  let timeout = setTimeout(runAttempt, initialDelayMs);

  function runAttempt(): void {
    attempt().catch(() => {
      failureCount += 1;
      if (!isCancelled) timeout = setTimeout(runAttempt, computeBackoffDelay(failureCount));
    });
  }

  return () => {
    isCancelled = true;
    clearTimeout(timeout);
  };
}
