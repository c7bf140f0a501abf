const HTML_MEDIA_TYPES = new Set(['', 'text/html', 'application/xhtml+xml']);
const TEXT_MEDIA_TYPE_PATTERN =
  /^text\/|^application\/(.+\+|x-)?(json|ndjson|xml|javascript|ecmascript|yaml|toml|sh|sql)$/;

/** Returns a Content-Type header's media type in lower case, or '' when the header is null. */
export function getMediaType(contentType) {
  return (contentType ?? '').split(/[;,]/)[0].trim().toLowerCase();
}

/** @returns {'html' | 'text' | null} Null for a type that the Reader cannot show. */
export function getDocumentFormat(mediaType) {
  if (HTML_MEDIA_TYPES.has(mediaType)) return 'html';
  return TEXT_MEDIA_TYPE_PATTERN.test(mediaType) ? 'text' : null;
}
