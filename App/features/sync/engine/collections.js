import { HISTORY_CLEARS } from '../../../store/tables/tableSchemas';
import { selectSyncMode } from '../syncSelectors';
import { bookmarkCollection } from './bookmarkCollection';
import { historyCollection } from './historyCollection';

/**
 * @typedef {{ schema: import('../../../store/tables/tableSchemas').TableSchema, row: object }} Change A queued row.
 *
 * @typedef {object} Collection What one switch and one cursor cover.
 * @property {'bookmarks' | 'history'} name
 * @property {(state: object) => Change[]} selectQueue In the order of sending.
 * @property {(page: object) => Function} applyPage The thunk stores a pulled page, and returns its count of new rows.
 * @property {(results: (Change & { winner?: object })[]) => Function} applyResults The thunk takes pushed rows off the
 *   queue. `winner` is the server's row, if it returned one.
 */

const isDeletion = ({ schema, row }) => schema === HISTORY_CLEARS || row.deleted;

/** Selects the changes of `collection` that its current mode allows a run to send. */
export function selectSendableChanges(state, collection) {
  const mode = selectSyncMode(state, collection.name);
  if (mode === 'off') return [];
  const changes = collection.selectQueue(state);
  return mode === 'full' ? changes : changes.filter(isDeletion);
}

export function selectSendableCount(state) {
  return (
    selectSendableChanges(state, bookmarkCollection).length +
    selectSendableChanges(state, historyCollection).length
  );
}
