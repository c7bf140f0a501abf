import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { reportCorruptValue, selectHasWriteFailed, setWriteFailed } from '../storageSlice';
import { BOOKMARKS, HISTORY_ENTRIES, HISTORY_TABLES } from '../tables/tableSchemas';
import { createSliceStorage } from './createSliceStorage';
import { createTableStorage } from './createTableStorage';
import { createWriteQueue } from './createWriteQueue';
import { PERSISTED_SLICES } from './persistedSlices';
import { tabsTransform } from './storedTabs';
import { createValueReader, filterCorruptKeys } from './storedValues';

// There is no `writeFailHandler`, because the engine only queues. The queue reports and retries failed writes.
const PERSIST_CONFIG = {
  key: 'root',
  whitelist: PERSISTED_SLICES.map((slice) => slice.name),
  transforms: [tabsTransform],
  stateReconciler: autoMergeLevel2,
  serialize: false,
  deserialize: false,
  // After a timeout, redux-persist would store the initial state.
  timeout: 0,
};

// Android can mount a new App in the same process. It must not read before the previous App's last writes end.
const finalWritesByKeyValueStore = new WeakMap();

/** Returns a function that shares one run of `task` among its callers, and runs it again only after a failure. */
function memoizeUntilFailure(task) {
  let promise = null;
  return () =>
    (promise ??= task().catch((error) => {
      promise = null;
      throw error;
    }));
}

/** Connects `store`, which runs `reducer`, to `keyValueStore`. Nothing is written until `openStorage` has succeeded. */
export function createPersistence({ store, reducer, keyValueStore }) {
  const readValues = createValueReader(keyValueStore, {
    onCorruptValue: (key) => store.dispatch(reportCorruptValue(key)),
  });
  const writeQueue = createWriteQueue(keyValueStore, {
    onBatchEnd(hasFailed) {
      if (hasFailed !== selectHasWriteFailed(store.getState())) store.dispatch(setWriteFailed(hasFailed));
    },
  });
  const sliceStorage = createSliceStorage({ readValues, writeQueue });
  const tableStorage = createTableStorage({ store, readValues, writeQueue });
  let isOpen = false;
  let persistor;

  store.replaceReducer(persistReducer({ ...PERSIST_CONFIG, storage: sliceStorage }, reducer));
  store.subscribe(() => {
    if (isOpen && persistor) tableStorage.writeChangedPartitions();
  });

  // Resolves to the keys that existed at launch.
  const loadLaunchState = memoizeUntilFailure(async () => {
    await finalWritesByKeyValueStore.get(keyValueStore);
    const storedKeys = await keyValueStore.getAllKeys();
    const launchKeys = storedKeys.filter((key) => !key.startsWith(HISTORY_ENTRIES.name));
    await sliceStorage.readSlices(launchKeys);
    await tableStorage.loadTables([BOOKMARKS], launchKeys);
    await new Promise((resolve) => {
      persistor = persistStore(store, null, resolve);
      if (!isOpen) persistor.pause();
    });
    return storedKeys;
  });

  async function flushWrites() {
    if (!isOpen) throw new Error('flush writes: storage is closed');
    // This hands redux-persist's changes to the queue synchronously.
    persistor?.flush();
    await writeQueue.flushWrites();
  }

  return {
    flushWrites,

    async openStorage() {
      isOpen = true;
      writeQueue.setRetryEnabled(true);
      persistor?.persist();
      await loadLaunchState();
    },

    loadHistoryTables: memoizeUntilFailure(async () => {
      await tableStorage.loadTables(HISTORY_TABLES, await loadLaunchState());
    }),

    async removeCorruptValues(names) {
      const keys = await keyValueStore.getAllKeys();
      if (isOpen) filterCorruptKeys(keys, names).forEach(writeQueue.enqueueRemoval);
    },

    closeStorage() {
      const earlierWrites = finalWritesByKeyValueStore.get(keyValueStore);
      finalWritesByKeyValueStore.set(keyValueStore, Promise.allSettled([earlierWrites, flushWrites()]));
      isOpen = false;
      writeQueue.setRetryEnabled(false);
      persistor?.pause();
    },
  };
}
