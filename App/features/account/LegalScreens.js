import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/Screen';
import { getFontStyle } from '../../theme/fonts';

const SECTION_IDS = {
  terms: ['reading', 'account', 'plus', 'packs', 'refunds'],
  privacy: ['reading', 'device', 'account', 'sync', 'banner', 'deletion'],
};

export function TermsScreen() {
  return <LegalScreen documentId="terms" />;
}

export function PrivacyScreen() {
  return <LegalScreen documentId="privacy" />;
}

function LegalScreen({ documentId }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen isModal title={t(`common.${documentId}`)}>
      {SECTION_IDS[documentId].map((sectionId) => (
        <View key={sectionId} style={styles.section}>
          <AppText role="heading" variant="sheetTitle">
            {t(`account.${documentId}.${sectionId}.title`)}
          </AppText>
          <AppText style={styles.text}>{t(`account.${documentId}.${sectionId}.text`)}</AppText>
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingTop: 8, paddingBottom: 16 },
  text: { ...getFontStyle('serif'), fontSize: 17, lineHeight: 26 },
});
