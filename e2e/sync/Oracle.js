import { deepEqual, equal, ok } from 'node:assert/strict';
import { BOOKMARKS, HISTORY_ENTRIES } from '../../App/store/tables/tableSchemas';

const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));
const findMissingRows = (rowsById, otherRowsById) =>
  [...rowsById.values()].filter(({ id }) => !otherRowsById.has(id));

export function takeSnapshot(replica) {
  return {
    bookmarks: indexById(replica.getLiveRows(BOOKMARKS)),
    visits: indexById(replica.getLiveRows(HISTORY_ENTRIES)),
  };
}

function assertTree(bookmarks) {
  for (const row of bookmarks.values()) {
    const pathIds = new Set([row.id]);
    for (let { parentId } = row; parentId !== null; { parentId } = bookmarks.get(parentId)) {
      ok(bookmarks.get(parentId)?.isFolder, `title=${row.title} is an orphan`);
      ok(!pathIds.has(parentId), `title=${row.title} is in a cycle`);
      pathIds.add(parentId);
    }
  }
}

/** Knows what the users did, from snapshots around each edit, and none of the conflict rules. */
export class Oracle {
  // Bookmarks are tracked by URL, because a first sync replaces a duplicate's id.
  #addedUrls = new Set();
  #deletedUrls = new Set();
  /** Each row's edits since the devices last converged, as `{ deviceIndex, title }`. A deletion has no title. */
  #editsById = new Map();
  #deletedVisitIdsByDevice = new Map();
  /** The visits that nobody deleted, and that no Clear followed or raced with. */
  #expectedVisitIds = new Set();
  #isClearInTransit = false;

  recordEdit({ deviceIndex, isClear, before, after }) {
    const recordRowEdit = (id, title) =>
      this.#editsById.set(id, [...(this.#editsById.get(id) ?? []), { deviceIndex, title }]);

    for (const row of after.bookmarks.values()) {
      if (row !== before.bookmarks.get(row.id)) recordRowEdit(row.id, row.title);
      if (!row.isFolder) this.#addedUrls.add(row.url);
    }
    for (const row of findMissingRows(before.bookmarks, after.bookmarks)) {
      recordRowEdit(row.id, undefined);
      this.#deletedUrls.add(row.url);
    }
    for (const { id } of findMissingRows(before.visits, after.visits)) {
      this.#deletedVisitIdsByDevice.set(deviceIndex, [
        ...(this.#deletedVisitIdsByDevice.get(deviceIndex) ?? []),
        id,
      ]);
      this.#expectedVisitIds.delete(id);
    }
    if (isClear) {
      this.#expectedVisitIds.clear();
      this.#isClearInTransit = true;
    }
    if (this.#isClearInTransit) return;
    findMissingRows(after.visits, before.visits).forEach(({ id }) => this.#expectedVisitIds.add(id));
  }

  /** Holds at every moment. */
  assertNoVisitReturned(deviceIndex, { visits }) {
    for (const id of this.#deletedVisitIdsByDevice.get(deviceIndex) ?? []) {
      ok(!visits.has(id), `visit title=${visits.get(id)?.title} returned to deviceIndex=${deviceIndex}`);
    }
  }

  /** Checks the state that all devices share after converging. */
  assertConvergedState({ bookmarks, visits }) {
    assertTree(bookmarks);
    const urls = new Set([...bookmarks.values()].map((row) => row.url));
    const lostUrls = [...this.#addedUrls].filter((url) => !urls.has(url) && !this.#deletedUrls.has(url));
    deepEqual({ lostUrls }, { lostUrls: [] });
    const lostVisitIds = [...this.#expectedVisitIds].filter((id) => !visits.has(id));
    deepEqual({ lostVisitIds }, { lostVisitIds: [] });

    for (const [id, edits] of this.#editsById) {
      const { deviceIndex, title } = edits.at(-1);
      const hasConflict = edits.some((edit) => edit.deviceIndex !== deviceIndex);
      if (hasConflict || !bookmarks.has(id)) continue;
      equal(bookmarks.get(id).title, title, `the last edit of title=${bookmarks.get(id).title} was lost`);
    }
    this.#editsById.clear();
    this.#isClearInTransit = false;
  }
}
