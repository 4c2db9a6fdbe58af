/** Titles by id. Guesses store the ids. */
export const ABV_BANDS = {
  under46: 'Under 46%',
  from46: '46–55%',
  over55: '55.1–60%',
  over60: 'Over 60%',
};

/** @type {(abv: number) => keyof typeof ABV_BANDS} */
export const abvBandOf = (abv) =>
  abv < 46 ? 'under46' : abv <= 55 ? 'from46' : abv <= 60 ? 'over55' : 'over60';
