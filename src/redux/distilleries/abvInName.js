import { fold } from '../common/text.js';

const STRENGTH =
  /(?:^|[^\d.,]|[^\d][.,])(\d\d(?:[.,]\d\d?)?) ?(% ?(?:abv|vol|alc)|%|abv\b|vol\b|度)(?= ?([a-z-]*))/g;
const ABV_FIRST = /\babv:? ?(\d\d(?:[.,]\d\d?)?)(?! ?[\da-z])/;
const INGREDIENT =
  /^(?:ex-)?(?:rye|corn|wheat|malt|malted|barley|grain|bourbon|sherry|oloroso|px|port|rum|wine|virgin|peated|off)$/;
const USUAL = [40, 43, 46];

/** @param {string} digits */
const toNumber = (digits) => Number(digits.replace(',', '.'));

/** @param {number} abv */
const suitsASpirit = (abv) => abv >= 15 && abv <= 80;

/**
 * The strength that a name states, if it states just one. A share is none ("100% Islay", "51%
 * rye"), and neither is proof, which is 50% in America and 57.1% in Britain for the same 100.
 * @param {string} name
 * @returns {number | undefined}
 */
export function abvInName(name) {
  if (!/[%％度]|abv|vol/i.test(name)) return undefined;
  const text = fold(name);
  const labelled = toNumber(ABV_FIRST.exec(text)?.[1] ?? '');
  if (suitsASpirit(labelled) && !/% ?abv/.test(text)) return labelled;
  const figures = [...text.matchAll(STRENGTH)].map(([, digits, unit, next]) => ({
    abv: toNumber(digits),
    mayBeShare: unit === '%' && INGREDIENT.test(next),
  }));
  const strengths = figures
    .filter(
      ({ abv, mayBeShare }) =>
        !mayBeShare || !Number.isInteger(abv) || (figures.length === 1 && USUAL.includes(abv)),
    )
    .map(({ abv }) => abv);
  const [abv, other] = new Set(strengths.filter(suitsASpirit));
  return other === undefined ? abv : undefined;
}
