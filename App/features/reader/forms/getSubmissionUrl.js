// The first import registers the multi-byte encoders.
import '@exodus/bytes/encoding.js';
import { percentEncodeAfterEncoding } from '@exodus/bytes/whatwg.js';

const URL_PARTS = /^([^?#]*)[^#]*(.*)$/s;
const FORM_PERCENT_ENCODE_SET = ' !"#$%&\'()+,/:;<=>?@[\\]^`{|}~';

function encodeFormText(text, encoding) {
  // The HTML standard submits the forms of a UTF-16 document in UTF-8.
  const outputEncoding = /^utf-16/i.test(encoding) ? 'UTF-8' : encoding;
  return percentEncodeAfterEncoding(outputEncoding, text, FORM_PERCENT_ENCODE_SET, true);
}

export function isCheckable({ kind }) {
  return kind === 'checkbox' || kind === 'radio';
}

/**
 * Returns the link that submits a GET form: its action, with the fields in place of the query.
 *
 * @param {import('../../../page/pageModel').Form} form
 * @param {import('../../../network/loadPage').PageLoad} pageLoad
 */
export function getSubmissionUrl({ action, fields, submitButton }, { finalUrl, encoding }) {
  const submittedFields = [...fields, submitButton].filter(
    (field) => field.name !== '' && (!isCheckable(field) || field.isChecked),
  );
  const query = submittedFields
    .map(({ name, value }) => `${encodeFormText(name, encoding)}=${encodeFormText(value, encoding)}`)
    .join('&');
  const [, path, fragment] = URL_PARTS.exec(action.trim());
  return `${path || URL_PARTS.exec(finalUrl)[1]}?${query}${fragment}`;
}
