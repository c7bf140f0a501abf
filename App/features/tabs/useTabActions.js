import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { showToast } from '../../components/showToast';
import { openUrl } from './navigationThunks';
import { activateTab, MAX_TAB_COUNT, selectActiveTab } from './tabsSlice';
import { addTab } from './tabThunks';

/** Returns functions that open pages and tabs from any screen, and bring the browser to the front. */
export function useTabActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();

  return useMemo(() => {
    const showBrowser = () => navigation.dispatch(StackActions.popTo('Browser'));

    function showTab(tabId) {
      dispatch(activateTab(tabId));
      showBrowser();
    }

    /** Takes the arguments of `openUrl`. */
    function openPage(url, options) {
      dispatch(openUrl(url, options));
      showBrowser();
    }

    /** Takes the options of `addTab`. */
    function openNewTab(options = {}) {
      const tabId = dispatch(addTab(options));
      if (tabId === null) showToast(t('tabs.limitReached', { limit: MAX_TAB_COUNT }));
      else if (options.isInBackground)
        showToast(t('tabs.openedInBackground'), { label: t('tabs.show'), onPress: () => showTab(tabId) });
      else showBrowser();
    }

    /** Opens `url` in a new tab, which is incognito if the active tab is. */
    function openPageInNewTab(url) {
      openNewTab({ url, isIncognito: selectActiveTab(store.getState()).isIncognito });
    }

    return { showTab, openPage, openNewTab, openPageInNewTab };
  }, [dispatch, navigation, store, t]);
}
