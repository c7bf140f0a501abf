import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;

/**
 * Decodes a response body by its BOM, its Content-Type header or its meta declaration, else as UTF-8.
 *
 * @param {Uint8Array} bytes
 * @param {string | null} contentType
 * @returns {string}
 */
export function decodeDocument(bytes, contentType) {
  const encoding = sniffEncoding(bytes, {
    transportLayerEncodingLabel: contentType?.match(CHARSET_PARAMETER)?.[1],
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bytes, encoding);
}
