import { URLSearchParams } from 'whatwg-url-minimum';

export const duckDuckGo = {
  id: 'duckduckgo',
  name: 'DuckDuckGo',
  getSearchUrl: (query) => `https://html.duckduckgo.com/html/?${new URLSearchParams({ q: query })}`,
  getSuggestionsUrl: (query) =>
    `https://duckduckgo.com/ac/?${new URLSearchParams({ type: 'list', q: query })}`,
};
