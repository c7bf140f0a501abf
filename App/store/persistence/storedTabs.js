import { createTransform } from 'redux-persist';
import { createTab } from '../../features/tabs/tabsSlice';
import { MAX_VALUE_BYTES } from '../tables/partitions';
import { getMaxRecordBytes } from '../tables/tableSchemas';

function resolveActiveTabId(tabs, activeTabId) {
  return tabs.some((tab) => tab.id === activeTabId) ? activeTabId : (tabs[tabs.length - 1]?.id ?? null);
}

function omitIncognitoTabs(state) {
  const tabs = state.tabs.filter((tab) => !tab.isIncognito);
  return { tabs, activeTabId: resolveActiveTabId(tabs, state.activeTabId) };
}

function restoreTabs(storedState) {
  const tabs = storedState.tabs.length > 0 ? storedState.tabs : [createTab()];
  return { tabs, activeTabId: resolveActiveTabId(tabs, storedState.activeTabId) };
}

export const tabsTransform = createTransform(omitIncognitoTabs, restoreTabs, { whitelist: ['tabs'] });

export function isValidTab({ entry, backStack, forwardStack }) {
  const isValidStack = (stack) =>
    Array.isArray(stack) && stack.every((item) => typeof item?.title === 'string');
  return [[entry], backStack, forwardStack].every(isValidStack);
}

/** Drops the farthest entries of a tab that could exceed one value. That takes dozens of URLs of several kilobytes. */
export function limitTabSize(tab) {
  const { entry, backStack, forwardStack } = tab;
  const byteCount = [entry, ...backStack, ...forwardStack].reduce(
    (total, item) => total + getMaxRecordBytes(item),
    0,
  );
  if (byteCount <= MAX_VALUE_BYTES) return tab;
  const stackName = backStack.length > forwardStack.length ? 'backStack' : 'forwardStack';
  return limitTabSize({ ...tab, [stackName]: tab[stackName].slice(1) });
}
