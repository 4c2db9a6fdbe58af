import { formatDay } from '../../common/dates.js';
import { bothOrders } from './values/days.js';

/** @import { Survey } from './columns/survey.js' */

/**
 * What a file leaves open. Each has one answer for all its rows.
 * @typedef {object} Answers
 * @property {'columns' | 'data'} firstRow
 * @property {'owned' | 'tried'} holds
 * @property {'day' | 'month'} dateOrder
 * @property {string} scale What ratings are out of.
 * @property {'ml' | 'cl' | 'l'} sizeUnit
 * @property {string} size In ml, for bottles that have none.
 * @property {'sealed' | 'open'} status For bottles that have none.
 * @property {string} level In percent, for open bottles that have none.
 * @property {'same' | 'new'} twins
 * @property {'leave' | 'back'} deleted
 */

/**
 * @typedef {object} Question
 * @property {keyof Answers} id
 * @property {string} label
 * @property {{value: string, title: string}[]} options
 * @property {string} value
 * @property {string} [hint]
 */

/** @type {Record<keyof Answers, [label: string, options: Record<string, string>]>} In the order asked. */
const QUESTIONS = {
  firstRow: ['The first row holds', { columns: 'Column names', data: 'A whisky' }],
  holds: ['This file holds', { owned: 'Bottles I own', tried: 'Drams I tried' }],
  dateOrder: ['Dates are written', { day: 'Day first', month: 'Month first' }],
  scale: ['Ratings are', { 5: 'Out of 5', 10: 'Out of 10', 100: 'Out of 100' }],
  sizeUnit: ['Sizes are in', { ml: 'ml', cl: 'cl', l: 'litres' }],
  size: ['Bottles with no size hold', { 700: '700 ml', 750: '750 ml', 1000: '1 litre' }],
  status: ['Bottles with no status are', { sealed: 'Sealed', open: 'Open' }],
  level: ['Open bottles with no level are at', { 25: '25%', 50: '50%', 75: '75%', 100: '100%' }],
  twins: ['A bottle that you have already is', { same: 'The same one', new: 'Another one' }],
  deleted: ['Rows that you have deleted', { leave: 'Stay deleted', back: 'Come back' }],
};

/**
 * A percentile of the numbers. Unlike their maximum, it ignores a few typos.
 * @param {number[]} numbers
 * @param {number} share
 * @returns {number | undefined}
 */
const quantile = (numbers, share) =>
  Float64Array.from(numbers).sort()[Math.ceil(numbers.length * share) - 1];

/**
 * What the data shows.
 * @param {Survey} survey
 * @param {{rows: number, isLog: boolean}} file
 * @returns {Omit<Answers, 'firstRow'>}
 */
export function likelyAnswers({ numbers, dates, hasAbv, namesWithAbv, openLevels }, file) {
  const rating = quantile(numbers.rating, 0.75) ?? 100;
  const size = quantile(numbers.volumeMl, 0.75) ?? 700;
  const level = quantile(openLevels, 0.5) ?? 50;
  return {
    // A file counts as a list of bottles only if enough of its rows give an ABV.
    holds: hasAbv || namesWithAbv >= (file.isLog ? file.rows / 2 : 1) ? 'owned' : 'tried',
    dateOrder: dates.monthFirst > dates.dayFirst ? 'month' : 'day',
    scale: rating <= 5 ? '5' : rating <= 10 ? '10' : '100',
    sizeUnit: size < 5 ? 'l' : size < 200 ? 'cl' : 'ml',
    size: numbers.volumeMl.includes(750) && !numbers.volumeMl.includes(700) ? '750' : '700',
    status: file.isLog ? 'open' : 'sealed',
    level: String(Math.max(25, 25 * Math.round(level / 25))),
    twins: 'same',
    deleted: 'leave',
  };
}

/**
 * @param {Set<keyof Answers>} open The questions that this file raises.
 * @param {Answers} answers
 * @param {Survey} survey
 * @returns {Question[]}
 */
export function questionsFor(open, answers, { dates }) {
  const day = bothOrders(dates.ambiguous)?.[answers.dateOrder];
  return /** @type {(keyof Answers)[]} */ (Object.keys(QUESTIONS))
    .filter((id) => open.has(id))
    .map((id) => ({
      id,
      label: QUESTIONS[id][0],
      options: Object.entries(QUESTIONS[id][1]).map(([value, title]) => ({ value, title })),
      value: answers[id],
      hint: id === 'dateOrder' && day ? `${dates.ambiguous} is ${formatDay(day)}.` : undefined,
    }));
}
