import Bot from 'lucide-react-native/icons/bot';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { SCREEN_MARGIN } from '../../../theme/tokens';
import { useReader } from '../../reader/ReaderContext';
import { duckDuckGo } from '../engines/duckDuckGo';
import { SEARCH_ENGINES } from '../searchEngines';

const FAILURE_ICONS = { noResults: SearchX, botCheck: Bot };
const OTHER_ENGINES = SEARCH_ENGINES.filter((engine) => engine !== duckDuckGo);

/** Says why there are no results, and offers the same query to the other engines. */
export const SearchFailureBlock = memo(function SearchFailureBlock({ block: { reason, query } }) {
  const { t, i18n } = useTranslation();
  const { openLink } = useReader();
  return (
    <View style={styles.failure}>
      <MessageView
        icon={FAILURE_ICONS[reason]}
        title={t(`search.${reason}.title`)}
        message={t(`search.${reason}.message`)}
      >
        {OTHER_ENGINES.map((engine, index) => (
          <Button
            key={engine.id}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={t('search.searchWith', { engine: engine.name })}
            onPress={() => openLink(engine.getSearchUrl(query, i18n.resolvedLanguage))}
          />
        ))}
      </MessageView>
    </View>
  );
});

// `MessageView` has screen margins of its own, so the Reader's are cancelled.
const styles = StyleSheet.create({ failure: { paddingTop: 16, marginHorizontal: -SCREEN_MARGIN } });
