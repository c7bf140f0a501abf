export const MAX_PULL_ROW_COUNT = 1000;
export const MAX_PUSH_ROW_COUNT = 500;

/** Far below the server's 8 MiB, so that a push of very long URLs fits in the timeout on a slow connection. */
export const MAX_PUSH_BYTES = 500_000;

export const REQUEST_TIMEOUT_MS = 60_000;
