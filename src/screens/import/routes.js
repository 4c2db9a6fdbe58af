import { ImportScreen } from './ImportScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Import
 */

export const routes = { pages: {}, forms: { Import: () => ImportScreen } };
