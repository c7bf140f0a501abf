import { normalizeWebUrl } from '../../network/webUrl';

// Zero-width spaces and direction marks, which other apps put around a copied link.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const IP_ADDRESS_PATTERN = /^(\d{1,3}(\.\d{1,3}){3}|\[[\da-f:.]+\])$/i;
const LABEL_PATTERN = /^[\w\u00a1-\u2fff\u3040-\uffff-]+$/;

function isDomainName(hostname) {
  const labels = hostname.replace(/\.$/, '').split('.');
  // No top-level domain starts with a digit, so "3.14" and "v1.2b" are searches.
  return (
    labels.length > 1 &&
    labels.every((label) => LABEL_PATTERN.test(label)) &&
    !/^\d/.test(labels[labels.length - 1])
  );
}

function isHostLike(text) {
  if (/\s/.test(text)) return false;
  const hostname = text.split(/[/?#]/)[0].replace(/:\d+$/, '');
  return (
    hostname.toLowerCase() === 'localhost' || IP_ADDRESS_PATTERN.test(hostname) || isDomainName(hostname)
  );
}

// Japanese and Chinese keyboards type full-width letters and punctuation. A path keeps its own characters.
function normalizeAuthority(text) {
  return text.replace(/^([a-zａ-ｚ]+[:：][/／]{2})?[^/／?#]*[/／]?/i, (authority) =>
    authority.normalize('NFKC'),
  );
}

/**
 * Decides what typed or pasted text means. `invalid` is text with a web scheme that is not a URL.
 *
 * @returns {{ kind: 'url', url: string } | { kind: 'search' | 'invalid' | 'empty', url: null }}
 */
export function resolveAddress(input) {
  const text = normalizeAuthority(input.replace(INVISIBLE_CHARACTERS, '').trim());
  if (text === '') return { kind: 'empty', url: null };
  if (WEB_SCHEME_PATTERN.test(text)) {
    const url = normalizeWebUrl(text);
    return { kind: url === null ? 'invalid' : 'url', url };
  }
  const url = isHostLike(text) ? normalizeWebUrl(`https://${text}`) : null;
  return { kind: url === null ? 'search' : 'url', url };
}

/** True for text that holds an address, or that could become one as typing goes on. */
export function looksLikeUrl(input) {
  const text = input.trim().normalize('NFKC');
  return /\S[.:/@]\S/.test(text) || /^\S+[.:/@]$/.test(text);
}
