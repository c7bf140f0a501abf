/**
 * Replaces every match in text of any length. On Hermes, `replaceAll` and a global `replace` throw a
 * RangeError at about a million matches, which a 5 MB page can hold.
 *
 * @param {string} text
 * @param {string | RegExp} pattern A RegExp must have no capturing group.
 * @param {string} replacement
 */
export function replaceEvery(text, pattern, replacement) {
  return typeof pattern === 'string' && !text.includes(pattern)
    ? text
    : text.split(pattern).join(replacement);
}
