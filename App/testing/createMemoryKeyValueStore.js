/**
 * The part of AsyncStorage's interface that the app uses, on a Map that tests can read as `values`.
 * `writes` lists every write as `{ key, value }`, with a null `value` for a removal. To inject a fault or a delay, set
 * `onRead` or `onWrite` to a function of the key that throws or returns a promise.
 */
export function createMemoryKeyValueStore(values = new Map()) {
  async function readPair(key) {
    await keyValueStore.onRead?.(key);
    return [key, values.get(key) ?? null];
  }

  async function writeValue(key, value) {
    await keyValueStore.onWrite?.(key);
    keyValueStore.writes.push({ key, value });
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  const keyValueStore = {
    values,
    writes: [],
    onRead: null,
    onWrite: null,
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(readPair)),
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
  };
  return keyValueStore;
}

/** Returns an `onRead` or `onWrite` handler that fails for the keys that start with `keyPrefix`. */
export function createFault(keyPrefix = '') {
  return (key) => {
    if (key.startsWith(keyPrefix)) throw new Error(`injected I/O error for key=${key}`);
  };
}
