import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** @typedef {string} Day A local calendar day, `YYYY-MM-DD`. */

/** @param {Date} date */
export const toDay = (date) => format(date, 'yyyy-MM-dd');

export const today = () => toDay(new Date());

/**
 * Local noon, which no daylight-saving change skips.
 * @param {Day} day
 */
export const toDate = (day) => parseISO(`${day}T12:00`);

/** @param {Day | null} day */
export const formatDay = (day) => (day ? format(toDate(day), 'd MMM yyyy') : 'No date');

/** @param {Day | null} day */
export const yearOf = (day) => day?.slice(0, 4);

/** The moment, as records are stamped with it. */
export const now = () => new Date().toISOString();

/** The `updatedAt` of a record that was last changed before such stamps were kept. */
export const NEVER_STAMPED = '1970-01-01T00:00:00.000Z';

/** @type {(value: unknown) => boolean} Stamps in this form compare as text. */
export const isStamp = (value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(value);

/**
 * `at`, or just after `last` if that is no earlier.
 * @param {string} last
 * @param {string} at
 */
export const stampAfter = (last, at) =>
  Date.parse(last) >= Date.parse(at) ? new Date(Date.parse(last) + 1).toISOString() : at;

/** Every day but 29 February. Hermes' `Date` takes a month of 13, so it can't be asked. */
const YEARLY_DAY =
  /^\d{4}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)$/;

/** @param {number} year */
const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/**
 * @param {unknown} value
 * @returns {value is Day}
 */
export const isDay = (value) =>
  typeof value === 'string' &&
  (YEARLY_DAY.test(value) || (/^\d{4}-02-29$/.test(value) && isLeapYear(parseInt(value, 10))));

/** @param {unknown} value */
export const isDayOrNull = (value) => value === null || isDay(value);
