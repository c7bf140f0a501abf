export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const STANDALONE_CODE_PATTERN = /\b\d{6}\b/;

// NFKC folds the full-width characters that Japanese and Chinese keyboards type.

export function normalizeEmail(text) {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Catches typing errors before a request. The server applies the full rules. */
export function isPlausibleEmail(text) {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}

/** Returns the digits of typed text, or the code inside pasted text such as a whole mail. */
export function extractCode(text) {
  const normalizedText = text.normalize('NFKC');
  const standaloneCode = STANDALONE_CODE_PATTERN.exec(normalizedText)?.[0];
  return standaloneCode ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
