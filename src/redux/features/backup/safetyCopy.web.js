// A browser clears all of a site's data at once, so a copy there would not outlive the journal.

/** @type {typeof import('./safetyCopy.js').findSafetyCopy} */
export const findSafetyCopy = () => null;

/** @type {typeof import('./safetyCopy.js').keepSafetyCopy} */
export const keepSafetyCopy = () => () => {};
