/** How long a toast offers Undo, and so how long a deletion stays reversible. */
export const UNDO_TIMEOUT_MS = 6000;
