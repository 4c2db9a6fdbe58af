import { differencesBetween } from '../../records/journal/differences.js';
import { KINDS } from '../../records/journal/journal.js';
import { isHeld, onRelease } from './holds.js';
import { listPhotos, removePhotos } from './photoStore';

/** @import { Journal, Kind } from '../../records/journal/journal.js' */
/** @import { State } from '../../store.js' */

/** The delay keeps taps quick, and lets another form hold a photo that one has just released. */
export const REMOVE_AFTER_MS = 1000;
export const SWEEP_AFTER_MS = 15000;

/** @type {(kind: Kind, records: unknown[]) => string[]} */
const photosOf = ({ photoOf }, records) =>
  photoOf ? records.flatMap((record) => photoOf(record) ?? []) : [];

/** @type {(before: Journal, after: Journal) => string[]} */
const droppedBetween = (before, after) =>
  differencesBetween(before, after).flatMap(({ kind, written, replaced }) => {
    const kept = new Set(photosOf(kind, written));
    return photosOf(kind, replaced).filter((name) => !kept.has(name));
  });

/**
 * Those of the photos that nothing refers to, on screen or on disk.
 * @type {(names: string[], state: State) => string[]}
 */
function unused(names, { journal, storage: { phase, stored, damaged } }) {
  // While another window has the journal, any photo may be in use.
  if (phase !== 'ready' || !stored) return [];
  const left = new Set(names);
  for (const version of new Set([journal, stored])) {
    for (const { list, photoOf } of KINDS) {
      if (!photoOf) continue;
      for (const record of version[list]) {
        // Usually a released photo still belongs to its saved record.
        if (left.delete(photoOf(record) ?? '') && left.size === 0) return [];
      }
    }
  }
  const unreadable = Object.values(damaged);
  return [...left].filter(
    (name) => !isHeld(name) && !unreadable.some((text) => text.includes(name)),
  );
}

/**
 * A journal that is empty or damaged may have lost records that a restore will bring back.
 * @param {State} state
 */
const loadedWhole = ({ journal, storage }) =>
  !storage.startedEmpty &&
  // If the age gate is unanswered, Android has deleted the database while the app was open.
  journal.settings.ageConfirmed &&
  Object.keys(storage.damaged).length === 0 &&
  KINDS.some(({ list }) => journal[list].length > 0);

/** @type {(() => void) | undefined} */
let stopEarlierKeeper;

/**
 * Removes a photo's files once no record needs them. There is one photo store, so a second call
 * takes over from the first.
 * @param {{getState: () => State, subscribe: (listener: () => void) => () => void}} store
 */
export function keepPhotos(store) {
  stopEarlierKeeper?.();
  /** @type {string[]} */
  let suspects = [];
  /** @type {Journal | null} */
  let lastStored = null;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let removal;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let sweep;

  // A file that can't be removed does no harm, and a later launch sweeps it.
  const ignore = () => {};

  /** @param {string[]} names */
  function suspect(names) {
    if (names.length === 0) return;
    suspects = suspects.concat(names);
    clearTimeout(removal);
    removal = setTimeout(() => {
      const gone = unused(suspects.splice(0), store.getState());
      if (gone.length > 0) removePhotos(gone).catch(ignore);
    }, REMOVE_AFTER_MS);
  }

  function follow() {
    const state = store.getState();
    const stored = state.storage.phase === 'ready' ? state.storage.stored : null;
    if (stored === lastStored) return;
    if (stored && lastStored) suspect(droppedBetween(lastStored, stored));
    else {
      clearTimeout(sweep);
      if (stored && loadedWhole(state)) {
        sweep = setTimeout(() => listPhotos().then(suspect, ignore), SWEEP_AFTER_MS);
      }
    }
    lastStored = stored;
  }

  const unsubscribe = store.subscribe(follow);
  onRelease(suspect);
  follow();
  stopEarlierKeeper = () => {
    unsubscribe();
    clearTimeout(removal);
    clearTimeout(sweep);
  };
}
