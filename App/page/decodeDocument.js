import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;

/** Returns the encoding that a body's BOM, Content-Type header or meta declaration names, else UTF-8. */
export function sniffDocumentEncoding(bytes, contentType) {
  return sniffEncoding(bytes, {
    transportLayerEncodingLabel: contentType?.match(CHARSET_PARAMETER)?.[1],
    defaultEncoding: 'UTF-8',
  });
}

/**
 * @param {Uint8Array} bytes
 * @param {string | null} contentType
 * @returns {string}
 */
export function decodeDocument(bytes, contentType) {
  return legacyHookDecode(bytes, sniffDocumentEncoding(bytes, contentType));
}
