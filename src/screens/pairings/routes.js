/** @typedef {{Pairings: undefined}} Params */

export const routes = { pages: {}, forms: {} };
