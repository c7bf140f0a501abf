/** The part of AsyncStorage's interface that the app uses, on a Map that tests can read as `values`. */
export function createMemoryKeyValueStore(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
