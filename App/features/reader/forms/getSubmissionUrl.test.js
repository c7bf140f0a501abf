import { getSubmissionUrl } from './getSubmissionUrl';

const DOCUMENT_URL = 'https://a.example/stops?page=2#map';
const FORM = {
  action: '/find',
  fields: [{ kind: 'text', name: 'q', value: 'pier' }],
  submitButton: { name: '', value: '' },
};

test.each([
  ['', 'https://a.example/stops?q=pier'],
  ['/find?old=1', '/find?q=pier'],
  [' /find#results ', '/find?q=pier#results'],
])('submits the action "%s" to %s', (action, expectedUrl) => {
  expect(getSubmissionUrl({ ...FORM, action }, DOCUMENT_URL)).toBe(expectedUrl);
});

test('submits a named button after the fields', () => {
  const form = { ...FORM, submitButton: { name: 'go', value: 'Go' } };

  expect(getSubmissionUrl(form, DOCUMENT_URL)).toBe('/find?q=pier&go=Go');
});
