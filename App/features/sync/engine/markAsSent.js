/**
 * Returns the pushed `row` as the server holds it, off the queue. A deletion stays stored until a pull returns it, so
 * that a page which the server read before the push cannot bring its rows back.
 */
export function markAsSent({ isPending, ...row }, winner) {
  return { ...row, ...winner };
}
