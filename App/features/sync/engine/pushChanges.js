import { groupItems } from '../../../store/tables/partitions';
import {
  BOOKMARKS,
  getMaxRecordBytes,
  HISTORY_CLEARS,
  HISTORY_ENTRIES,
  HISTORY_TOMBSTONES,
} from '../../../store/tables/tableSchemas';
import { selectRow } from '../../../store/tables/tablesSlice';
import { callApi } from '../../account/apiThunks';
import { setProgress } from '../syncRunSlice';
import { selectSyncMode } from '../syncSelectors';
import { selectSendableChanges } from './collections';
import { MAX_PUSH_BYTES, MAX_PUSH_ROW_COUNT, REQUEST_TIMEOUT_MS } from './limits';
import { SyncInterruptedError } from './SyncInterruptedError';

/** The array of a push that takes each table's rows, and the only properties that leave the device. */
const WIRE_FORMATS = new Map([
  [
    BOOKMARKS,
    {
      arrayName: 'bookmarks',
      properties: ['id', 'parentId', 'isFolder', 'title', 'url', 'position', 'updatedAt', 'deleted'],
    },
  ],
  [
    HISTORY_ENTRIES,
    { arrayName: 'historyEntries', properties: ['id', 'url', 'title', 'visitedAt', 'deleted'] },
  ],
  [HISTORY_TOMBSTONES, { arrayName: 'historyEntries', properties: ['id', 'deleted'] }],
  [HISTORY_CLEARS, { arrayName: 'historyClears', properties: ['id', 'startAt', 'endAt'] }],
]);

function encodeChange({ schema, row }) {
  return Object.fromEntries(WIRE_FORMATS.get(schema).properties.map((property) => [property, row[property]]));
}

function splitIntoBatches(changes) {
  const batches = [];
  let freeBytes = 0;
  for (const change of changes) {
    const byteCount = getMaxRecordBytes({ url: change.row.url, title: change.row.title ?? '' });
    if (byteCount > freeBytes || batches[batches.length - 1].length === MAX_PUSH_ROW_COUNT) {
      batches.push([]);
      freeBytes = MAX_PUSH_BYTES;
    }
    batches[batches.length - 1].push(change);
    freeBytes -= byteCount;
  }
  return batches;
}

/** A row that changed since the queue was read, before or during the request, stays queued for the next run. */
function pushBatch(collection, batch) {
  return async (dispatch, getState) => {
    const isUnchanged = ({ schema, row }) => selectRow(getState(), schema, row.id) === row;
    const arrays = [
      ...groupItems(batch.filter(isUnchanged), ({ schema }) => WIRE_FORMATS.get(schema).arrayName),
    ];
    if (arrays.length === 0) return;

    const body = Object.fromEntries(
      arrays.map(([arrayName, changes]) => [arrayName, changes.map(encodeChange)]),
    );
    const reply = await dispatch(callApi('POST', '/sync', { body, timeoutMs: REQUEST_TIMEOUT_MS }));

    const results = arrays.flatMap(([arrayName, changes]) =>
      reply[arrayName].map(({ row: winner, reason }, index) => ({ ...changes[index], winner, reason })),
    );
    const finalResults = results.filter(
      (result) => isUnchanged(result) && result.reason !== 'subscription_required',
    );
    dispatch(collection.applyResults(finalResults));
  };
}

/** Sends the queue of `collection`, for as long as its sync mode is `mode`. Resolves to whether there was a queue. */
export function pushChanges(collection, mode) {
  return async (dispatch, getState) => {
    function assertSameMode() {
      if (selectSyncMode(getState(), collection.name) !== mode)
        throw new SyncInterruptedError(collection.name);
    }

    assertSameMode();
    const changes = selectSendableChanges(getState(), collection);
    const batches = splitIntoBatches(changes);
    let sentCount = 0;
    for (const batch of batches) {
      await dispatch(pushBatch(collection, batch));
      assertSameMode();
      sentCount += batch.length;
      if (batches.length > 1) dispatch(setProgress({ sentCount, totalCount: changes.length }));
    }
    return changes.length > 0;
  };
}
