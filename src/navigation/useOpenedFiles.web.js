/**
 * No file is opened with the browser version.
 * @type {typeof import('./useOpenedFiles.js').useOpenedFiles}
 */
export const useOpenedFiles = () => () => {};
