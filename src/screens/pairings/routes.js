/**
 * @typedef {object} Params
 * @property {undefined} Pairings
 * @property {{id?: string, bottleId?: string} | undefined} PairingForm
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['Pairings'], forms: ['PairingForm'] };
