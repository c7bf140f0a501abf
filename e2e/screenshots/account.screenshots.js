import { runQuery } from '../../dev/server/database';
import {
  completeSignIn,
  getCodeInput,
  getMessage,
  openGallery,
  pressButton,
  signInAs,
  submitEmail,
} from '../accountSteps';
import { test } from '../support/fixtures';

const email = 'reader@example.com';
const VIBES = ['sepia', 'newsprint', 'forest', 'terminal', 'midnight'];

const showMessage = (device, key, values) => getMessage(device, key, values).first().scrollIntoViewIfNeeded();
const closeScreen = ({ page, t }) =>
  page.getByRole('button', { name: t('common.close'), exact: true }).click();
const pressSubscribe = ({ page }) => page.getByRole('button', { name: /6[.,]99/ }).click();
const pressNamed = ({ page }, name) => page.getByRole('button', { name }).click();

async function openSettingsFromReader({ page, t }) {
  const collapsedToolbar = page.getByRole('button', { name: t('browser.showToolbar') });
  if (await collapsedToolbar.isVisible()) await collapsedToolbar.click();
  await page.getByRole('button', { name: t('menu.title'), exact: true }).click();
  await page.getByRole('button', { name: t('settings.title'), exact: true }).click();
}

function choosePalette({ page, t }, paletteId) {
  if (paletteId === 'space') return page.getByRole('switch', { name: t('premium.spaceTheme') }).click();
  return page.getByRole('radio', { name: t(`premium.vibes.${paletteId}`) }).click();
}

async function signInWithoutToast(device, api, account) {
  await signInAs(device, api, { email, ...account });
  await getMessage(device, 'account.signedIn', { email }).waitFor({ state: 'hidden' });
}

test('sign-in', async ({ device, api, capture }) => {
  await pressButton(device, 'settings.title');
  await capture('account-settings-signed-out');
  await pressButton(device, 'account.signInRow');
  await capture('account-sign-in');
  await submitEmail(device, 'reader@example');
  await capture('account-sign-in-invalid');
  await device.setOffline(true);
  await submitEmail(device, email);
  await showMessage(device, 'account.errors.offline');
  await capture('account-sign-in-offline');
  await device.setOffline(false);
  await submitEmail(device, email);
  await getCodeInput(device).fill('407');
  await capture('account-code');

  const wrongCode = (await api.readSignInCode(email)) === '000000' ? '111111' : '000000';
  await getCodeInput(device).fill(wrongCode);
  await showMessage(device, 'account.errors.code_incorrect');
  await capture('account-code-wrong');
  await api.stop();
  await getCodeInput(device).fill('407215');
  await showMessage(device, 'account.errors.unreachable');
  await capture('account-code-unreachable');
});

test('expired code and rate limit', async ({ device, api, databaseUrl, capture }) => {
  await pressButton(device, 'settings.title');
  await pressButton(device, 'account.signInRow');
  await submitEmail(device, email);
  const code = await api.readSignInCode(email);
  await getCodeInput(device).waitFor();
  await runQuery(databaseUrl, "UPDATE sign_in_codes SET expires_at = now() - interval '1 second'");
  await getCodeInput(device).fill(code);
  await showMessage(device, 'account.errors.code_expired');
  await capture('account-code-expired');

  await device.page.route('**/auth/code', (route) =>
    route.fulfill({ status: 429, headers: { 'Retry-After': '900' }, json: { code: 'rate_limited' } }),
  );
  await pressButton(device, 'common.back');
  await submitEmail(device, email);
  await showMessage(device, 'account.signIn.haveCode');
  await capture('account-sign-in-rate-limited');
});

test('account', async ({ device, api, capture }) => {
  await signInWithoutToast(device, api, { usedViewCount: 12 });
  await pressNamed(device, email);
  await capture('account-free');
  await pressButton(device, 'subscription.packs.title');
  await capture('account-packs-free');
  await pressButton(device, 'common.back');
  await pressButton(device, 'account.signOut.action');
  await capture('account-sign-out');
  await device.pressBackButton();
  await device.setOffline(true);
  await showMessage(device, 'account.staleOffline');
  await capture('account-offline');
  await pressButton(device, 'account.deletion.action');
  await pressButton(device, 'account.deletion.confirm');
  await showMessage(device, 'account.errors.offline');
  await capture('account-deletion-failed');
});

test('paywall', async ({ device, api, billing, capture }) => {
  billing.setOutcome('unavailable');
  await pressButton(device, 'settings.title');
  await pressButton(device, 'premium.subscription');
  await showMessage(device, 'subscription.storeUnavailable.title');
  await capture('paywall-unavailable');
  for (const documentId of ['terms', 'privacy']) {
    await pressButton(device, `common.${documentId}`);
    await capture(`paywall-${documentId}`);
    await closeScreen(device);
  }
  await closeScreen(device);

  billing.setOutcome('failed');
  const productsRequest = new Promise((resolve) => device.page.route('**/store/products', resolve));
  await pressButton(device, 'premium.subscription');
  await capture('paywall-loading');
  await (await productsRequest).continue();
  await capture('paywall-signed-out');
  await pressButton(device, 'subscription.signInToSubscribe');
  await completeSignIn(device, api, email);
  await capture('paywall');
  await pressSubscribe(device);
  await showMessage(device, 'account.errors.failed');
  await capture('paywall-failed');

  billing.setOutcome('succeeded');
  await api.stop();
  await pressSubscribe(device);
  await showMessage(device, 'subscription.pending');
  await capture('paywall-pending');
  await api.start();
  await pressButton(device, 'sync.setup.start');
  await showMessage(device, 'subscription.activeTagline');
  await capture('paywall-subscribed');
});

