import { dayProblem } from '../../../common/input/fields.js';
import { readNumber } from '../../../common/input/numbers.js';
import { readPrice } from '../../../common/input/prices.js';
import { perText } from '../../../common/memo.js';
import { isWhole } from '../../../common/shapes.js';
import { readAge } from '../../../whisky/fields.js';
import { BOTTLE_LIMITS } from '../../../whisky/label.js';
import { columnFor } from '../columns/columns.js';
import { unitIn } from '../columns/survey.js';
import { proofIn, readFill, readScore, readSize, readStrength } from '../values/amounts.js';
import { datePart, readDay } from '../values/days.js';
import { asItIs, bareNumber, readLine } from '../values/text.js';
import { flagOf, peatOf, readerOf, readSpirit, statusOf } from '../values/words.js';

/** @import { Sheet } from '../planFile.js' */
/** @import { Rule } from '../rows/cells.js' */
/** @import { Reader } from '../values/text.js' */

/** A bare size up to this could be in more than one unit, as 50 or 100 can. */
const LARGEST_UNCLEAR_SIZE = 450;
/** A bare rating up to this could be on more than one scale. */
const LARGEST_UNCLEAR_RATING = 20;

const QUANTITY = {
  name: 'Quantity',
  example: '2',
  unit: /^(x|bottles?|btls?\.?|pcs\.?)$/i,
  min: 0,
  max: 100,
  decimals: 0,
};

/** @param {number[]} numbers */
const areFractions = (numbers) => numbers.every((number) => number <= 1);

/**
 * The scale that a header names, as in "Score /10" or "Rating (1-5)".
 * @param {string} header
 */
function scaleIn(header) {
  const [, top] = /(?:^|\D)(5|10|20|100)\D*$/.exec(header) ?? [];
  return top ? Number(top) : undefined;
}

/**
 * How each field of a spreadsheet is read, given its headers and the answers.
 * @param {Sheet} sheet
 * @returns {Record<string, Rule>}
 */
export function sheetRules({ format, columns, survey: { numbers }, answers, ask, today }) {
  const headerOf = (/** @type {string} */ field) => columnFor(columns, field)?.header ?? '';
  const isWhiskybase = format === 'whiskybase';
  const sizeUnit = isWhiskybase ? 'ml' : unitIn(columnFor(columns, 'volumeMl'));
  const levelHeader = headerOf('levelPct');
  const statedLevelUnit = /%|percent|pct/i.test(levelHeader)
    ? 'percent'
    : unitIn(columnFor(columns, 'levelPct'));
  const levelUnit = statedLevelUnit ?? answers.levelUnit;
  const isFraction = levelUnit === 'percent' && areFractions(numbers.levelPct);
  const scale = isWhiskybase ? 100 : scaleIn(headerOf('rating'));
  const strengthUnit = areFractions(numbers.abv) ? 'fraction' : 'percent';
  const headerCurrency = /[$€£¥]|\b(EUR|USD|GBP|CHF)\b/i.exec(headerOf('price'))?.[0].toUpperCase();
  const peatFits = numbers.peatLevel.every((level) => isWhole(level, BOTTLE_LIMITS.peatLevel));

  if (!scale && numbers.rating.some((points) => points <= LARGEST_UNCLEAR_RATING)) ask('scale');
  if (answers.holds === 'owned' && !sizeUnit) {
    if (numbers.volumeMl.some((size) => size <= LARGEST_UNCLEAR_SIZE)) ask('sizeUnit');
  }
  if (answers.holds === 'owned' && !statedLevelUnit && numbers.levelPct.length > 0) {
    const mayBeCl = (sizeUnit ?? answers.sizeUnit) === 'cl' && !isFraction;
    if (mayBeCl || numbers.levelPct.some((level) => level > 100)) ask('levelUnit');
  }

  const dayOf = perText((text) => {
    const value = readDay(text ?? '', answers.dateOrder);
    const error = dayProblem(value ?? '', null, today);
    if (error) return { error };
    return { value, key: answers.dateOrder === 'day' ? value : readDay(text ?? '', 'day') };
  });
  /** @type {Reader} */
  const day = (text) => dayOf(datePart(text));
  /** @type {(read: Reader) => Reader} Whiskybase writes 0 for what was never filled in. */
  const unlessUnset = (read) => (text) =>
    isWhiskybase && bareNumber(text) === 0 ? {} : read(text);
  /** @type {(read: Reader) => Rule} */
  const figures = (read) => ({ read, figures: true });
  const rating = figures((text) =>
    bareNumber(text) === 0
      ? { remark: isWhiskybase ? undefined : 'A rating of 0 is taken for no rating.' }
      : readScore(text, scale ?? Number(answers.scale)),
  );
  const line = { read: readLine };
  const prose = { read: asItIs, prose: true };

  return {
    rowId: { ...figures((text) => ({ value: bareNumber(text) || text })), unique: true },
    name: { read: asItIs },
    brand: { read: asItIs },
    maker: { read: asItIs },
    series: { read: asItIs },
    distillery: line,
    bottler: line,
    spiritType: { read: readSpirit },
    style: line,
    batch: line,
    barrel: line,
    region: line,
    caskType: line,
    ageYears: figures(unlessUnset(readAge)),
    vintage: line,
    abv: figures((text) => readStrength(text, strengthUnit)),
    proof: figures((text) => readStrength(text, proofIn(headerOf('proof')) ?? 'proof')),
    strengthUnit: { read: (text) => ({ value: proofIn(text) }) },
    peatLevel: figures((text) =>
      peatFits && bareNumber(text) >= 0
        ? { value: bareNumber(text), remark: 'Peat is read on the scale of 0 (none) to 4 (heavy).' }
        : readerOf(peatOf)(text),
    ),
    volumeMl: figures(unlessUnset((text) => readSize(text, sizeUnit ?? answers.sizeUnit))),
    levelPct: figures((text) => readFill(text, isFraction ? 'fraction' : levelUnit)),
    quantity: figures((text) => readNumber(text.replace(/^x ?/i, ''), QUANTITY)),
    status: { read: readerOf(statusOf) },
    // "Opened" heads a column of days, or one of yes and no.
    openedAt: figures((text) => {
      const status = statusOf(text) ?? { true: 'open', false: 'sealed' }[String(flagOf(text))];
      return status ? { value: { status } } : day(text);
    }),
    boughtOn: figures(day),
    createdAt: { ...figures(day), unique: true },
    price: figures(
      unlessUnset((text) => {
        const { value: price, currency, error } = readPrice(text);
        return error ? { error } : { value: { price, currency: currency ?? headerCurrency } };
      }),
    ),
    currency: line,
    location: line,
    sample: { read: readerOf(flagOf) },
    cameFrom: line,
    favorite: { read: readerOf(flagOf) },
    notes: prose,
    rating,
    score: rating,
    taster: line,
    date: figures(day),
    place: line,
    color: line,
    nose: prose,
    palate: prose,
    finish: prose,
    comment: prose,
  };
}
