/** @typedef {{Reference: undefined}} Params */

export const routes = { pages: {}, forms: {} };
