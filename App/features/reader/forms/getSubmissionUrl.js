import { URLSearchParams } from 'whatwg-url-minimum';

const URL_PARTS = /^([^?#]*)[^#]*(.*)$/s;

export function isCheckable({ kind }) {
  return kind === 'checkbox' || kind === 'radio';
}

/**
 * Returns the link that submits a GET form: its action, with the fields in place of the query.
 *
 * @param {import('../../../page/pageModel').Form} form
 */
export function getSubmissionUrl({ action, fields, submitButton }, documentUrl) {
  const submittedFields = [...fields, submitButton].filter(
    (field) => field.name !== '' && (!isCheckable(field) || field.isChecked),
  );
  const query = new URLSearchParams(submittedFields.map(({ name, value }) => [name, value]));
  const [, path, fragment] = URL_PARTS.exec(action.trim());
  return `${path || URL_PARTS.exec(documentUrl)[1]}?${query}${fragment}`;
}
