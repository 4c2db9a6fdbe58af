import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { de } from 'date-fns/locale/de';
import { parse } from 'date-fns/parse';
import { subYears } from 'date-fns/subYears';
import { isDay, toDay } from '../../../common/dates.js';

/** @import { Day } from '../../../common/dates.js' */

/** @typedef {'day' | 'month'} DateOrder Which of the two comes first. */

const LONGEST_DATE = 60;
const TIME = /(?:T|,? (?:at )?)\d\d?:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-zä]{3,9})[-/., ]*(\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/i;
/** Days since a spreadsheet's day zero, from 1954 on. Fewer are some other number. */
const SERIAL = /^([2-7]\d{4})(?:[.,]\d+)?$/;

/**
 * A cell without its weekday and its time.
 * @param {string} text
 */
export const datePart = (text) =>
  text.length > LONGEST_DATE ? '' : text.replace(TIME, '').replace(WEEKDAY, '');

/**
 * @param {string} day
 * @param {string} month In figures or in words.
 * @param {string} year Two digits are a year of the last hundred.
 * @returns {Day | undefined}
 */
function dayOf(day, month, year) {
  const inFigures = /^\d/.test(month);
  if (inFigures && year.length === 4) {
    const written = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isDay(written) ? written : undefined;
  }
  const pattern = `d ${inFigures ? 'M' : 'MMMM'} ${'y'.repeat(year.length)}`;
  const text = `${day} ${month.replace(/^sept$/i, 'Sep')} ${year}`;
  const midCentury = subYears(new Date(), 49);
  for (const options of [{}, { locale: de }]) {
    const date = parse(text, pattern, midCentury, options);
    if (isValid(date)) return toDay(date);
  }
  return undefined;
}

/**
 * What a date in figures means with its day first and with its month first.
 * @param {string} text As {@link datePart} gives it.
 * @returns {Partial<Record<DateOrder, Day>> | null} Null if it is spelled in another way.
 */
export function bothOrders(text) {
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return year ? { day: dayOf(first, second, year), month: dayOf(second, first, year) } : null;
}

/**
 * @param {string} text As {@link datePart} gives it.
 * @param {DateOrder} order Decides only where both orders give a day.
 * @returns {Day | undefined}
 */
export function readDay(text, order) {
  let parts;
  if ((parts = YEAR_FIRST.exec(text))) {
    return dayOf(parts[3] ?? parts[5], parts[2] ?? parts[4], parts[1]);
  }
  if ((parts = bothOrders(text))) return parts[order] ?? parts.day ?? parts.month;
  if ((parts = DAY_THEN_NAME.exec(text))) return dayOf(parts[1], parts[2], parts[3]);
  if ((parts = NAME_THEN_DAY.exec(text))) return dayOf(parts[2], parts[1], parts[3]);
  if ((parts = SERIAL.exec(text))) return toDay(addDays(new Date(1899, 11, 30), Number(parts[1])));
  return undefined;
}

/**
 * The stamp for a day whose time is not known.
 * @param {Day} day
 */
export const stampOf = (day) => `${day}T12:00:00.000Z`;
