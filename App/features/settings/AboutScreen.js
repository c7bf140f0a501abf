import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_VERSION } from '../../appVersion';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { PilcrowMark } from '../../components/PilcrowMark';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <View style={styles.header}>
        <PilcrowMark size={64} />
        <AppText role="heading" variant="screenTitle">
          Pilcrow
        </AppText>
        <AppText color="textSecondary" style={styles.summary}>
          {t('settings.about.summary')}
        </AppText>
      </View>
      <Card>
        <Row title={t('settings.about.version')} value={APP_VERSION} />
        <NavigationRow title={t('common.privacy')} onPress={() => navigation.navigate('Privacy')} />
        <NavigationRow title={t('common.terms')} onPress={() => navigation.navigate('Terms')} />
        <NavigationRow title={t('settings.about.licenses')} onPress={() => navigation.navigate('Licenses')} />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 4, paddingBottom: 28 },
  summary: { maxWidth: 320, textAlign: 'center' },
});
