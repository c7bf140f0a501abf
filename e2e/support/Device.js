import { expect } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;
const LAUNCH_TIMEOUT_MS = 60_000;
const ADDRESS_LABEL_KEYS = ['address.placeholder', 'browser.address', 'browser.insecureAddress'];
const ADDRESS_MARKER = '<address>';

/** One phone or tablet that runs the app, with its own storage. `page` is its Playwright page. */
export class Device {
  constructor({ page, appUrl, t }) {
    this.page = page;
    this.appUrl = appUrl;
    this.t = t;
  }

  /** Starts the app, killing it first if it is running. `launchUrl` is a link that another app opens with it. */
  async launchApp({ launchUrl } = {}) {
    const url = new URL(this.appUrl);
    if (launchUrl) url.searchParams.set('launchUrl', launchUrl);
    await this.page.goto(url.href);
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Returns the locator of the toolbar's address field, whichever address it shows. */
  getAddressField() {
    const labelPatterns = ADDRESS_LABEL_KEYS.map((key) =>
      this.t(key, { address: ADDRESS_MARKER }).replace(/[.()]/g, '\\$&').replace(ADDRESS_MARKER, '.+'),
    );
    return this.page.getByRole('button', { name: new RegExp(`^(${labelPatterns.join('|')})$`) });
  }

  /** Submits `text` in the Address sheet, from Start or the Reader. It does not wait for the page. */
  async openAddress(text) {
    await this.getAddressField().click();
    const input = this.page.getByPlaceholder(this.t('address.placeholder'));
    await input.fill(text);
    await input.press('Enter');
  }

  pressBackButton() {
    return this.page.keyboard.press('Escape');
  }

  longPress(locator) {
    return locator.click({ delay: LONG_PRESS_DURATION_MS });
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  setForeground(isForeground) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Delivers a link from another app while this one is running. */
  receiveLink(url) {
    return this.page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent('incominglink', { detail })),
      url,
    );
  }

  /** Returns the argument of each system call named `name` since the app was launched. */
  async getSystemCalls(name) {
    const systemCalls = await this.page.evaluate(() => window.systemCalls);
    return systemCalls.filter((call) => call.name === name).map((call) => call.argument);
  }
}
