import { computeBackoffDelay, retryWithBackoff } from './backoff';

jest.useFakeTimers();

it.each([
  [1, 1000],
  [2, 2000],
  [4, 8000],
  [2000, 10_000],
])('after %i failures waits between half and all of %i ms', (failureCount, maxDelayMs) => {
  const delayMs = computeBackoffDelay(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it('retries until an attempt succeeds', async () => {
  const attempt = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue(undefined);

  retryWithBackoff(attempt);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attempt).toHaveBeenCalledTimes(3);
});

it('does not retry an attempt that fails after cancellation', async () => {
  const attempt = jest.fn().mockRejectedValue(new Error());
  const cancel = retryWithBackoff(attempt);
  jest.advanceTimersByTime(0);

  cancel();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attempt).toHaveBeenCalledTimes(1);
});
