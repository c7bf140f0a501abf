import { URLSearchParams } from 'whatwg-url-minimum';

export const marginalia = {
  id: 'marginalia',
  name: 'Marginalia',
  getSearchUrl: (query) => `https://marginalia-search.com/search?${new URLSearchParams({ query })}`,
};
