import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { installReducer } from './device/install/status.js';
import { createEngine } from './device/storage/engine.js';
import { MIGRATIONS } from './device/storage/format.js';
import { storageReducer } from './device/storage/status.js';
import { differencesBetween } from './records/journal/differences.js';
import { journalReducer } from './records/journal/reducer.js';
import { isSettings } from './records/journal/settings.js';

/** @import { ThunkAction, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Database, Migration } from './device/storage/format.js' */
/** @import { Journal } from './records/journal/journal.js' */

const slicesReducer = combineReducers({
  journal: journalReducer,
  storage: storageReducer,
  install: installReducer,
});

/** @typedef {ReturnType<typeof slicesReducer>} State */
/** @typedef {{saveNow: () => Promise<void>}} Saver */
/**
 * @template Result
 * @typedef {ThunkAction<Result, State, Saver, UnknownAction>} Thunk
 */
/** @typedef {ReturnType<typeof openJournal> & {takeOver?: () => void}} OpenJournal */

/**
 * The noun of the first changed thing that the next launch would call damaged.
 * @param {Journal} before
 * @param {Journal} after
 */
function firstInvalid(before, after) {
  if (after.settings !== before.settings && !isSettings(after.settings)) return 'setting';
  return differencesBetween(before, after).find(({ kind, written }) => !written.every(kind.isValid))
    ?.kind.noun;
}

/** @type {import('@reduxjs/toolkit').Reducer<State>} */
function rootReducer(state, action) {
  const next = slicesReducer(state, action);
  const noun = state && next.journal !== state.journal && firstInvalid(state.journal, next.journal);
  return noun ? { ...state, storage: { ...state.storage, refused: { noun } } } : next;
}

/**
 * Makes the store and starts to load it.
 * @param {Database} database
 * @param {{migrations?: Migration[], waitToStart?: boolean}} [options]
 */
export function openJournal(database, { migrations = MIGRATIONS, waitToStart = false } = {}) {
  /** @type {(action: UnknownAction) => void} */
  const report = (action) => void store.dispatch(action);
  const engine = createEngine(database, migrations, report);

  /** @type {Saver['saveNow']} Saves at once, or tries again. The outcome is in `state.storage`. */
  const saveNow = () => {
    persistor.flush();
    return engine.save();
  };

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
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { saveNow } },
        // Both checks walk the whole journal on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  // The library's types lack this option.
  const persistor = persistStore(store, /** @type {{}} */ ({ manualPersist: waitToStart }));

  return {
    store,
    start: persistor.persist,
    retryLoad: engine.retryLoad,
    writeBack: engine.writeBack,
    saveNow,
  };
}
