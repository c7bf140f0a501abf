import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Initial } from '../../components/Initial';
import { ScrollScreen } from '../../components/Screen';
import { SectionNote } from '../../components/SectionLabel';
import { SEARCH_ENGINES } from '../search/searchEngines';
import { useSearchEngine } from '../search/useSearchEngine';
import { updateSettings } from './settingsSlice';

export function SearchEngineScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedEngine = useSearchEngine();
  return (
    <ScrollScreen title={t('settings.searchEngine')}>
      <Card role="radiogroup" aria-label={t('settings.searchEngine')}>
        {SEARCH_ENGINES.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            leading={<Initial name={name} />}
            title={name}
            subtitle={t(`settings.engineDescriptions.${id}`)}
            isSelected={id === selectedEngine.id}
            onPress={() => dispatch(updateSettings({ searchEngineId: id }))}
          />
        ))}
      </Card>
      <SectionNote>{t('settings.searchEngineNote')}</SectionNote>
    </ScrollScreen>
  );
}
