/** @import { BottleQuery, TastingQuery } from '../../redux/features/dashboard/lists' */

/**
 * @typedef {object} Params
 * @property {undefined} Dashboard
 * @property {{year: string}} Year
 * @property {{title: string, query: BottleQuery}} CountedBottles
 * @property {{title: string, query: TastingQuery}} CountedTastings
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = {
  pages: ['Dashboard', 'Year', 'CountedBottles', 'CountedTastings'],
  forms: [],
};
