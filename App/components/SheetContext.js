import { createContext, useContext } from 'react';

/** Provided by `SheetHost`: `{ registerSheet, setFocusOrigin }`. */
export const SheetContext = createContext(null);

export function useSheetHost() {
  return useContext(SheetContext);
}
