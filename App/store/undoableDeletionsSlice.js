import { createSlice } from '@reduxjs/toolkit';

/**
 * The ids of rows that are hidden while their Undo is offered, by table name. The slice is stored, so that the next
 * launch completes a deletion that a kill interrupted.
 */
export const undoableDeletionsSlice = createSlice({
  name: 'undoableDeletions',
  initialState: { bookmarks: [], historyEntries: [] },
  reducers: {
    hideRow(state, { payload: { tableName, id } }) {
      state[tableName].push(id);
    },
    unhideRow(state, { payload: { tableName, id } }) {
      state[tableName] = state[tableName].filter((hiddenId) => hiddenId !== id);
    },
  },
  selectors: {
    selectHiddenIds: (state, schema) => state[schema.name],
  },
});

export const { hideRow, unhideRow } = undoableDeletionsSlice.actions;
export const { selectHiddenIds } = undoableDeletionsSlice.selectors;

export function omitHiddenRows(rows, hiddenIds) {
  return hiddenIds.length === 0 ? rows : rows.filter((row) => !hiddenIds.includes(row.id));
}
