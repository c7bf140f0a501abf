import { decodeDocument, sniffDocumentEncoding } from '../page/decodeDocument';
import { getDocumentFormat, getMediaType } from './documentFormat';
import { LoadError } from './LoadError';

// Compressed and chunked responses do not declare their size, so progress is halfway at a typical page's size.
const TYPICAL_DOCUMENT_BYTES = 100_000;

function getDeclaredByteCount(headers) {
  const contentLength = headers.get('content-length') ?? '';
  return /^\d+$/.test(contentLength) ? Number(contentLength) : null;
}

function estimateProgress(byteCount, headers) {
  const totalByteCount = headers.has('content-encoding') ? null : getDeclaredByteCount(headers);
  return Math.min(1, byteCount / (totalByteCount ?? byteCount + TYPICAL_DOCUMENT_BYTES));
}

/**
 * Downloads and decodes the body of a `sendRequest` response.
 *
 * @returns The `format`, `encoding`, `source`, `byteCount` and `truncation` of a `PageLoad`.
 * @throws {LoadError} When the body is not text, or nothing of it arrives.
 */
export async function readDocument(response, { url, onProgress }) {
  const { status, headers } = response;
  const contentType = headers.get('content-type');
  const mediaType = getMediaType(contentType);
  const format = getDocumentFormat(mediaType);

  if (format === null) {
    if (status >= 400) throw new LoadError('httpStatus', { url, status });
    const byteCount = getDeclaredByteCount(headers);
    if (byteCount !== null) throw new LoadError('unsupportedType', { url, mediaType, byteCount });
  }

  const { bytes, truncation } = await response.readBody((byteCount) =>
    onProgress?.(estimateProgress(byteCount, headers)),
  );
  const byteCount = bytes.length;
  if (format === null) {
    throw new LoadError('unsupportedType', {
      url,
      mediaType,
      byteCount,
      isByteCountPartial: truncation !== null,
    });
  }
  const encoding = sniffDocumentEncoding(bytes, contentType);
  return { format, encoding, source: decodeDocument(bytes, contentType), byteCount, truncation };
}
