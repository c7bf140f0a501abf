import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import { createStylesHook } from '../../theme/ThemeContext';
import { selectSavedPage } from '../savedPages/savedPagesSlice';
import { useSavedPageActions } from '../savedPages/useSavedPageActions';
import { reloadPage } from '../tabs/navigationThunks';
import { getStatusLabel } from './errorLabels';

/** What the user should know before reading: an error status, a partial download, or the age of a saved copy. */
export function PageNotices({ pageLoad: { status, truncation }, savedPageId, isIncognito }) {
  const savedPage = useSelector((state) => selectSavedPage(state, savedPageId));
  return (
    <>
      {status >= 400 && <StatusChip status={status} />}
      {savedPage && <SavedCopyNotice savedPage={savedPage} canRefresh={!isIncognito} />}
      {truncation && (
        <TruncationNotice truncation={truncation} canReload={!savedPage && truncation !== 'sizeLimit'} />
      )}
    </>
  );
}

function StatusChip({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <AppText variant="captionStrong" color="danger">
        {getStatusLabel(status, t)}
      </AppText>
    </View>
  );
}

function SavedCopyNotice({ savedPage, canRefresh }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { refreshCopy, refreshingId } = useSavedPageActions();
  return (
    <Notice
      icon={Download}
      message={t('savedPages.savedAt', { date: formatDateTime(savedPage.savedAt) })}
      action={
        canRefresh && {
          label: t('savedPages.refresh'),
          isBusy: refreshingId !== null,
          onPress: () => refreshCopy(savedPage),
        }
      }
    />
  );
}

function TruncationNotice({ truncation, canReload }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reloadAction = { label: t('common.retry'), onPress: () => dispatch(reloadPage()) };
  return (
    <Notice
      icon={TriangleAlert}
      message={t(`browser.truncation.${truncation}`)}
      action={canReload && reloadAction}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    alignSelf: 'flex-start',
    marginTop: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    backgroundColor: colors.fill,
  },
}));
