import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Gauge from 'lucide-react-native/icons/gauge';
import Menu from 'lucide-react-native/icons/menu';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Initial } from '../../../components/Initial';
import { NavigationRow } from '../../../components/NavigationRow';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/showToast';
import { SwitchRow } from '../../../components/SwitchRow';
import { getDisplayHost, getPageName } from '../../../network/displayUrl';
import { getPageText } from '../../../page/getPageText';
import { useServices } from '../../../services/ServicesContext';
import { openFind } from '../../find/findSlice';
import { selectIsWholePageShown, setWholePageShown } from '../../reader/readerSlice';
import { selectSavedPage } from '../../savedPages/savedPagesSlice';
import { useSavedPageActions } from '../../savedPages/useSavedPageActions';
import { getReadingMinutes, getSkippedTotal } from '../../tabs/pageSummary';
import { MenuShortcuts } from './MenuShortcuts';

export function MenuSheet({ tab, pageView, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const page = pageView?.pageLoad.page;
  const isSavedCopy = useSelector((state) => selectSavedPage(state, tab.entry.savedPageId) !== undefined);
  return (
    <Sheet title={t('menu.title')} header={<MenuHeader entry={tab.entry} page={page} />} onClose={onClose}>
      {page && <PageTools page={page} onOpenSheet={onOpenSheet} onClose={onClose} />}
      {page && (
        <PageActions pageView={pageView} canSave={!tab.isIncognito && !isSavedCopy} onClose={onClose} />
      )}
      <MenuShortcuts onClose={onClose} />
    </Sheet>
  );
}

function MenuHeader({ entry, page }) {
  const { t } = useTranslation();
  const host = getDisplayHost(entry.url);
  const readingMinutes = useMemo(() => page && getReadingMinutes(page), [page]);
  return (
    <View style={styles.header}>
      <Initial name={host} />
      <View style={styles.headerTexts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getPageName(entry)}
        </AppText>
        {page && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {host} · {t('menu.readingTime', { count: readingMinutes })}
          </AppText>
        )}
      </View>
    </View>
  );
}

function PageTools({ page, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function startFind() {
    onClose();
    dispatch(openFind());
  }

  return (
    <Card>
      <NavigationRow
        icon={ALargeSmall}
        title={t('settings.textSettings')}
        onPress={() => onOpenSheet('textSettings')}
      />
      <NavigationRow
        icon={TableOfContents}
        title={t('menu.contents')}
        onPress={() => onOpenSheet('contents')}
      />
      <NavigationRow icon={TextSearch} title={t('menu.find')} onPress={startFind} />
      <NavigationRow
        icon={Gauge}
        title={t('pageStats.title')}
        value={t('menu.skipped', { count: getSkippedTotal(page) })}
        onPress={() => onOpenSheet('pageStats')}
      />
    </Card>
  );
}

function PageActions({ pageView, canSave, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { copyText } = useServices();
  const { saveCopy } = useSavedPageActions();
  const isWholePageShown = useSelector((state) => selectIsWholePageShown(state, pageView.id));

  function saveForOffline() {
    onClose();
    saveCopy(pageView.pageLoad);
  }

  function copyPageText() {
    onClose();
    copyText(getPageText(pageView.pageLoad.page, { includeCollapsed: isWholePageShown }));
    showToast(t('menu.pageTextCopied'));
  }

  return (
    <Card>
      <SwitchRow
        icon={Menu}
        title={t('menu.showWholePage')}
        isOn={isWholePageShown}
        onChange={(isShown) => dispatch(setWholePageShown({ pageViewId: pageView.id, isShown }))}
      />
      {canSave && <Row icon={Download} title={t('menu.saveForOffline')} onPress={saveForOffline} />}
      <Row icon={Copy} title={t('menu.copyPageText')} onPress={copyPageText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 4 },
  headerTexts: { flex: 1 },
});
