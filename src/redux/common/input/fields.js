import { string } from 'yup';
import { isDay, today } from '../dates.js';
import { LINE_LIMIT, NOTE_LIMIT } from '../shapes.js';

/** @import { Reading } from './numbers.js' */

const EARLIEST_DAY = '1900-01-01';

/**
 * A Yup field that is valid when `problem` returns no message.
 * @param {(text: string, form: any) => string | undefined} problem
 */
export const field = (problem) =>
  string()
    .nullable()
    .test((text, { parent, createError }) => {
      const message = problem(text ?? '', parent);
      // As a function, so that Yup leaves any ${…} in the user's text alone.
      return !message || createError({ message: () => message });
    });

/** @param {(text: string, form: any) => Reading} read */
export const numberField = (read) => field((text, form) => read(text, form).error);

/**
 * @param {string} text
 * @param {string} name
 * @param {number} limit
 */
function lengthProblem(text, name, limit) {
  const { length } = text.trim();
  if (length <= limit) return undefined;
  // An emoji is two code units but one character. Text of twice the limit is over either way.
  if (length <= 2 * limit && [...text.trim()].length <= limit) return undefined;
  return `${name} is too long. It takes up to ${limit.toLocaleString('en-US')} characters.`;
}

/**
 * @param {string} text
 * @param {string} name
 * @param {string} [missing] The message for an empty field, if it must be filled.
 */
export const lineProblem = (text, name, missing) =>
  text.trim() ? lengthProblem(text, name, LINE_LIMIT) : missing;

/**
 * @param {string} name
 * @param {string} [missing]
 */
export const lineField = (name, missing) => field((text) => lineProblem(text, name, missing));

/** @type {(text: string, name: string) => string | undefined} */
export const noteProblem = (text, name) => lengthProblem(text, name, NOTE_LIMIT);

/** @param {string} name */
export const noteField = (name) => field((text) => noteProblem(text, name));

/**
 * @param {string} day
 * @param {string | null | undefined} stored Always accepted: after a flight west, a day that was
 *   today when it was stored can lie in the future.
 * @param {string} [latest] Today, for a caller that checks many days.
 */
export function dayProblem(day, stored, latest = today()) {
  if (day === stored) return undefined;
  if (!isDay(day)) return 'Pick a full date: day, month and year.';
  if (day < EARLIEST_DAY) return 'Pick a date from 1900 on.';
  return day > latest ? 'That date is in the future.' : undefined;
}
