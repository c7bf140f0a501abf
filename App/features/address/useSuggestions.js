import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { USER_AGENT } from '../../network/userAgent';
import { useServices } from '../../services/ServicesContext';
import { looksLikeUrl } from './resolveAddress';

const DEBOUNCE_MS = 250;
const MAX_SUGGESTION_COUNT = 4;

async function fetchSuggestions(url, { fetch, signal }) {
  const response = await fetch(url, { headers: { 'User-Agent': USER_AGENT }, credentials: 'omit', signal });
  const [, suggestions] = await response.json();
  return [...new Set(suggestions.filter((suggestion) => typeof suggestion === 'string'))];
}

/** Returns the suggestions of `engine` for `query`. Sends nothing unless `isEnabled`, and never an address. */
export function useSuggestions(query, { engine, isEnabled }) {
  const { i18n } = useTranslation();
  const { pageFetch } = useServices();
  const [suggestions, setSuggestions] = useState([]);
  const isSendable = isEnabled && query !== '' && !looksLikeUrl(query);
  const url = isSendable ? engine.getSuggestionsUrl(query, i18n.resolvedLanguage) : null;
  if (url === null && suggestions.length > 0) setSuggestions([]);

  useEffect(() => {
    if (url === null) return undefined;
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      // Suggestions are optional, so a failure shows as an empty list.
      const reply = await fetchSuggestions(url, { fetch: pageFetch, signal: controller.signal }).catch(
        () => [],
      );
      if (!controller.signal.aborted) setSuggestions(reply);
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [pageFetch, url]);

  return suggestions
    .filter((suggestion) => suggestion.toLowerCase() !== query.toLowerCase())
    .slice(0, MAX_SUGGESTION_COUNT);
}
