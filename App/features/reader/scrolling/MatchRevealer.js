import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCurrentMatch } from '../../find/findSlice';
import { useReader } from '../ReaderContext';
import { setMatchRegion } from '../readerSlice';
import { findRegionIndex } from '../rows';

/** Expands and scrolls to Find's current match. It is a component so that typing renders it, and not the list. */
export function MatchRevealer({ scrollController }) {
  const dispatch = useDispatch();
  const { pageViewId, page } = useReader();
  const currentMatch = useSelector((state) => selectCurrentMatch(state, pageViewId));

  useLayoutEffect(() => {
    if (currentMatch === null) return;
    dispatch(setMatchRegion({ pageViewId, regionIndex: findRegionIndex(page, currentMatch.blockIndex) }));
    scrollController.revealBlock(currentMatch.blockIndex);
  }, [currentMatch, dispatch, page, pageViewId, scrollController]);

  return null;
}
