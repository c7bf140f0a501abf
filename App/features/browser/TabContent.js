import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { RecoveryView } from '../../components/RecoveryView';
import { Reader } from '../reader/Reader';
import { IncognitoStartPage } from '../start/IncognitoStartPage';
import { StartPage } from '../start/StartPage';
import { selectLoadError } from '../tabs/tabLoadsSlice';
import { discardTabs } from '../tabs/tabThunks';
import { LoadErrorView } from './LoadErrorView';
import { PageNotices } from './PageNotices';
import { PageSkeleton } from './PageSkeleton';

/** The tab's page, or what stands in its place. Bars cover the lowest `bottomInset` points. */
export const TabContent = memo(function TabContent({ tab, pageView, bottomInset, onScrollDirectionChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { savedPageId } = tab.entry;
  const notices = useMemo(
    () =>
      pageView && (
        <PageNotices pageLoad={pageView.pageLoad} savedPageId={savedPageId} isIncognito={tab.isIncognito} />
      ),
    [pageView, savedPageId, tab.isIncognito],
  );
  const uncoveredStyle = [styles.fill, { marginBottom: bottomInset }];

  function renderRecovery(retryRender) {
    return (
      <View style={uncoveredStyle}>
        <RecoveryView onRetry={retryRender}>
          <Button
            variant="secondary"
            label={t('browser.closeTab')}
            onPress={() => dispatch(discardTabs([tab.id]))}
          />
        </RecoveryView>
      </View>
    );
  }

  return (
    <ErrorBoundary renderFallback={renderRecovery}>
      {pageView ? (
        <Reader
          pageView={pageView}
          entry={tab.entry}
          isIncognito={tab.isIncognito}
          notices={notices}
          bottomInset={bottomInset}
          onScrollDirectionChange={onScrollDirectionChange}
        />
      ) : (
        <View style={uncoveredStyle}>
          <ContentWithoutPage tab={tab} />
        </View>
      )}
    </ErrorBoundary>
  );
});

function ContentWithoutPage({ tab }) {
  const loadError = useSelector((state) => selectLoadError(state, tab.id));
  if (loadError) return <LoadErrorView error={loadError} canGoBack={tab.backStack.length > 0} />;
  if (tab.entry.url !== null) return <PageSkeleton />;
  return tab.isIncognito ? <IncognitoStartPage /> : <StartPage />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
