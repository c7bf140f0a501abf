import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../services/ServicesContext';
import { AccountCard } from '../account/AccountCard';
import { Banner } from '../banner/Banner';
import { PlusSettingsSection } from '../premium/PlusSettingsSection';
import { useSearchEngine } from '../search/useSearchEngine';
import { SyncSettingsSection } from '../sync/SyncSettingsSection';
import { selectSettings, updateSettings } from './settingsSlice';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { family, textSize, suggestionsOn } = useSelector(selectSettings);
  const engine = useSearchEngine();
  const suggestionsNoteKey = engine.getSuggestionsUrl
    ? 'settings.suggestionsSent'
    : 'settings.suggestionsUnavailable';

  return (
    <ScrollScreen title={t('settings.title')} footer={<Banner />}>
      <AccountCard />
      <SectionLabel>{t('settings.browsing')}</SectionLabel>
      <Card>
        <NavigationRow
          icon={ALargeSmall}
          title={t('settings.text')}
          value={`${t(`settings.families.${family}`)}, ${textSize}`}
          onPress={() => navigation.navigate('TextSettings')}
        />
        <NavigationRow
          icon={Search}
          title={t('settings.searchEngine')}
          value={engine.name}
          onPress={() => navigation.navigate('SearchEngine')}
        />
        <SwitchRow
          icon={MessageSquare}
          title={t('settings.suggestions')}
          subtitle={suggestionsOn && t(suggestionsNoteKey, { engine: engine.name })}
          isOn={suggestionsOn}
          onChange={(isOn) => dispatch(updateSettings({ suggestionsOn: isOn }))}
        />
        <NavigationRow
          icon={Languages}
          title={t('settings.language')}
          value={t('common.languageName')}
          accessibilityHint={t('settings.languageHint')}
          onPress={() => linking.openSettings()}
        />
      </Card>
      <SyncSettingsSection />
      <PlusSettingsSection />
      <SectionLabel>{t('settings.general')}</SectionLabel>
      <Card>
        <NavigationRow
          icon={Trash}
          title={t('settings.clearData.title')}
          onPress={() => navigation.navigate('ClearData')}
        />
        <NavigationRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </ScrollScreen>
  );
}
