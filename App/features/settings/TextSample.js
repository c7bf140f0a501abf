import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getFontStyle } from '../../theme/fonts';
import { useLoadedFamily } from '../../theme/useLoadedFamily';
import { selectSettings } from './settingsSlice';

/** A heading and a sentence in the user's font and size. */
export function TextSample({ style }) {
  const { t } = useTranslation();
  const { family, textSize } = useSelector(selectSettings);
  const familyId = useLoadedFamily(family);
  const headingStyle = {
    ...getFontStyle(familyId, { isBold: true }),
    fontSize: textSize * 1.3,
    lineHeight: textSize * 1.7,
  };
  const bodyStyle = { ...getFontStyle(familyId), fontSize: textSize, lineHeight: textSize * 1.55 };
  return (
    <Card>
      <View style={[styles.sample, style]}>
        <AppText style={headingStyle}>{t('settings.sampleHeading')}</AppText>
        <AppText style={bodyStyle}>{t('settings.sampleText')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ sample: { gap: 4, paddingVertical: 16, paddingHorizontal: 16 } });
