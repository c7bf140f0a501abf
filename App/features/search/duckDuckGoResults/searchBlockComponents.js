import { MoreResultsBlock } from './MoreResultsBlock';
import { SearchFailureBlock } from './SearchFailureBlock';
import { SearchResultBlock } from './SearchResultBlock';

/** The Reader's components for the block types that `buildResultBlocks` adds. */
export const SEARCH_BLOCK_COMPONENTS = {
  searchResult: SearchResultBlock,
  moreResults: MoreResultsBlock,
  searchFailure: SearchFailureBlock,
};
