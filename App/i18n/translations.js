import common from './locales/en/common.json';
import start from './locales/en/start.json';
import address from './locales/en/address.json';
import browser from './locales/en/browser.json';
import loadError from './locales/en/loadError.json';
import menu from './locales/en/menu.json';
import pageStats from './locales/en/pageStats.json';
import tabs from './locales/en/tabs.json';
import settings from './locales/en/settings.json';
import savedPages from './locales/en/savedPages.json';
import reader from './locales/en/reader.json';
import find from './locales/en/find.json';
import search from './locales/en/search.json';
import bookmarks from './locales/en/bookmarks.json';
import history from './locales/en/history.json';
import storage from './locales/en/storage.json';
import account from './locales/en/account.json';
import media from './locales/en/media.json';
import subscription from './locales/en/subscription.json';
import premium from './locales/en/premium.json';
import banner from './locales/en/banner.json';
import sync from './locales/en/sync.json';

export const TRANSLATIONS = {
  en: {
    common,
    start,
    address,
    browser,
    loadError,
    menu,
    pageStats,
    tabs,
    settings,
    savedPages,
    reader,
    find,
    search,
    bookmarks,
    history,
    storage,
    account,
    media,
    subscription,
    premium,
    banner,
    sync,
  },
};
