import { getReleaseApiUrl } from './getReleaseApiUrl';

test.each([
  ['https://api.example/', 'https://api.example'],
  [' HTTPS://API.example/v1 ', 'https://api.example/v1'],
  ['http://api.example', null],
  ['api.example', null],
  [undefined, null],
])('reads the configured address %j as %j', (configuredUrl, expectedUrl) => {
  expect(getReleaseApiUrl(configuredUrl)).toBe(expectedUrl);
});
