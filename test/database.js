/** A stand-in for AsyncStorage: a map whose batches are all or nothing, and which can be made to fail. */
export function memoryDatabase(entries = {}) {
  const database = {
    data: new Map(Object.entries(entries)),
    batches: [],
    /** Called before each operation. It may throw, or return a promise to hold the operation up. */
    before: () => {},

    async getAllKeys() {
      await database.before('getAllKeys');
      return [...database.data.keys()].sort();
    },
    async getMany(keys) {
      await database.before('getMany', keys);
      return Object.fromEntries(keys.map((key) => [key, database.data.get(key) ?? null]));
    },
    async setMany(batch) {
      await database.before('setMany', batch);
      database.batches.push(batch);
      for (const [key, value] of Object.entries(batch)) database.data.set(key, value);
    },
    async removeMany(keys) {
      await database.before('removeMany', keys);
      for (const key of keys) database.data.delete(key);
    },

    failOn(operation, message = 'disk is full') {
      database.before = (name) => {
        if (name === operation) throw new Error(message);
      };
    },
    heal() {
      database.before = () => {};
    },
    entries: () => Object.fromEntries(database.data),
  };
  return database;
}

/** Resolves once the store is no longer loading. */
export const settled = (store) =>
  new Promise((resolve) => {
    const stop = store.subscribe(() => {
      if (store.getState().storage.phase === 'loading') return;
      stop();
      resolve(store.getState());
    });
  });
