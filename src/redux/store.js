import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { journalReducer } from './records/reducer.js';
import { undoChange } from './records/undo.js';
import { isSettings } from './settings/slice.js';
import { differencesBetween } from './storage/changes.js';
import { createEngine } from './storage/engine.js';
import { MIGRATIONS } from './storage/format.js';
import { storageReducer } from './storage/status.js';

/** @import { ThunkAction, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Journal } from './journal.js' */
/** @import { Database, Migration } from './storage/format.js' */

const slicesReducer = combineReducers({ journal: journalReducer, storage: storageReducer });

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
 * Makes a change and saves it at once. Resolves to whether it is on disk; if not, a notice says why.
 * @param {UnknownAction} action
 * @returns {Thunk<Promise<boolean>>}
 */
export const saved =
  (action) =>
  async (dispatch, getState, { saveNow }) => {
    const { refused } = getState().storage;
    dispatch(action);
    if (getState().storage.refused !== refused) return false;
    await saveNow();
    return getState().storage.saveError === null;
  };

/**
 * {@link saved} for a change that can be taken back. Resolves to its Undo, or to null if it is not on disk.
 * @type {(action: UnknownAction) => Thunk<Promise<Thunk<void> | null>>}
 */
export const saveWithUndo = (action) => async (dispatch, getState) => {
  const before = getState().journal;
  const saving = dispatch(saved(action));
  const after = getState().journal;
  const undo = () => void dispatch(undoChange(before, after, getState().journal));
  return (await saving) ? undo : null;
};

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
