import { createContext, useContext } from 'react';

/** Provided by `SheetHost`: `{ registerSheet, setFocusOrigin }`. */
export const SheetContext = createContext(null);

export function useSheetHost() {
  return useContext(SheetContext);
}

/** Separate from `SheetContext`, so that opening a sheet does not render every control again. */
export const OpenSheetContext = createContext(false);

export function useHasOpenSheet() {
  return useContext(OpenSheetContext);
}