test('plus', async ({ device, page, t, api, capture }) => {
  await signInWithoutToast(device, api, { plan: 'quarterly' });
  await pressButton(device, 'premium.pages.title');
  await page.getByRole('textbox', { name: t('premium.pages.homeUrl') }).fill('almanac.example');
  await page.getByRole('textbox', { name: t('premium.pages.newTabUrl') }).fill('morning news');
  await pressButton(device, 'common.save');
  await capture('plus-pages');
  await page.getByRole('textbox', { name: t('premium.pages.newTabUrl') }).fill('');
  await pressButton(device, 'common.save');
  await getMessage(device, 'premium.pages.saved').waitFor({ state: 'hidden' });

  await pressButton(device, 'premium.extraFonts');
  await capture('plus-fonts');
  await choosePalette(device, 'space');
  await capture('plus-space-fonts');
  await closeScreen(device);
  await pressNamed(device, email);
  await pressButton(device, 'subscription.packs.title');
  await pressButton(device, 'subscription.packs.buy', { size: 1000 });
  await showMessage(device, 'subscription.packs.credited', { size: 1000 });
  await capture('plus-space-packs');
});

test('media', async ({ device, page, api, capture }) => {
  await signInWithoutToast(device, api, {});
  await pressButton(device, 'common.back');
  await openGallery(device, 'almanac.example/media');
  await showMessage(device, 'media.actions.load');
  await capture('media-placeholders');

  const imageRequest = new Promise((resolve) => page.route('**/dusk.png', resolve));
  await pressNamed(device, 'A picture that is missing');
  await pressNamed(device, 'The harbour at dusk');
  await showMessage(device, 'media.errors.download');
  await capture('media-loading-and-failed');
  await (await imageRequest).fallback();
  await capture('media-image');

  await pressNamed(device, 'The harbour bell');
  await page.locator('video').waitFor();
  await capture('media-audio');
  await closeScreen(device);
  // The web build of react-native-video does not handle the rejection of `play()`.
  await page.evaluate(() =>
    globalThis.addEventListener('unhandledrejection', (event) => event.preventDefault()),
  );
  await page.route('**/waves.mp4', (route) => route.abort());
  await pressNamed(device, 'A boat riding the swell');
  await showMessage(device, 'media.playerErrors.video');
  await capture('media-video-failed');
  await page.unroute('**/waves.mp4');
  await pressButton(device, 'common.retry');
  await capture('media-video');
});

for (const [name, hasFill] of Object.entries({ ad: true, promotion: false })) {
  test(`banner ${name}`, async ({ device, page, ads, capture }) => {
    ads.setHasFill(hasFill);
    await device.openAddress('almanac.example/article');
    await page.getByText('Stand on the same beach').waitFor();
    await openSettingsFromReader(device);
    await page.getByTestId('banner-slot').getByRole('button').waitFor();
    await capture(`banner-${name}`);
  });
}

test('vibes', async ({ device, api, capture }) => {
  await signInWithoutToast(device, api, { plan: 'monthly' });
  await pressButton(device, 'premium.extraFonts');
  for (const vibeId of VIBES) {
    await choosePalette(device, vibeId);
    await capture(`plus-${vibeId}-fonts`);
  }
});

for (const paletteId of ['sepia', 'forest', 'space']) {
  test(`palette: ${paletteId}`, async ({ device, page, api, capture }) => {
    await signInWithoutToast(device, api, { plan: 'monthly' });
    await pressButton(device, 'premium.extraFonts');
    await choosePalette(device, paletteId);
    await closeScreen(device);
    await capture(`plus-${paletteId}-settings`);
    await pressButton(device, 'premium.subscription');
    await capture(`plus-${paletteId}-plan`);
    await closeScreen(device);
    await pressNamed(device, email);
    await capture(`plus-${paletteId}-account`);
    await pressButton(device, 'account.deletion.action');
    await capture(`plus-${paletteId}-deletion`);
    await device.pressBackButton();
    await pressButton(device, 'common.back');
    await pressButton(device, 'common.back');
    await capture(`plus-${paletteId}-start`);

    await openGallery(device, 'almanac.example/media');
    await pressNamed(device, 'A picture that is missing');
    await pressNamed(device, 'The harbour at dusk');
    await capture(`plus-${paletteId}-media`);
    await pressNamed(device, 'The harbour bell');
    await page.locator('video').waitFor();
    await capture(`plus-${paletteId}-audio`);
  });
}

test('no views left', async ({ device, api, capture }) => {
  const longEmail = 'a.reader.with.a.very.long.address@correspondence.example.com';
  await api.seedAccount({ email: longEmail, usedViewCount: 30 });
  await openGallery(device, 'almanac.example/media');
  await pressNamed(device, 'The harbour at dusk');
  await capture('media-sign-in');
  await completeSignIn(device, api, longEmail);
  await getMessage(device, 'account.signedIn', { email: longEmail }).waitFor({ state: 'hidden' });
  await pressNamed(device, 'The harbour at dusk');
  await showMessage(device, 'subscription.name');
  await capture('paywall-no-views');
  await closeScreen(device);
  await openSettingsFromReader(device);
  await capture('account-settings-long-address');
  await pressNamed(device, longEmail);
  await capture('account-no-views');
});
