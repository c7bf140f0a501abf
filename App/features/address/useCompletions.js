import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createTimestamp } from '../../store/replicaSlice';
import { findCompletions, selectCompletionSources } from './completions/findCompletions';

/** Returns up to 6 `{ url, title, isBookmark }` for `query`, from the bookmarks and history on the device. */
export function useCompletions(query) {
  const dispatch = useDispatch();
  const sources = useSelector(selectCompletionSources);
  const [openedAt] = useState(() => dispatch(createTimestamp()));
  const deferredQuery = useDeferredValue(query, '');
  return useMemo(() => findCompletions(sources, deferredQuery, openedAt), [sources, deferredQuery, openedAt]);
}
