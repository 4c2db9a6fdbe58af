import { shareFiles } from './shareFiles';

/** @type {typeof import('./saveFile.js').saveFile} */
export const saveFile = (file) => shareFiles([file]);
