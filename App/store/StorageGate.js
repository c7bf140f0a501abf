import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { MessageView } from '../components/MessageView';
import { ScreenFrame } from '../components/ScreenFrame';
import { StorageMonitor } from './StorageMonitor';
import { selectLaunchStatus } from './storageSlice';
import { closeStorage, openStorage } from './storageThunks';

/** Renders `children` once the stored state has been read, and keeps storage open while it is mounted. */
export function StorageGate({ children }) {
  const dispatch = useDispatch();
  const status = useSelector(selectLaunchStatus);

  useEffect(() => {
    dispatch(openStorage());
    return () => dispatch(closeStorage());
  }, [dispatch]);

  if (status === 'loading') return null;
  if (status === 'failed') return <ReadFailureView />;
  return (
    <>
      {children}
      <StorageMonitor />
    </>
  );
}

function ReadFailureView() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [retryStatus, setRetryStatus] = useState('idle');

  async function retryRead() {
    setRetryStatus('running');
    await dispatch(openStorage());
    // After a success, this view is no longer mounted.
    setRetryStatus('failed');
  }

  return (
    <ScreenFrame>
      <MessageView
        icon={HardDrive}
        title={t('storage.readFailedTitle')}
        message={t('storage.readFailedMessage')}
      >
        <Button label={t('common.retry')} isBusy={retryStatus === 'running'} onPress={retryRead} />
        <ErrorText
          message={retryStatus === 'failed' ? t('storage.retryFailed') : null}
          style={styles.error}
        />
      </MessageView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ error: { textAlign: 'center' } });
