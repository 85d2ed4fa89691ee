/**
 * An in-memory AsyncStorage. Set `shouldFailReads` or `shouldFailWrites` to make calls reject.
 * `values` is the Map of stored texts.
 */
export function createFakeKeyValueStorage(initialPairs = []) {
  const storage = {
    values: new Map(initialPairs),
    shouldFailReads: false,
    shouldFailWrites: false,

    async multiGet(keys) {
      if (storage.shouldFailReads) throw new Error('Simulated key-value read failure');
      return keys.map((key) => [key, storage.values.get(key) ?? null]);
    },

    async multiSet(pairs) {
      if (storage.shouldFailWrites) throw new Error('Simulated key-value write failure');
      pairs.forEach(([key, text]) => storage.values.set(key, text));
    },

    async getItem(key) {
      const [[, text]] = await storage.multiGet([key]);
      return text;
    },

    setItem(key, text) {
      return storage.multiSet([[key, text]]);
    },
  };
  return storage;
}
