import { formatDay } from '../../common/dates.js';
import { formatVolume } from '../../common/volume.js';
import { columnFor, hasAny, isLog, isStock } from './columns/columns.js';
import { bothOrders } from './values/days.js';

/** @import { Settings } from '../../records/journal/settings.js' */
/** @import { Column } from './columns/columns.js' */
/** @import { Survey } from './columns/survey.js' */

/**
 * What a file leaves open. Each has one answer for all its rows.
 * @typedef {object} Answers
 * @property {string} [sheet] Of a workbook.
 * @property {string} [encoding] Of a text that is not Unicode.
 * @property {'columns' | 'data'} firstRow
 * @property {string} [nameColumn] Its header, or nothing if the distillery is all.
 * @property {string} taster The user's name in a club's sheet, or nothing.
 * @property {'owned' | 'tried'} holds
 * @property {'day' | 'month'} dateOrder
 * @property {string} scale What ratings are out of.
 * @property {'ml' | 'cl' | 'l'} sizeUnit
 * @property {'percent' | 'ml' | 'cl'} levelUnit
 * @property {string} size In ml, for bottles that have none.
 * @property {'sealed' | 'open'} status For bottles that have none.
 * @property {string} level In percent, for open bottles that have none.
 * @property {'same' | 'new'} twins
 * @property {'leave' | 'back'} deleted
 * @property {'update' | 'leave'} changes
 * @property {'mine' | 'file'} conflicts
 */

/** @typedef {{value: string, title: string}} Option */

/**
 * @typedef {object} Question
 * @property {keyof Answers} id
 * @property {string} label
 * @property {Option[]} options
 * @property {string} value
 * @property {string} [hint]
 */

/** @type {Record<keyof Answers, [label: string, options?: Record<string, string>]>} In the order asked. */
const QUESTIONS = {
  sheet: ['Sheet'],
  encoding: ['Which spelling is right?'],
  firstRow: ['The first row holds', { columns: 'Column names', data: 'A whisky' }],
  nameColumn: ['The name is under'],
  taster: ['Which taster are you?'],
  holds: ['This file holds', { owned: 'Bottles I own', tried: 'Drams I tried' }],
  dateOrder: ['Dates are written', { day: 'Day first', month: 'Month first' }],
  scale: ['Ratings are', { 5: 'Out of 5', 10: 'Out of 10', 20: 'Out of 20', 100: 'Out of 100' }],
  sizeUnit: ['Sizes are in', { ml: 'ml', cl: 'cl', l: 'litres' }],
  levelUnit: ['What is left is in', { percent: 'percent', ml: 'ml', cl: 'cl' }],
  size: ['Bottles with no size hold'],
  status: ['Bottles with no status are', { sealed: 'Sealed', open: 'Open' }],
  level: ['Open bottles with no level are at', { 25: '25%', 50: '50%', 75: '75%', 100: '100%' }],
  twins: ['A bottle that you have already is', { same: 'The same one', new: 'Another one' }],
  deleted: ['Rows that you have deleted', { leave: 'Stay deleted', back: 'Come back' }],
  changes: ['Rows that have changed', { update: 'Update', leave: 'Leave as they are' }],
  conflicts: ['Where you have set something else', { mine: 'Keep mine', file: 'Take the file’s' }],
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
 * The smallest scale that holds the ratings, but for a few that are far off.
 * @param {number[]} ratings
 */
function likelyScale(ratings) {
  const usual = quantile(ratings, 0.75) ?? 100;
  const near = ratings.filter((rating) => rating <= 20);
  const top = usual > 20 ? usual : (quantile(near, 0.95) ?? usual);
  return String([5, 10, 20].find((scale) => top <= scale) ?? 100);
}

/**
 * Whether the file as a whole is a list of bottles, and not one of drams.
 * @type {(columns: Column[], survey: Survey) => boolean}
 */
function holdsBottles(columns, { namesTellBottles }) {
  const used = columns.filter(({ sample }) => sample);
  if (hasAny(used, ['taster', 'score'])) return false;
  if (isStock(used)) return true;
  if (isLog(used)) return false;
  if (hasAny(used, ['volumeMl', 'location', 'sample'])) return true;
  if (hasAny(used, ['nose', 'palate', 'place'])) return false;
  if (hasAny(used, ['abv', 'proof'])) return true;
  // A list that rates all that it names is one of reviews, whatever they cost.
  const count = (/** @type {string} */ field) => columnFor(used, field)?.values.length ?? 0;
  const isRated = count('rating') > 0.8 * count('name');
  return !isRated && (hasAny(used, ['price']) || namesTellBottles);
}

/**
 * What the data shows.
 * @type {(columns: Column[], survey: Survey, settings: Settings) => Omit<Answers, 'firstRow'>}
 */
export function likelyAnswers(columns, survey, { bottleMl }) {
  const { numbers, dates, openLevels, tasters } = survey;
  const size = quantile(numbers.volumeMl, 0.75) ?? 700;
  const level = quantile(openLevels, 0.5) ?? 50;
  const [only, another] = [700, 750].filter((ml) => numbers.volumeMl.includes(ml));
  return {
    taster: ['me', 'my', 'mine', 'myself'].map((me) => tasters.get(me)).find(Boolean) ?? '',
    holds: holdsBottles(columns, survey) ? 'owned' : 'tried',
    dateOrder: dates.monthFirst > dates.dayFirst ? 'month' : 'day',
    scale: likelyScale(numbers.rating),
    sizeUnit: size < 5 ? 'l' : size < 200 ? 'cl' : 'ml',
    levelUnit: (quantile(numbers.levelPct, 0.9) ?? 0) > 100 ? 'ml' : 'percent',
    size: String(only && !another ? only : bottleMl),
    status: isLog(columns) ? 'open' : 'sealed',
    level: String(Math.max(25, 25 * Math.round(level / 25))),
    twins: 'same',
    deleted: 'leave',
    changes: 'update',
    conflicts: 'mine',
  };
}

/** @type {(values: string[], none: string) => Option[]} */
export const optionsOf = (values, none) => values.map((value) => ({ value, title: value || none }));

/** @type {(settings: Settings) => Option[]} */
export const sizeOptions = ({ bottleMl, volumeUnit }) =>
  [...new Set([700, 750, 1000, bottleMl])]
    .sort((a, b) => a - b)
    .map((ml) => ({
      value: String(ml),
      title: ml === 1000 && volumeUnit === 'ml' ? '1 litre' : formatVolume(ml, volumeUnit),
    }));

/**
 * @param {Set<keyof Answers>} open The questions that this file raises.
 * @param {Answers} answers
 * @param {Partial<Record<keyof Answers, Option[]>>} ownOptions Those that depend on the file.
 * @param {Survey} survey
 * @returns {Question[]}
 */
export function questionsFor(open, answers, ownOptions, { dates }) {
  const day = bothOrders(dates.ambiguous)?.[answers.dateOrder];
  /** @type {Partial<Record<keyof Answers, string>>} */
  const hints = {
    dateOrder: day && `${dates.ambiguous} is ${formatDay(day)}.`,
    taster: 'The others become your guests. Their scores stay out of your own figures.',
  };
  return /** @type {(keyof Answers)[]} */ (Object.keys(QUESTIONS))
    .filter((id) => open.has(id))
    .map((id) => {
      const [label, titles = {}] = QUESTIONS[id];
      const options = Object.entries(titles).map(([value, title]) => ({ value, title }));
      return {
        id,
        label,
        options: ownOptions[id] ?? options,
        value: answers[id] ?? '',
        hint: hints[id],
      };
    });
}
