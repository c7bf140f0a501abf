/** Ends a run whose preconditions changed while it waited. That change starts the next run, so it is no failure. */
export class SyncInterruptedError extends Error {
  constructor(collectionName) {
    super(`sync of collection=${collectionName} was interrupted`);
    this.name = 'SyncInterruptedError';
  }
}
