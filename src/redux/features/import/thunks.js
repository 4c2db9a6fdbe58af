import { byId } from '../../common/collections.js';
import { causeOf } from '../../common/text.js';
import { listPhotos } from '../../device/photos/photoStore';
import { saveChange } from '../../device/storage/save.js';
import { journalPatched } from '../../records/journal/journal.js';
import { rollBack } from '../../records/journal/undo.js';
import { Refusal } from './file/refusal.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Thunk } from '../../store.js' */
/** @import { SourceFile } from './file/open.js' */
/** @import { Choices } from './planFile.js' */
/** @import { Plan } from './readImport.js' */

/**
 * What the files would add to the journal, or why they can't be read. The importer is loaded now.
 * @type {(files: SourceFile[], choices: Choices[], job: JobOptions) => Thunk<Promise<{plan?: Plan, error?: string}>>}
 */
export const planImport = (files, choices, job) => async (_dispatch, getState) => {
  try {
    // Without its photos, a file is still worth importing.
    const [{ readImport }, photos] = await Promise.all([
      import('./readImport.js'),
      listPhotos().catch(() => []),
    ]);
    return {
      plan: await readImport(files, { ...job, journal: getState().journal, choices, photos }),
    };
  } catch (cause) {
    return {
      error:
        cause instanceof Refusal
          ? cause.message
          : `The file could not be read. The cause: ${causeOf(cause)}`,
    };
  }
};

/**
 * Details that were filled in from the result count as part of the import, or Undo would spare
 * every bottle that got one.
 * @type {(after: Journal, put: Plan['put'], current: Journal) => Journal}
 */
function withDetails(after, put, current) {
  const imported = new Set(put.bottles);
  const latest = byId(current.bottles);
  const bottles = after.bottles.map((one) => (imported.has(one) && latest.get(one.id)) || one);
  return { ...after, bottles };
}

/**
 * Stores a plan as one change. If that fails, it is taken back: what is not on disk must not stay on
 * show, nor hold up later saves.
 * @type {(plan: Plan) => Thunk<Promise<{undo?: Thunk<Promise<boolean>>, error?: string}>>}
 */
export const commitImport =
  ({ put }) =>
  async (dispatch, getState) => {
    const before = getState().journal;
    const saving = dispatch(saveChange(journalPatched({ put })));
    const after = getState().journal;
    function undo() {
      const { journal } = getState();
      return dispatch(saveChange(rollBack(before, withDetails(after, put, journal), journal)));
    }
    if (await saving) return { undo };

    const cause = getState().storage.saveError;
    await undo();
    const error = 'The import could not be saved, and your journal is unchanged.';
    return { error: cause ? `${error} The cause: ${cause}` : error };
  };
