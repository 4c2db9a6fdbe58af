import { breathe } from '../common/inSlices.js';
import { journalPatched } from '../journal.js';
import { holdPhotos } from '../photos/holds.js';
// eslint-disable-next-line import/extensions -- Metro finds the web twin only without one.
import { adoptPhoto, hasPhoto, listPhotos } from '../photos/photoStore';
import { PhotoProblem } from '../photos/problems.js';
import { saved } from '../store.js';
import { undone } from '../undo.js';
import { aFewAtOnce, stopIfCancelled } from './jobs.js';
import { merge } from './merge.js';
import { photosIn } from './records.js';

/** @import { JobOptions } from '../common/inSlices.js' */
/** @import { Thunk } from '../store.js' */
/** @import { Merge } from './merge.js' */

/** @typedef {Omit<import('./openBackup.js').Backup, 'dispose'>} Source */

/**
 * @typedef {Merge & {newPhotos: string[], missingPhotos: number}} Plan `newPhotos` are in the
 *   backup and not here. The missing ones are in neither.
 */

/**
 * @typedef {object} Restored
 * @property {Plan} plan
 * @property {boolean} stored If not, the notice above every screen says why.
 * @property {Thunk<Promise<boolean>>} undo
 * @property {() => void} release Call it when Undo is no longer on offer.
 */

/**
 * What restoring would do, for its preview.
 * @param {Source} backup
 * @param {JobOptions} job
 * @returns {Thunk<Promise<Plan>>}
 */
export const planRestore =
  (backup, { signal }) =>
  async (_dispatch, getState) => {
    const { journal, storage } = getState();
    const merged = await merge(journal, storage.damaged, backup, { signal });
    /** @type {Plan} */
    const plan = { ...merged, newPhotos: [], missingPhotos: 0 };
    const listed = new Set(await listPhotos());
    /** @param {string} name A kill may have left it listed, but without its thumbnail. */
    async function look(name) {
      if (listed.has(name) && (await hasPhoto(name))) return;
      if (backup.photo(name)) plan.newPhotos.push(name);
      else plan.missingPhotos += 1;
    }
    await aFewAtOnce([...merged.photos], look, { signal });
    return plan;
  };

/**
 * Stores the photos, and then all the records in one change. A kill before that change leaves only
 * photos that nothing refers to. The photos leave the backup, so it can be restored only once.
 * @param {Source} backup
 * @param {Plan} previewed
 * @param {JobOptions & {onCommit?: () => void}} job It can't be cancelled after `onCommit`.
 * @returns {Thunk<Promise<Restored>>}
 */
export const restore = (backup, previewed, job) => async (dispatch, getState) => {
  const journal = () => getState().journal;
  // Also those that the restore replaces, which its Undo needs.
  const release = holdPhotos([...new Set([...photosIn(backup.lists), ...photosIn(journal())])]);
  try {
    /** @type {Set<string>} */
    const adopted = new Set();
    /** @type {Set<string>} */
    const unusable = new Set();
    /** @param {string} name */
    async function adopt(name) {
      const files = backup.photo(name);
      if (!files || unusable.has(name)) return;
      try {
        await adoptPhoto(name, files);
        adopted.add(name);
      } catch (error) {
        if (!(error instanceof PhotoProblem && error.reason === 'noImage')) throw error;
        unusable.add(name);
      }
    }

    // The user may edit during the preview or any of these steps, and that edit must be weighed too.
    let plan = previewed;
    do {
      if (plan.onto !== journal()) plan = await dispatch(planRestore(backup, job));
      await aFewAtOnce(plan.newPhotos, adopt, job);
      stopIfCancelled(job);
      job.onCommit?.();
      await breathe();
    } while (plan.onto !== journal());

    stopIfCancelled(job);
    const storing = dispatch(saved(journalPatched(plan.patch)));
    const after = journal();
    const stored = await storing;
    return {
      plan: { ...plan, newPhotos: [...adopted], missingPhotos: plan.missingPhotos + unusable.size },
      stored,
      undo: () => dispatch(saved(undone(plan.onto, after, journal()))),
      release,
    };
  } catch (error) {
    release();
    throw error;
  }
};
