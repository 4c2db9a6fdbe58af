/** @typedef {{Vocabulary: undefined}} Params */

export const routes = { pages: {}, forms: {} };
