import Bookmark from 'lucide-react-native/icons/bookmark';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { MatchText } from '../../components/MatchText';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { SectionLabel, SectionNote } from '../../components/SectionLabel';
import { SiteRow } from '../../components/SiteRow';
import { MAX_URL_LENGTH } from '../../network/webUrl';
import { createStylesHook } from '../../theme/ThemeContext';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { useSearchEngine } from '../search/useSearchEngine';
import { selectSettings } from '../settings/settingsSlice';
import { selectActiveTab } from '../tabs/tabsSlice';
import { useTabActions } from '../tabs/useTabActions';
import { resolveAddress } from './resolveAddress';
import { useCompletions } from './useCompletions';
import { useSuggestions } from './useSuggestions';

export function AddressScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { openPage } = useTabActions();
  const engine = useSearchEngine();
  const tab = useSelector(selectActiveTab);
  const { suggestionsOn } = useSelector(selectSettings);
  const [text, setText] = useState(tab.entry.url ?? '');
  const [errorMessage, setErrorMessage] = useState(null);
  const inputRef = useRef(null);

  const query = text.trim().replace(/\s+/g, ' ');
  const address = resolveAddress(text);
  const sendsSuggestions = suggestionsOn && !tab.isIncognito && engine.getSuggestionsUrl !== undefined;
  const suggestions = useSuggestions(query, { engine, isEnabled: sendsSuggestions });

  // On iOS, `selectTextOnFocus` applies to this call and not to `autoFocus`.
  useEffect(() => {
    inputRef.current.focus();
  }, []);

  function changeText(nextText) {
    setText(nextText);
    setErrorMessage(null);
  }

  function openSearch(searchQuery) {
    const url = engine.getSearchUrl(searchQuery, i18n.resolvedLanguage);
    if (url.length > MAX_URL_LENGTH) setErrorMessage(t('address.tooLong'));
    else openPage(url);
  }

  function submitText() {
    if (address.kind === 'url') openPage(address.url);
    if (address.kind === 'search') openSearch(query);
    if (address.kind === 'invalid') setErrorMessage(t('address.invalid'));
  }

  return (
    <ScreenFrame>
      <View style={styles.bar}>
        <SearchField
          label={t('address.placeholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          ref={inputRef}
          selectTextOnFocus
          autoComplete="off"
          keyboardType="web-search"
          enterKeyHint="go"
          submitBehavior="submit"
          style={styles.field}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={navigation.goBack} />
      </View>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <ErrorText message={errorMessage} style={styles.error} />
        {query !== '' && (
          <Card>
            {address.kind === 'url' && (
              <Row
                icon={Globe}
                lineCount={1}
                title={<MatchText text={t('address.goTo', { address: query })} query={query} />}
                onPress={submitText}
              />
            )}
            <Row
              icon={Search}
              lineCount={2}
              title={
                <MatchText
                  text={t('address.searchFor', { engine: engine.name, query })}
                  query={t('address.quotedQuery', { query })}
                />
              }
              onPress={() => openSearch(query)}
            />
            {suggestions.map((suggestion) => (
              <Row
                key={suggestion}
                icon={Search}
                lineCount={1}
                title={<MatchText text={suggestion} query={query} />}
                onPress={() => openSearch(suggestion)}
              />
            ))}
          </Card>
        )}
        <CompletionList query={query} onOpen={openPage} />
        <SectionNote>
          {sendsSuggestions
            ? t('address.suggestionsNote', { engine: engine.name })
            : t('address.privacyNote')}
        </SectionNote>
      </ScrollView>
    </ScreenFrame>
  );
}

function CompletionList({ query, onOpen }) {
  const { t } = useTranslation();
  const completions = useCompletions(query);
  if (completions.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('address.completions')}</SectionLabel>
      <Card>
        {completions.map(({ url, title, isBookmark }) => (
          <SiteRow
            key={url}
            url={url}
            title={title && <MatchText text={title} query={query} />}
            trailingIcon={isBookmark ? Bookmark : History}
            onPress={() => onOpen(url)}
          />
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  field: { flex: 1, borderWidth: 2, borderColor: colors.text, backgroundColor: colors.surface },
  content: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  error: { paddingHorizontal: 4, paddingBottom: 12 },
}));
