import { createErrorResponse, createJsonResponse } from '../testing/createFakeApi';
import { sendApiRequest } from './sendApiRequest';

function requestQuota(apiFetch, request) {
  return sendApiRequest(
    { apiBaseUrl: 'https://api.example', apiFetch },
    { method: 'GET', path: '/quota', ...request },
  );
}

test('resolves with the response body', async () => {
  await expect(requestQuota(async () => createJsonResponse({ used: 3 }))).resolves.toEqual({ used: 3 });
});

test('sends the session token as a bearer token', async () => {
  const apiFetch = jest.fn(async () => createJsonResponse({}));

  await requestQuota(apiFetch, { sessionToken: 'abc' });

  expect(apiFetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer abc');
});

test('neither sends nor stores cookies', async () => {
  const apiFetch = jest.fn(async () => createJsonResponse({}));

  await requestQuota(apiFetch);

  expect(apiFetch.mock.calls[0][0].credentials).toBe('omit');
});

test.each([
  ['a refusal', () => createErrorResponse(402, 'quota_exceeded'), 'quota_exceeded', false],
  ['a server error', () => createErrorResponse(500, 'internal_error'), 'internal_error', true],
  [
    'the error page of a proxy',
    () => new Response('<h1>Unauthorized</h1>', { status: 401 }),
    'invalid_response',
    true,
  ],
  ['a captive portal', () => new Response('<h1>Hotel Wi-Fi</h1>'), 'invalid_response', true],
  ['a truncated body', () => new Response('{"used":'), 'invalid_response', true],
  ['an empty body', () => new Response(''), 'invalid_response', true],
  ['a refused connection', () => Promise.reject(new Error('Failed to connect')), 'unreachable', true],
])('classifies %s', async (_description, respond, code, isTransient) => {
  await expect(requestQuota(async () => respond())).rejects.toMatchObject({ code, isTransient });
});

test('reports Retry-After in milliseconds', async () => {
  const apiFetch = async () => createErrorResponse(429, 'rate_limited', { 'Retry-After': '42' });

  await expect(requestQuota(apiFetch)).rejects.toMatchObject({ retryAfterMs: 42_000 });
});

test('times out and aborts when the body never ends', async () => {
  jest.useFakeTimers();
  const stalledResponse = {
    ok: true,
    status: 200,
    headers: new Headers(),
    text: () => new Promise(() => {}),
  };
  const apiFetch = jest.fn(async () => stalledResponse);

  const failure = requestQuota(apiFetch).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
  expect(apiFetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('requests nothing in a build without an API address', async () => {
  const apiFetch = jest.fn();

  const request = sendApiRequest({ apiBaseUrl: null, apiFetch }, { method: 'GET', path: '/quota' });

  await expect(request).rejects.toMatchObject({ code: 'not_configured' });
  expect(apiFetch).not.toHaveBeenCalled();
});
