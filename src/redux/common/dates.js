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

/** @param {Day} day */
export const formatDay = (day) => format(toDate(day), 'd MMM yyyy');

const DAY = /^\d{4}-\d\d-\d\d$/;

/** Days that every year has, which spares nearly all records the calendar check at launch. */
const COMMON_DAY =
  /^\d{4}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30))$/;

/**
 * @param {unknown} value
 * @returns {value is Day}
 */
export const isDay = (value) =>
  typeof value === 'string' &&
  (COMMON_DAY.test(value) ||
    (DAY.test(value) && new Date(value).getUTCDate() === Number(value.slice(8))));
