const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. Half of the delay is random, so that devices do not return to a server all at once. */
export function getBackoffDelayMs(failureCount) {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
