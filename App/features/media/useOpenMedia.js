import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../../components/showToast';
import { selectActiveTab } from '../tabs/tabsSlice';
import { requestMediaView } from './mediaThunks';

const LOW_VIEW_COUNT = 3;

/** Returns the handler of a tap on a placeholder, which requests the view and opens the screen that follows. */
export function useOpenMedia() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();

  function warnOfLowQuota(count) {
    if (count === null || count > LOW_VIEW_COUNT) return;
    showToast(count === 0 ? t('media.lastView') : t('media.lowViews', { count }));
  }

  return async function openMedia({ itemKey, kind, title }) {
    const { outcome, remainingViewCount } = await store.dispatch(requestMediaView(itemKey, kind));
    // The user may have moved on while the server answered.
    const { pageViewId } = selectActiveTab(store.getState()).entry;
    if (pageViewId !== itemKey.pageViewId || !navigation.isFocused()) return;

    warnOfLowQuota(remainingViewCount);
    if (outcome === 'signInRequired') navigation.navigate('SignIn', { reason: 'media' });
    if (outcome === 'quotaExceeded') navigation.navigate('Paywall');
    if (outcome === 'granted' && kind !== 'image')
      navigation.navigate('MediaPlayer', { url: itemKey.url, kind, title });
  };
}
