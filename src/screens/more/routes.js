/**
 * @typedef {object} Params
 * @property {undefined} More
 * @property {undefined} Dilution
 * @property {undefined} Install
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['More', 'Dilution', 'Install'], forms: [] };
