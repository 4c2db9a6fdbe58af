import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { journalReducer, otherWindowMerged } from './journal.js';
import { createEngine } from './storage/engine.js';
import { MIGRATIONS } from './storage/format.js';
import { mergerOf } from './storage/merge.js';
import { storageReducer } from './storage/status.js';

/** @import { Database, Migration } from './storage/format.js' */
/** @import { OtherWindows } from './storage/otherWindows.js' */

const rootReducer = combineReducers({ journal: journalReducer, storage: storageReducer });

/** @typedef {ReturnType<typeof rootReducer>} State */

/**
 * Makes the store and starts to load it.
 * @param {Database} database
 * @param {{migrations?: Migration[], otherWindows?: OtherWindows}} [options]
 */
export function openJournal(database, { migrations = MIGRATIONS, otherWindows } = {}) {
  /** @type {(action: import('@reduxjs/toolkit').UnknownAction) => void} */
  const report = (action) => void store.dispatch(action);
  const engine = createEngine(database, migrations, report, otherWindows?.tell);
  const config = {
    key: 'journal',
    storage: engine,
    whitelist: ['journal'],
    // The engine takes objects and stores them record by record.
    serialize: false,
    deserialize: false,
    // A slow read is not an empty journal.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    // Both checks walk the whole journal on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  let onLoaded = () => {};
  const loaded = new Promise((resolve) => (onLoaded = () => resolve(undefined)));
  const persistor = persistStore(store, null, onLoaded);

  // Without this, a window would write its stale copy of a record over the other's edit.
  otherWindows?.listen(async (batch) => {
    await loaded;
    const merge = mergerOf(batch);
    engine.absorb(merge);
    report(otherWindowMerged(merge(store.getState().journal)));
    // The store may hold a newer journal than the one that redux-persist has staged.
    persistor.flush();
  });

  return {
    store,
    retryLoad: engine.retryLoad,
    /** Saves at once, or tries a failed save again. The outcome is in `state.storage`. */
    async saveNow() {
      persistor.flush();
      await engine.save();
    },
  };
}
