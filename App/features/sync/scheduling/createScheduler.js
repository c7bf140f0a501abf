import { getBackoffDelayMs } from './getBackoffDelayMs';

/** Runs `runTask` on request, one run at a time, and again with backoff after each rejection. */
export function createScheduler(runTask) {
  let isRunning = false;
  let isRerunRequested = false;
  let isThrottled = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  function scheduleRetry({ retryAfterMs }) {
    failureCount += 1;
    isThrottled = retryAfterMs > 0;
    retryTimer = setTimeout(executeRun, (retryAfterMs ?? 0) + getBackoffDelayMs(failureCount));
  }

  async function executeRun() {
    clearTimeout(retryTimer);
    isRunning = true;
    isRerunRequested = false;
    isThrottled = false;
    try {
      await runTask();
      failureCount = 0;
    } catch (error) {
      if (!isStopped) scheduleRetry(error);
    }
    isRunning = false;
    if (isRerunRequested) requestRun();
  }

  /** Runs at once, or after the current run. It cuts a backoff short, but never the server's `Retry-After`. */
  function requestRun() {
    if (isRunning) isRerunRequested = true;
    else if (!isThrottled && !isStopped) executeRun();
  }

  return {
    requestRun,
    /** Whether no run is in progress and no retry is scheduled. */
    isIdle: () => !isRunning && failureCount === 0,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
