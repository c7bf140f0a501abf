import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { MessageView } from './MessageView';

/** The fallback of an `ErrorBoundary`. `children` are further buttons. */
export function RecoveryView({ onRetry, children }) {
  const { t } = useTranslation();
  return (
    <MessageView icon={TriangleAlert} title={t('common.recoveryTitle')} message={t('common.recoveryMessage')}>
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </MessageView>
  );
}
