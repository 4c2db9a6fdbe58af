/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Thunk } from '../../store.js' */

/**
 * The CSV files, ready to be shared. Their code is loaded now.
 * @type {(job: JobOptions) => Thunk<ReturnType<typeof import('./exportFiles.js').exportFiles>>}
 */
export const makeCsvFiles = (job) => async (_dispatch, getState) => {
  const { exportFiles } = await import('./exportFiles');
  return exportFiles(getState().journal, job);
};
