import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../../components/MessageView';

export function IncognitoStartPage() {
  const { t } = useTranslation();
  return (
    <MessageView icon={HatGlasses} title={t('start.incognitoTitle')} message={t('start.incognitoMessage')} />
  );
}
