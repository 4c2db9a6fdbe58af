/**
 * @typedef {object} Params
 * @property {undefined} Import
 */

export const routes = { pages: {}, forms: {} };
