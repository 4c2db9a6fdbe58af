/**
 * @typedef {object} Params
 * @property {undefined} Vocabulary
 * @property {{id: string} | {term: string, category: import('../../redux/features/vocabulary/bank').Category}} TermForm
 *   A term to edit, or what a new one starts with.
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['Vocabulary'], forms: ['TermForm'] };
