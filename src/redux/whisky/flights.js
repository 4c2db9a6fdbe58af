export const FEWEST_POURS = 2;

export const USUAL_POURS = 3;

export const MOST_POURS = 6;

export const THEME_IDS = /** @type {const} */ ([
  'regionContrast',
  'caskContrast',
  'peatLadder',
  'proofLadder',
  'openBottleRescue',
  'gentleIntro',
]);

/** @typedef {typeof THEME_IDS[number]} ThemeId */

/** @param {number} glasses */
export const lettersOf = (glasses) => [...'ABCDEF'.slice(0, glasses)];
