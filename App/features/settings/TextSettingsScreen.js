import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { READING_WIDTH_RANGE, selectSettings } from './settingsSlice';
import { TextControls } from './TextControls';
import { TextSample } from './TextSample';

export function TextSettingsScreen() {
  const { t } = useTranslation();
  const { readingWidth } = useSelector(selectSettings);
  const sampleMargin = 8 + (READING_WIDTH_RANGE.max - readingWidth) / 2;
  // The sample comes last, so that its changing height never moves a slider under the user's finger.
  return (
    <ScrollScreen title={t('settings.text')}>
      <TextControls />
      <SectionLabel>{t('settings.preview')}</SectionLabel>
      <TextSample style={{ paddingHorizontal: sampleMargin }} />
    </ScrollScreen>
  );
}
