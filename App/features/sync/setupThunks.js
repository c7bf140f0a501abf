import { flushStorage, loadHistory } from '../../store/storageThunks';
import { filterRows } from '../../store/tables/partitions';
import { HISTORY_CLEARS, TABLES } from '../../store/tables/tableSchemas';
import { removeRows, selectPartitions, upsertRows } from '../../store/tables/tablesSlice';
import { selectSession } from '../account/accountSlice';
import { grantConsent, selectOwnerId } from './syncSlice';

/**
 * Prepares a table for an account that has never seen it. Deletions are dropped, because nobody was told that they
 * would reach this account. Live rows are queued as new, or dropped too if `removesRows`.
 */
function reassignTable(schema, { removesRows }) {
  return (dispatch, getState) => {
    const partitions = selectPartitions(getState(), schema);
    const isDropped = (row) => removesRows || row.deleted || schema === HISTORY_CLEARS;
    const droppedIds = filterRows(partitions, isDropped).map((row) => row.id);
    const isQueuedAsNew = (row) => row.isPending && row.version === undefined;
    const requeuedRows = filterRows(partitions, (row) => !isDropped(row) && !isQueuedAsNew(row)).map(
      ({ version, serverUpdatedAt, ...row }) => ({ ...row, isPending: true }),
    );
    dispatch(removeRows(schema, droppedIds));
    dispatch(upsertRows(schema, requeuedRows));
  };
}

/**
 * Starts syncing with the signed-in account, and rejects if storage fails. With `removesRows`, the rows of a previous
 * account are removed from this device instead of being merged.
 */
export function confirmSync({ removesRows = false } = {}) {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (selectOwnerId(getState()) !== session.userId) {
      if (!(await dispatch(loadHistory()))) throw new Error('confirm sync: history read failed');
      TABLES.forEach((schema) => dispatch(reassignTable(schema, { removesRows })));
      // If consent were stored first, a kill could leave rows to upload that the user chose to remove.
      await dispatch(flushStorage());
    }
    if (selectSession(getState()) === session) dispatch(grantConsent(session.userId));
  };
}
