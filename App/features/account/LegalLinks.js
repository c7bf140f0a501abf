import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';

/** A centered row of links to Terms and Privacy, after any `children`. */
export function LegalLinks({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {children}
      <FooterLink label={t('common.terms')} onPress={() => navigation.navigate('Terms')} />
      <FooterLink label={t('common.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

export function FooterLink(buttonProps) {
  return <Button variant="link" labelVariant="caption" {...buttonProps} />;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});
