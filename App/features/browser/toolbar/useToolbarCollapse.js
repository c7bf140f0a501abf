import { useCallback, useState } from 'react';

/** Collapses the toolbar while the user scrolls down. Scrolling up, or any change of `entryId`, expands it. */
export function useToolbarCollapse(entryId) {
  const [collapsedEntryId, setCollapsedEntryId] = useState(null);
  if (collapsedEntryId !== null && collapsedEntryId !== entryId) setCollapsedEntryId(null);
  return {
    isCollapsed: collapsedEntryId === entryId,
    expandToolbar: () => setCollapsedEntryId(null),
    handleScrollDirection: useCallback(
      (direction) => setCollapsedEntryId(direction === 'down' ? entryId : null),
      [entryId],
    ),
  };
}
