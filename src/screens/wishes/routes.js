/**
 * @typedef {object} Params
 * @property {undefined} Wishlist
 * @property {{id: string} | undefined} WishForm
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['Wishlist'], forms: ['WishForm'] };
