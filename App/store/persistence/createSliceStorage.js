import { PERSISTED_SLICES } from './persistedSlices';
import { filterChildKeys } from './storedValues';

/**
 * Creates the storage engine of redux-persist, which spreads the state over one value per slice and list item.
 * redux-persist overwrites what it fails to read, so `readSlices` does the reading, and must succeed before it starts.
 */
export function createSliceStorage({ readValues, writeQueue }) {
  // What storage holds once the queue is empty, by slice name.
  const storedState = {};

  const getItemKey = (name, id) => `${name}/${id}`;

  function replaceItemsWithIds({ list }, state) {
    return list && state ? { ...state, [list.field]: state[list.field].map((item) => item.id) } : state;
  }

  async function readSlice({ name, list }, storedKeys) {
    const isValidState = (state) => (list ? Array.isArray(state[list.field]) : state.constructor === Object);
    const state = (await readValues([name], isValidState)).get(name);
    if (!list) return state;

    const itemKeys = filterChildKeys(storedKeys, name);
    const itemsByKey = await readValues(itemKeys, list.isValidItem);
    // Items that the id list lacks, after a kill or corruption, follow the listed ones.
    const listedKeys = (state?.[list.field] ?? []).map((id) => getItemKey(name, id));
    const items = [...new Set([...listedKeys, ...itemKeys])].map((key) => itemsByKey.get(key));
    return { ...state, [list.field]: items.filter(Boolean) };
  }

  function writeItems({ name, list }, items, storedItems = []) {
    const ids = new Set(items.map((item) => item.id));
    const unchangedItems = new Set(storedItems);
    for (const { id } of storedItems) {
      if (!ids.has(id)) writeQueue.enqueueRemoval(getItemKey(name, id));
    }
    for (const item of items) {
      if (!unchangedItems.has(item))
        writeQueue.enqueueWrite(getItemKey(name, item.id), list.prepareItem?.(item) ?? item);
    }
  }

  function writeSlice(slice, state) {
    const { name, list } = slice;
    const previousState = storedState[name];
    if (state === previousState) return;
    storedState[name] = state;
    if (list) writeItems(slice, state[list.field], previousState?.[list.field]);
    const data = replaceItemsWithIds(slice, state);
    if (JSON.stringify(data) !== JSON.stringify(replaceItemsWithIds(slice, previousState))) {
      writeQueue.enqueueWrite(name, data);
    }
  }

  return {
    async readSlices(storedKeys) {
      const states = await Promise.all(PERSISTED_SLICES.map((slice) => readSlice(slice, storedKeys)));
      states.forEach((state, index) => {
        if (state) storedState[PERSISTED_SLICES[index].name] = state;
      });
    },
    getItem: async () => storedState,
    setItem: async (rootKey, state) =>
      PERSISTED_SLICES.forEach((slice) => writeSlice(slice, state[slice.name])),
  };
}
