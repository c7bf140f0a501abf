import { duckDuckGo } from './engines/duckDuckGo';
import { marginalia } from './engines/marginalia';
import { wikipedia } from './engines/wikipedia';

/**
 * @typedef {object} SearchEngine
 * @property {string} id
 * @property {string} name
 * @property {(query: string, language: string) => string} getSearchUrl
 * @property {(query: string, language: string) => string} [getSuggestionsUrl] Answers `[query, [strings], …]`.
 */

/** @type {SearchEngine[]} */
export const SEARCH_ENGINES = [duckDuckGo, wikipedia, marginalia];

export function getSearchEngine(searchEngineId) {
  return SEARCH_ENGINES.find((engine) => engine.id === searchEngineId);
}
