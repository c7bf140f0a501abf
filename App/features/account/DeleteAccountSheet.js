import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { deleteAccount } from './accountThunks';
import { getErrorMessage } from './getErrorMessage';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteAccount());
    triggerHaptic();
  });

  return (
    <ConfirmSheet
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      isBusy={deletion.isBusy}
      onConfirm={deletion.runAction}
      onClose={onClose}
    >
      <Notice
        icon={TriangleAlert}
        message={t('account.deletion.subscriptionWarning')}
        style={styles.warning}
      />
      <ErrorText message={getErrorMessage(t, deletion.error)} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ warning: { marginTop: 0 } });
