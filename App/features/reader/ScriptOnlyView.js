import CodeXml from 'lucide-react-native/icons/code-xml';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { getDisplayHost } from '../../network/displayUrl';
import { useServices } from '../../services/ServicesContext';
import { useReader } from './ReaderContext';

/** What is known of a page that only its scripts would fill, and the way to another browser. */
export function ScriptOnlyView() {
  const { t } = useTranslation();
  const { shareLink } = useServices();
  const { page, finalUrl } = useReader().pageLoad;
  const title = page.title || getDisplayHost(finalUrl);
  return (
    <MessageView
      icon={CodeXml}
      title={t('reader.needsScripts.title')}
      message={t('reader.needsScripts.message')}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <AppText variant="bodyStrong">{title}</AppText>
          {page.description !== '' && <AppText color="textSecondary">{page.description}</AppText>}
        </View>
      </Card>
      <Button icon={Share} label={t('common.share')} onPress={() => shareLink({ title, url: finalUrl })} />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  card: { width: 320, maxWidth: '100%', marginBottom: 4 },
  summary: { gap: 4, padding: 16 },
});
