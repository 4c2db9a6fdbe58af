/**
 * @typedef {object} Params
 * @property {undefined} Import
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: [], forms: ['Import'] };
