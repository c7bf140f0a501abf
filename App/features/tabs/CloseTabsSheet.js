import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServices } from '../../services/ServicesContext';
import { selectTabs } from './tabsSlice';
import { discardAllTabs, discardTabs } from './tabThunks';

export function CloseTabsSheet({ onClose, onAllTabsClosed }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const tabs = useSelector(selectTabs);
  const incognitoTabIds = tabs.filter((tab) => tab.isIncognito).map((tab) => tab.id);
  const hasBothKinds = incognitoTabIds.length > 0 && incognitoTabIds.length < tabs.length;

  function closeIncognitoTabs() {
    triggerHaptic();
    dispatch(discardTabs(incognitoTabIds));
    onClose();
  }

  function closeAllTabs() {
    triggerHaptic();
    dispatch(discardAllTabs());
    onAllTabsClosed();
  }

  return (
    <ConfirmSheet
      title={t('tabs.closeAllTitle', { count: tabs.length })}
      message={t('tabs.closeAllMessage')}
      confirmLabel={t('tabs.closeAll')}
      onConfirm={closeAllTabs}
      onClose={onClose}
    >
      {hasBothKinds && (
        <Button variant="secondary" label={t('tabs.closeIncognito')} onPress={closeIncognitoTabs} />
      )}
    </ConfirmSheet>
  );
}
