import { screen } from '@testing-library/react-native';
import { completeSignIn, renderAppWithApi, submitEmail } from '../../../testing/accountSteps';
import { createErrorResponse, SIGN_IN_CODE } from '../../../testing/createFakeApi';
import { advanceTime, pressButton, triggerEvent, typeText } from '../../../testing/renderApp';
import { extractCode } from './signInInput';

async function openSignIn(options) {
  const services = await renderAppWithApi(options);
  await pressButton('Settings');
  await pressButton(/^Sign in or create an account/);
  return services;
}

test.each([
  ['407', '407'],
  [' 407 215\n', '407215'],
  ['４０７２１５', '407215'],
  ['For 10 minutes, your code is 407215.', '407215'],
  ['4072159', '407215'],
])('reads the text %j as the code %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

describe('email step', () => {
  test('sends the normalized address and the language', async () => {
    const { api } = await openSignIn();

    await submitEmail(' Reader＠Example.com ');

    expect(api.getRequests('POST /auth/code')[0].body).toEqual({
      email: 'reader@example.com',
      language: 'en',
    });
  });

  test('refuses a malformed address without a request', async () => {
    const { api } = await openSignIn();

    await submitEmail('reader@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an email address/);
    expect(api.requests).toEqual([]);
  });

  test('says when the device is offline', async () => {
    const { api, connectivity } = await openSignIn();
    api.setReachable(false);
    await triggerEvent(() => connectivity.emit(false));

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. Connect and try again.');
  });

  test('can be sent again after a server failure', async () => {
    const { api } = await openSignIn();
    api.overrideRoute('POST /auth/code', () => createErrorResponse(500, 'internal_error'));
    await submitEmail();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong on our side/);

    api.restoreRoute('POST /auth/code');
    await pressButton('Email me a code');

    expect(screen.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  });

  test('accepts an earlier code while sending is rate limited', async () => {
    const { api } = await openSignIn();
    api.overrideRoute('POST /auth/code', () =>
      createErrorResponse(429, 'rate_limited', { 'Retry-After': '90' }),
    );
    await submitEmail();
    expect(screen.getByRole('alert')).toHaveTextContent('Too many tries. Try again in 2 minutes.');

    await pressButton('I already have a code');
    await typeText('Six-digit code', SIGN_IN_CODE);

    expect(screen.getByText('Free · 30 of 30 views left')).toBeVisible();
  });

  test('explains a build that has no API address', async () => {
    await openSignIn({ apiBaseUrl: null });

    expect(screen.getByRole('heading', { name: 'Accounts aren’t available' })).toBeVisible();
  });
});

describe('code step', () => {
  test('signs in on the sixth digit and returns to Settings', async () => {
    await openSignIn({ account: { usedViewCount: 12 } });

    await completeSignIn();

    expect(screen.getByText('Free · 18 of 30 views left')).toBeVisible();
  });

  test('offers the code to autofill', async () => {
    await openSignIn();

    await submitEmail();

    expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test.each([
    ['code_incorrect', 400, /^That code isn’t right/],
    ['code_expired', 400, /^That code has expired/],
    ['too_many_attempts', 429, /^Too many wrong tries/],
  ])('explains %s and clears the code', async (code, status, expectedMessage) => {
    const { api } = await openSignIn();
    api.overrideRoute('POST /auth/verify', () => createErrorResponse(status, code, { 'Retry-After': '1' }));

    await completeSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code for another try when the server is unreachable', async () => {
    const { api } = await openSignIn();
    await submitEmail();
    api.setReachable(false);
    await typeText('Six-digit code', SIGN_IN_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t reach Pilcrow/);

    api.setReachable(true);
    await pressButton('Sign in');

    expect(screen.getByText('Free · 30 of 30 views left')).toBeVisible();
  });

  test('counts down before offering a new code', async () => {
    await openSignIn();
    await submitEmail();

    await advanceTime(18_500);

    expect(screen.getByText('Send a new code in 0:42')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('restarts the countdown after sending a new code', async () => {
    const { api } = await openSignIn();
    await submitEmail();
    await advanceTime(61_000);

    await pressButton('Send a new code');

    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByText('Send a new code in 1:00')).toBeVisible();
  });

  test('stays signed out when the keychain refuses the token', async () => {
    const { tokenStore } = await openSignIn();
    jest.spyOn(tokenStore, 'writeToken').mockRejectedValue(new Error('keychain is locked'));

    await completeSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent(/secure storage/);
  });
});
