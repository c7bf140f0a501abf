window.systemCalls = [];

/** Records a call that a device would pass to its operating system, for the browser console and for e2e tests. */
export function recordSystemCall(name, argument) {
  window.systemCalls.push({ name, argument });
  console.debug(name, argument);
}
