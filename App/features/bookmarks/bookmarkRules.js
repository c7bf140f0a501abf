import { MAX_URL_LENGTH } from '../../network/webUrl';
import { resolveAddress } from '../address/resolveAddress';

const MAX_TITLE_LENGTH = 200;

/** Returns the stored form of the typed values. `url` is null for a folder, and if the text is not a web address. */
export function normalizeBookmark({ title, url }) {
  return { title: title.trim().replace(/\s+/g, ' '), url: resolveAddress(url).url };
}

/** Returns the error message of each invalid field. */
export function validateBookmark(values, { isFolder, t }) {
  const { title, url } = normalizeBookmark(values);
  const errors = {};
  if (title === '')
    errors.title = isFolder ? t('bookmarks.form.nameRequired') : t('bookmarks.form.titleRequired');
  // The server counts code points too.
  if (Array.from(title).length > MAX_TITLE_LENGTH) {
    errors.title = t('bookmarks.form.titleTooLong', { limit: MAX_TITLE_LENGTH });
  }
  if (!isFolder && url === null) {
    errors.url =
      values.url.length > MAX_URL_LENGTH ? t('bookmarks.form.urlTooLong') : t('bookmarks.form.urlInvalid');
  }
  return errors;
}
