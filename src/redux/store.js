import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { journalReducer } from './journal.js';
import { createEngine } from './storage/engine.js';
import { MIGRATIONS } from './storage/format.js';
import { storageReducer } from './storage/status.js';

/** @import { Database, Migration } from './storage/format.js' */

const rootReducer = combineReducers({ journal: journalReducer, storage: storageReducer });

/** @typedef {ReturnType<typeof rootReducer>} State */

/**
 * Makes the store and starts to load it.
 * @param {Database} database
 * @param {Migration[]} [migrations]
 */
export function openJournal(database, migrations = MIGRATIONS) {
  const engine = createEngine(database, migrations, (action) => {
    store.dispatch(action);
  });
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
  const persistor = persistStore(store);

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
