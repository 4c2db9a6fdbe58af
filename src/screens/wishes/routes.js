/** @typedef {{Wishlist: undefined}} Params */

export const routes = { pages: {}, forms: {} };
