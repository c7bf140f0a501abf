import CodeXml from 'lucide-react-native/icons/code-xml';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { SiteRow } from '../../components/SiteRow';
import { getPageName } from '../../network/displayUrl';
import { useServices } from '../../services/ServicesContext';
import { useReader } from './ReaderContext';

/** What is known of a page that only its scripts would fill, and the way to another browser. */
export function ScriptOnlyView() {
  const { t } = useTranslation();
  const { shareLink } = useServices();
  const { page, finalUrl } = useReader().pageLoad;
  const title = getPageName({ title: page.title, url: finalUrl });
  return (
    <MessageView
      icon={CodeXml}
      title={t('reader.needsScripts.title')}
      message={t('reader.needsScripts.message')}
    >
      <Card style={styles.card}>
        <SiteRow title={title} url={finalUrl} lineCount={3} />
        {page.description !== '' && (
          <AppText color="textSecondary" style={styles.description}>
            {page.description}
          </AppText>
        )}
      </Card>
      <Button icon={Share} label={t('common.share')} onPress={() => shareLink({ title, url: finalUrl })} />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  card: { width: 320, maxWidth: '100%', marginBottom: 4 },
  description: { padding: 14 },
});
