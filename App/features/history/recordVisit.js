import { v4 as createUuid } from 'uuid';
import { createTimestamp } from '../../store/replicaSlice';
import { HISTORY_ENTRIES } from '../../store/tables/tableSchemas';
import { insertRows } from '../../store/tables/tablesSlice';
import { pruneHistory } from './pruneHistory';

/** Adds a history entry, also before history has loaded. `url` is a normalized web URL. */
export function recordVisit({ url, title }) {
  return (dispatch) => {
    const visitedAt = dispatch(createTimestamp());
    const entry = { id: createUuid(), url, title, visitedAt, deleted: false, isPending: true };
    dispatch(insertRows(HISTORY_ENTRIES, [entry]));
    dispatch(pruneHistory());
  };
}
