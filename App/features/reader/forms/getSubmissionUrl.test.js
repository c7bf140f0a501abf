import { getSubmissionUrl } from './getSubmissionUrl';

const PAGE_LOAD = { finalUrl: 'https://a.example/stops?page=2#map', encoding: 'UTF-8' };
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
  expect(getSubmissionUrl({ ...FORM, action }, PAGE_LOAD)).toBe(expectedUrl);
});

test('submits a named button after the fields', () => {
  const form = { ...FORM, submitButton: { name: 'go', value: 'Go' } };

  expect(getSubmissionUrl(form, PAGE_LOAD)).toBe('/find?q=pier&go=Go');
});

test.each([
  ['UTF-8', 'a&b=c d+', '/find?q=a%26b%3Dc+d%2B'],
  ['Shift_JIS', '港', '/find?q=%8D%60'],
  ['windows-1251', 'мол', '/find?q=%EC%EE%EB'],
  ['UTF-16LE', 'é', '/find?q=%C3%A9'],
])('submits the form of a %s document in the bytes that its site expects', (encoding, value, expectedUrl) => {
  const form = { ...FORM, fields: [{ kind: 'text', name: 'q', value }] };

  expect(getSubmissionUrl(form, { ...PAGE_LOAD, encoding })).toBe(expectedUrl);
});
