import { aFewAtOnce, yieldToUi, stopIfCancelled } from '../../common/jobs.js';
import { holdPhotos } from '../../device/photos/holds.js';
import { adoptPhoto, hasPhoto, listPhotos } from '../../device/photos/photoStore';
import { PhotoProblem } from '../../device/photos/problems.js';
import { saveChange } from '../../device/storage/save.js';
import { journalPatched, photosIn } from '../../records/journal/journal.js';
import { rollBack } from '../../records/journal/undo.js';
import { merge } from './merge.js';
import { previewOf } from './preview.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Thunk } from '../../store.js' */
/** @import { Merge } from './merge.js' */

/** @typedef {Omit<import('./openBackup.js').Backup, 'dispose'>} Source */

/**
 * @typedef {object} PlanDetails
 * @property {number} mended Records that are damaged here and whole in the backup.
 * @property {string[]} newPhotos In the backup and not here.
 * @property {number} missingPhotos In neither.
 */

/** @typedef {Merge & ReturnType<typeof previewOf> & PlanDetails} Plan */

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
 * @param {JobOptions & {bringBack?: string[]}} job
 * @returns {Thunk<Promise<Plan>>}
 */
export const planRestore =
  (backup, { signal, bringBack }) =>
  async (_dispatch, getState) => {
    const { journal, storage } = getState();
    const result = await merge(journal, backup, { signal, bringBack });
    const preview = previewOf(journal, result.merged);
    const mended = preview.added.filter(({ id }) => id in storage.damaged).length;
    /** @type {Plan} */
    const plan = { ...result, ...preview, mended, newPhotos: [], missingPhotos: 0 };
    const needed = photosIn(result.merged);
    const listed = new Set(await listPhotos());
    /** @param {string} name A kill may have left it listed, but without its thumbnail. */
    async function look(name) {
      if (listed.has(name) && (await hasPhoto(name))) return;
      if (backup.photo(name)) plan.newPhotos.push(name);
      else plan.missingPhotos += 1;
    }
    await aFewAtOnce(
      [...photosIn(backup.lists)].filter((name) => needed.has(name)),
      look,
      { signal },
    );
    return plan;
  };

/**
 * Stores the photos, and then all the records in one change. A kill before that change leaves only
 * photos that nothing refers to. The photos leave the backup, so it can be restored only once.
 * @param {Source} backup
 * @param {Plan} previewed
 * @param {JobOptions & {onCommit?: () => void, bringBack?: string[]}} job It can't be cancelled
 *   after `onCommit`. `bringBack` names the items of `deletedSince` that the user has asked for.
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
    let plan = job.bringBack?.length ? await dispatch(planRestore(backup, job)) : previewed;
    do {
      if (plan.onto !== journal()) plan = await dispatch(planRestore(backup, job));
      await aFewAtOnce(plan.newPhotos, adopt, job);
      stopIfCancelled(job);
      job.onCommit?.();
      await yieldToUi();
    } while (plan.onto !== journal());

    stopIfCancelled(job);
    const storing = dispatch(saveChange(journalPatched(plan.patch)));
    const after = journal();
    const stored = await storing;
    return {
      plan: { ...plan, newPhotos: [...adopted], missingPhotos: plan.missingPhotos + unusable.size },
      stored,
      undo: () => dispatch(saveChange(rollBack(plan.onto, after, journal()))),
      release,
    };
  } catch (error) {
    release();
    throw error;
  }
};
