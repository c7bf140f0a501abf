import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { TextControls } from './TextControls';

/** Has no scrim, so that the page behind it shows each change. */
export function TextSettingsSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.textSettings')} hasScrim={false} onClose={onClose}>
      <TextControls onNavigate={onClose} />
    </Sheet>
  );
}
