import { encodeValue } from './storedValues';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Writes the latest data of each key, one batch at a time. A failed write stays queued and is retried with backoff.
 * `onBatchEnd(hasFailed)` follows each batch.
 */
export function createWriteQueue(keyValueStore, { onBatchEnd }) {
  const queuedData = new Map();
  let lastBatch = Promise.resolve();
  let nextBatch = null;
  let retryTimer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isRetryEnabled = true;

  async function writeValue([key, data]) {
    await (data === null ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, encodeValue(data)));
    if (queuedData.get(key) === data) queuedData.delete(key);
  }

  // One failure does not stop the batch: on a full disk, removals must still get through.
  async function writeBatch() {
    nextBatch = null;
    clearTimeout(retryTimer);
    const results = await Promise.allSettled([...queuedData].map(writeValue));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure && isRetryEnabled) retryTimer = setTimeout(scheduleBatch, retryDelayMs);
    retryDelayMs = failure ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
    onBatchEnd(failure !== undefined);
    return failure;
  }

  function scheduleBatch() {
    nextBatch ??= lastBatch.then(writeBatch);
    lastBatch = nextBatch;
    return nextBatch;
  }

  function enqueueWrite(key, data) {
    queuedData.set(key, data);
    scheduleBatch();
  }

  return {
    enqueueWrite,
    enqueueRemoval: (key) => enqueueWrite(key, null),

    /** Resolves once everything queued so far is stored, and rejects if a write fails. */
    async flushWrites() {
      const failure = await scheduleBatch();
      if (failure) throw failure.reason;
    },

    setRetryEnabled(isEnabled) {
      isRetryEnabled = isEnabled;
      if (!isEnabled) clearTimeout(retryTimer);
    },
  };
}
