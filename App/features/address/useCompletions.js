import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createTimestamp } from '../../store/replicaSlice';
import { useSearchPreparation } from '../../store/tables/useSearchPreparation';
import { findCompletions, selectCompletionSources } from './completions/findCompletions';

/** Returns up to 6 `{ url, title, isBookmark }` for `query`, from the bookmarks and history on the device. */
export function useCompletions(query) {
  const dispatch = useDispatch();
  const sources = useSelector(selectCompletionSources);
  useSearchPreparation(sources.history.partitionsNewestFirst);
  useSearchPreparation(sources.bookmarkTable.livePartitions);
  const [openedAt] = useState(() => dispatch(createTimestamp()));
  const deferredQuery = useDeferredValue(query, '');
  return useMemo(() => findCompletions(sources, deferredQuery, openedAt), [sources, deferredQuery, openedAt]);
}
