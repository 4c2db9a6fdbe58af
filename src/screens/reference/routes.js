/**
 * @typedef {object} Params
 * @property {undefined} Reference
 * @property {{id: string}} ReferencePage A cask family's name, or a topic's id.
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['Reference', 'ReferencePage'], forms: [] };
