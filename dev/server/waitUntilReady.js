const { setTimeout } = require('node:timers/promises');

const POLL_INTERVAL_MS = 50;

/** Polls `url` until it answers with a success status. Rejects with the reason of `signal` once that is aborted. */
async function waitUntilReady(url, signal) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    signal?.throwIfAborted();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

module.exports = { waitUntilReady };
