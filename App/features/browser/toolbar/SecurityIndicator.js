import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { isSecureUrl } from '../../../network/displayUrl';

export function SecurityIndicator({ url }) {
  const { t } = useTranslation();
  if (isSecureUrl(url)) return <Icon icon={Lock} size={14} color="textSecondary" />;
  // The label keeps its size under a large text scale, because the host beside it needs the width.
  return (
    <AppText variant="caption" color="textSecondary" allowFontScaling={false} style={styles.label}>
      {t('browser.notSecure')}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
