import { fold } from '../../common/text.js';

/** @import { Mention } from './findLabel.js' */
/** @import { Label } from './table.js' */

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

/** @type {Map<string, number>} */
const NUMBER_WORDS = new Map(
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty`
    .split(/\s+/)
    .map((word, at) => [word, at + 1]),
).set('thirty', 30);

const YEARS = /^(?:y|yo|yrs?|years?|ans|anos|anni|jahre?|jaar|年.*)$/;
const COUNTS_SOMETHING =
  /^(?:abv|batch|no|nr|number|cask|barrel|bottle|edition|ed|release|chapter|part|series|vol|volume|lot|act|tun|warehouse|recipe|project|week|day|of|x)$/;
const MEASURES_SOMETHING =
  /^(?:st|nd|rd|th|cl|ml|l|oz|ppm|months?|casks|barrels|bottles|woods?|malts|grains?|x|of)$/;
const USUAL_AGES = new Set([8, 10, 12, 14, 15, 16, 17, 18, 21, 25, 30]);
const OLDEST = 90;

/**
 * The whole numbers among the words, in figures or spelled out.
 * @param {string[]} words
 */
export function numbersIn(words) {
  const numbers = [];
  for (let start = 0; start < words.length; start += 1) {
    const spelled = NUMBER_WORDS.get(words[start]);
    if (!spelled && !/^[1-9]\d?$/.test(words[start])) continue;
    const units = spelled && spelled >= 20 ? (NUMBER_WORDS.get(words[start + 1]) ?? 0) : 0;
    const end = start + (units ? 2 : 1);
    numbers.push({ value: spelled ? spelled + units : Number(words[start]), spelled, start, end });
    start = end - 1;
  }
  return numbers;
}

/**
 * The numbers of a name that neither count nor measure anything, and so may be an age.
 * @param {string[]} words Of the name, without its strength.
 * @param {{label?: Label, mention?: Mention}} known
 */
export function bareNumbersIn(words, { label, mention }) {
  if (label?.numbered) return [];
  return numbersIn(words).filter(({ start, end }) => {
    if (mention && start >= mention.start && start < mention.end) return false;
    // In "Double Cask 12" the cask is a style, and in "Cask 12" it is counted.
    const isStyle =
      /^(?:double|triple|caribbean|sherry|rum|port|bourbon)$/.test(words[start - 2] ?? '') &&
      words[start - 1] === 'cask';
    if (!isStyle && COUNTS_SOMETHING.test(words[start - 1] ?? '')) return false;
    return !MEASURES_SOMETHING.test(words[end] ?? '');
  });
}

/**
 * The age that a name states. A number without "years" counts right after a known name, or
 * elsewhere if whisky is often sold at that age.
 * @param {string[]} words Of the name, without its strength.
 * @param {{label?: Label, mention?: Mention}} known
 */
export function ageInName(words, { label, mention }) {
  const stated = numbersIn(words).find(
    ({ start, end }) => YEARS.test(words[end] ?? '') || words[start - 1] === 'aged',
  );
  if (stated) {
    const isJubilee = /^(?:anniversary|of)$/.test(words[stated.end + 1] ?? '');
    const isAge = !isJubilee && !MEASURES_SOMETHING.test(words[stated.end] ?? '');
    if (isAge) return stated.value <= OLDEST ? stated.value : undefined;
  }
  return bareNumbersIn(words, { label, mention }).find(({ value, spelled, start }) => {
    if (start === stated?.start) return false;
    if (mention?.end === start) return value >= (spelled ? 8 : 3) && (value <= 40 || value === 50);
    return USUAL_AGES.has(value) && (label !== undefined || (!spelled && start > 0));
  })?.value;
}
