import {
  selectClockCheckedAt,
  selectClockOffsetMs,
  setClockCheckedAt,
  setClockOffset,
} from '../../../store/replicaSlice';
import { BOOKMARKS, HISTORY_CLEARS, HISTORY_ENTRIES } from '../../../store/tables/tableSchemas';
import { selectPendingRows, upsertRows } from '../../../store/tables/tablesSlice';
import { callApi } from '../../account/apiThunks';

// A smaller change of the offset is drift or latency, and is not worth rewriting the queue.
const CLOCK_TOLERANCE_MS = 10_000;

export function selectIsClockSkewed(state) {
  return Math.abs(selectClockOffsetMs(state)) > CLOCK_TOLERANCE_MS;
}

/**
 * Returns the function that corrects a queued row's time after the offset changed by `shiftMs`. The device's clock
 * was set at some point after `checkedAt`, so a time shifts only if that moves it into the interval since then.
 */
function createTimeCorrector({ shiftMs, checkedAt, serverTime }) {
  if (checkedAt === null) return (time) => (time + shiftMs <= serverTime ? time + shiftMs : time);

  const isInInterval = (time) => time >= checkedAt - CLOCK_TOLERANCE_MS && time <= serverTime;
  return (time) =>
    !isInInterval(time) && isInInterval(time + shiftMs) ? Math.max(time + shiftMs, checkedAt) : time;
}

function correctBookmark(row, correctTime) {
  return { ...row, updatedAt: Math.max(correctTime(row.updatedAt), (row.serverUpdatedAt ?? -1) + 1) };
}

/** The range keeps every synced entry that it removed from this device, or only the other devices would have them. */
function correctClear(clear, correctTime) {
  const updatedAt = correctTime(clear.updatedAt);
  const shiftMs = updatedAt - clear.updatedAt;
  return shiftMs < 0
    ? { ...clear, updatedAt, startAt: Math.max(0, clear.startAt + shiftMs), endAt: updatedAt }
    : { ...clear, updatedAt, endAt: Math.max(clear.endAt, updatedAt) };
}

function correctEntry(entry, correctTime) {
  return { ...entry, visitedAt: correctTime(entry.visitedAt) };
}

function correctQueuedRows(correctTime) {
  return (dispatch, getState) => {
    function correctTable(schema, correctRow) {
      const rows = selectPendingRows(getState(), schema).map((row) => correctRow(row, correctTime));
      dispatch(upsertRows(schema, rows));
    }
    correctTable(BOOKMARKS, correctBookmark);
    correctTable(HISTORY_CLEARS, correctClear);
    correctTable(HISTORY_ENTRIES, correctEntry);
  };
}

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. One within the bounds stays, so
 * a slow reply changes nothing. Any other becomes the lower bound, so the corrected clock never leads the server's.
 */
function adjustClock({ sentAt, receivedAt, serverTime }) {
  return (dispatch, getState) => {
    const checkedAt = selectClockCheckedAt(getState());
    const isRepeatedReply = checkedAt !== null && serverTime < checkedAt;
    if (isRepeatedReply) return;

    const offsetMs = selectClockOffsetMs(getState());
    const minOffsetMs = serverTime - receivedAt;
    const isWithinBounds = offsetMs >= minOffsetMs && offsetMs <= serverTime - sentAt;
    const shiftMs = isWithinBounds ? 0 : minOffsetMs - offsetMs;
    if (Math.abs(shiftMs) > CLOCK_TOLERANCE_MS) {
      dispatch(correctQueuedRows(createTimeCorrector({ shiftMs, checkedAt, serverTime })));
    }
    dispatch(setClockOffset(offsetMs + shiftMs));
    dispatch(setClockCheckedAt(serverTime));
  };
}

/** Sends a GET whose reply has `serverTime`, corrects the clock and the queue by it, and resolves with the reply. */
export function fetchWithClockCheck(path, options) {
  return async (dispatch, getState, { getTime }) => {
    const sentAt = getTime();
    const reply = await dispatch(callApi('GET', path, options));
    dispatch(adjustClock({ sentAt, receivedAt: getTime(), serverTime: reply.serverTime }));
    return reply;
  };
}
