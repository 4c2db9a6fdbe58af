import { perText } from '../../common/memo.js';
import { fold } from '../../common/text.js';
import { searchForm, wordsOf } from '../../common/words.js';
import { findLabel } from './findLabel.js';
import { abvInName, ageInName, bareNumbersIn } from './numbersInName.js';
import { spiritInName } from './spiritInName.js';

/**
 * @typedef {object} NameFacts
 * @property {string} [distillery]
 * @property {string} [region] The Scotch region, the US state, or else the country.
 * @property {number} [ageYears]
 * @property {number} [abv]
 * @property {number} [peatLevel] Only a whisky has one.
 * @property {import('../spirits.js').SpiritType} [spiritType]
 * @property {string} [style]
 */

/** Strengths, dates and ranges: figures that only their punctuation gives away. */
const NO_AGES =
  /\b\d\d?(?:[.,]\d+)? ?(?:[%°度]|proof\b|abv\b(?!:? ?\d)|vol\b)|\b\d+(?:[/-]\d+)+(?![\d.,]* ?%)|(?:^| )'\d\d\b/g;
const PROOF = /\b(\d{2,3}(?:\.\d)?)[ -]?proof\b/;
const US_STYLES = ['Bourbon', 'Rye', 'Tennessee'];
const UNPEATED = /\b(?:un|non|not) ?peated\b/;
const OTHER_PEAT =
  /peat|smok|\b(?:rauch|torf|tourb|fume|rok\b|ppm\b)|islay (?:cask|barrel|finish)|ひ\u309aー[とて]|すもーき/;

/** Japanese has no spaces, but a maker's kanji stand out among the kana around them. */
const KANJI_NAME = /[\u4e00-\u9fff]+/g;

/** @param {string | null} text */
const nameWords = (text) =>
  wordsOf(
    searchForm(
      fold(text)
        .replace(/#|\bn°/g, ' no ')
        .replace(NO_AGES, ' '),
    ).replace(KANJI_NAME, ' $& '),
  );

const labelOfDistillery = perText((text) => findLabel(nameWords(text)));

/**
 * The maker's usual peat, unless the name hints at another.
 * @param {string[]} words
 * @param {ReturnType<typeof findLabel>} known
 */
function peatInName(words, { label, mention, others }) {
  const rest = words
    .filter((_, at) => !mention || at < mention.start || at >= mention.end)
    .join(' ');
  if (UNPEATED.test(rest)) return OTHER_PEAT.test(rest.replace(UNPEATED, '')) ? undefined : 0;
  if (others.some(({ peatLevel }) => peatLevel !== label?.peatLevel)) return undefined;
  return OTHER_PEAT.test(rest) ? undefined : label?.peatLevel;
}

/**
 * US proof is twice the ABV. A label from elsewhere may mean British proof.
 * @param {string} name
 */
function abvFromUsProof(name) {
  const proof = Number(PROOF.exec(name.toLowerCase())?.[1]);
  return proof >= 80 && proof <= 160 ? proof / 2 : undefined;
}

/** @type {(name: string, distillery?: string | null) => [string[], ReturnType<typeof findLabel>]} */
function lookUp(name, distillery) {
  const words = nameWords(name);
  return [words, findLabel(words, distillery ? labelOfDistillery(distillery).label : undefined)];
}

/** @type {(words: string[], known: ReturnType<typeof findLabel>) => NameFacts} */
function makerFacts(words, known) {
  const named = known.label?.maker;
  const { spiritType, style } = spiritInName(words, named);
  // A whisky that names a maker of rum or brandy has only lain in its casks.
  const maker = spiritType === 'whisky' && named?.spiritType !== 'whisky' ? undefined : named;
  return {
    spiritType,
    style,
    distillery: maker?.isDistillery ? maker.name : undefined,
    region: maker?.region,
    peatLevel: (spiritType ?? 'whisky') === 'whisky' ? peatInName(words, known) : undefined,
  };
}

/**
 * The part of {@link readName} that follows from the maker, for callers that read a whole cellar.
 * @type {(name: string, distillery?: string | null) => NameFacts}
 */
export const readMaker = (name, distillery) => makerFacts(...lookUp(name, distillery));

/**
 * What a bottle's name tells, with the help of the table of distilleries. What it doesn't tell has
 * no key.
 * @param {string} name
 * @param {string | null} [distillery] As the user gave it.
 * @returns {NameFacts}
 */
export function readName(name, distillery) {
  const [words, known] = lookUp(name, distillery);
  const made = makerFacts(words, known);
  const country = known.label?.maker.country;
  const isAmerican = country ? country === 'USA' : US_STYLES.includes(made.style ?? '');
  const hasUsProof = isAmerican || made.spiritType === 'agave';
  const facts = {
    ...made,
    ageYears: ageInName(words, known),
    abv: abvInName(name) ?? (hasUsProof ? abvFromUsProof(name) : undefined),
  };
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));
}

/**
 * Whether a name states an age, or has a number that could be one.
 * @param {string} name
 * @param {string | null} [distillery]
 */
export function mayStateAge(name, distillery) {
  const [words, known] = lookUp(name, distillery);
  if (ageInName(words, known) !== undefined) return true;
  return bareNumbersIn(words, known).some(({ value }) => value >= 3 && value <= 50);
}
