/** Returns the time at which the local day of `timeMs` starts. */
export function getDayStart(timeMs) {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}
