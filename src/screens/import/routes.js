/** @typedef {{}} Params */

export const routes = { pages: {}, forms: {} };
