import { URLSearchParams } from 'whatwg-url-minimum';

// Both Chinese scripts share one Wikipedia.
function getOrigin(language) {
  return `https://${language.split('-')[0]}.wikipedia.org`;
}

export const wikipedia = {
  id: 'wikipedia',
  name: 'Wikipedia',
  getSearchUrl: (query, language) =>
    `${getOrigin(language)}/w/index.php?${new URLSearchParams({ search: query })}`,
  getSuggestionsUrl: (query, language) =>
    `${getOrigin(language)}/w/api.php?${new URLSearchParams({ action: 'opensearch', search: query })}`,
};
