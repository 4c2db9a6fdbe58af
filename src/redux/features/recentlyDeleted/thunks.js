import { isHeld } from '../../device/photos/holds.js';
import { removePhotos } from '../../device/photos/photoStore';
import { saveChange } from '../../device/storage/save.js';
import { erasureOf } from '../../records/journal/deleting.js';
import { journalPatched, photosIn } from '../../records/journal/journal.js';
import { daysLeft, returnOf, selectRecentlyDeleted } from './recentlyDeleted.js';

/** @import { Journal, Patch } from '../../records/journal/journal.js' */
/** @import { Thunk } from '../../store.js' */
/** @import { DeletedItem } from './recentlyDeleted.js' */

/** @type {(journal: Journal, items: DeletedItem[]) => Required<Pick<Patch, 'put' | 'remove'>>} */
export function erasureOfItems(journal, items) {
  const { put, remove } = erasureOf(
    journal,
    items.flatMap(({ keys }) => keys),
  );
  return {
    put,
    remove: { ...remove, versions: items.flatMap(({ version }) => version?.id ?? []) },
  };
}

/** @type {(item: DeletedItem) => Thunk<Promise<boolean>>} */
export const bringBack = (item) => (dispatch, getState) =>
  dispatch(saveChange(journalPatched(returnOf(getState().journal, item))));

/**
 * Erases all of Recently deleted. This is the way out of a full disk, so what frees space comes
 * first and waits for no other save: the removals, and then the photos.
 * @returns {Thunk<Promise<boolean>>}
 */
export const emptyRecentlyDeleted = () => async (dispatch, getState) => {
  const before = getState().journal;
  const { put, remove } = erasureOfItems(before, selectRecentlyDeleted(getState()));
  await dispatch(saveChange(journalPatched({ remove })));
  const labelling = dispatch(saveChange(journalPatched({ put })));
  const kept = photosIn(getState().journal);
  const photos = [...photosIn(before)].filter((name) => !kept.has(name) && !isHeld(name));
  // A file that can't be removed now is swept at a later launch.
  await removePhotos(photos).catch(() => {});
  return (await labelling) || dispatch(saveChange(journalPatched({})));
};

/**
 * Erases what has been in Recently deleted for its 30 days.
 * @returns {Thunk<void>}
 */
export const eraseExpired = () => (dispatch, getState) => {
  const { journal, storage } = getState();
  if (storage.phase !== 'ready' || journal.deletions.length + journal.versions.length === 0) return;
  const expired = selectRecentlyDeleted(getState()).filter((item) => daysLeft(item) === 0);
  if (expired.length > 0) dispatch(journalPatched(erasureOfItems(journal, expired)));
};
