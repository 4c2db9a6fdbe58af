export const ABV_BANDS = /** @type {const} */ (['Under 46%', '46–55%', '55.1–60%', 'Over 60%']);

/** @param {number} abv */
export const abvBandOf = (abv) => ABV_BANDS[abv < 46 ? 0 : abv <= 55 ? 1 : abv <= 60 ? 2 : 3];
