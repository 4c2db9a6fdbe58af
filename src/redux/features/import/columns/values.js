import { readMaker } from '../../../whisky/distilleries/readName.js';
import { readAge } from '../../../whisky/fields.js';
import { readFill, readScore } from '../values/amounts.js';
import { datePart, readDay } from '../values/days.js';
import { bareNumber } from '../values/text.js';
import { flagOf, peatOf, readSpirit, statusOf } from '../values/words.js';

// What one value looks like. A column is what most of its values are.

/** @typedef {(value: string) => boolean} Test */

const LETTERS = /[a-z\xc0-\u1fff]{2}|[\u3040-\ud7ff]/i;
const AMOUNT = /^(?:[A-Z]{0,3}[$€£¥]|[A-Z]{3} |[~<>#])? ?[\d.,]*\d[\d.,' ]*(?:\D{0,8}|\/ ?\d+)$/;

/** @type {<T>(values: T[], test: (value: T) => boolean, share?: number) => boolean} */
export const mostly = (values, test, share = 0.5) =>
  values.filter((value) => test(value)).length > share * values.length;

/** @type {Test} A bare number is none, though a spreadsheet counts its days so. */
export const writtenDay = (value) =>
  !/^[\d.,]{1,7}$/.test(value) && readDay(datePart(value), 'day') !== undefined;

/** @type {Test} */
export const day = (value) => readDay(datePart(value), 'day') !== undefined;

/** @type {Test} */
export const figure = (value) => value.length < 24 && AMOUNT.test(value) && !writtenDay(value);

/** @type {Test} */
export const flag = (value) => flagOf(value) !== undefined;

/** @type {Test} */
export const wordy = (value) =>
  LETTERS.test(value) && !/^(https?:|www\.)/.test(value) && !flag(value) && !writtenDay(value);

/** @type {Test} */
export const short = (value) => value.length <= 60 && wordy(value);

/** @type {Test} It names a distillery or a brand that the app knows. */
export const knownWhisky = (value) => readMaker(value.slice(0, 120)).region !== undefined;

/** @type {Test} Such as 7741, #12 or 23-B. */
export const serial = (value) => /\d/.test(value) && !/[a-z]{3}/i.test(value);

/** @type {Test} */
export const age = (value) => !readAge(value).error;

/** @type {Test} */
export const year = (value) => /\b(?:18|19|20)\d\d\b/.test(value);

/** @type {Test} */
export const count = (value) => /^(?:\d|1[0-2])$/.test(value);

/** @type {Test} */
export const status = (value) => statusOf(value) !== undefined;

/** @type {Test} */
export const opening = (value) => day(value) || flag(value) || status(value);

/** @type {Test} */
export const fill = (value) => figure(value) || !readFill(value, 'percent').error;

/** @type {Test} */
export const rating = (value) => !readScore(value, 100).error;

/** @type {Test} */
export const peat = (value) => peatOf(value) !== undefined || bareNumber(value) <= 4;

/** @type {Test} */
export const spirit = (value) => value.length < 40 && readSpirit(value).value.spirit !== undefined;
