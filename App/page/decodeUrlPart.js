/** Percent-decodes a fragment or a file name. One with a stray '%' is returned as it is. */
export function decodeUrlPart(urlPart) {
  try {
    return decodeURIComponent(urlPart);
  } catch {
    return urlPart;
  }
}
