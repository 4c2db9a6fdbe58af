import { WHEEL_AXES } from '../../../records/kinds/tastings.js';
import { unscaledPoints } from '../values/amounts.js';
import { columnFor, isStock, sampleOf, valueOf } from './columns.js';
import { meaningsOf, meansNoField, wordsOfHeader } from './headers.js';
import { varietyOf } from './names.js';
import * as is from './values.js';

// A club's sheet has a column for each taster, or one that says who tasted.

/** @import { Row } from '../file/table.js' */
/** @import { Column } from './columns.js' */

/** What one person gives marks for. Such columns look just like those of several people. */
const ASPECT = new RegExp(
  `^(${WHEEL_AXES.join('|')}|nose|aroma|smell|palate|taste|flavou?r|finish|balance|body|` +
    `complexity|mouth(feel)?|colou?r|appearance|look|sweetness|smoke|peat|spice|fruit|oak)$`,
);
const NO_TASTER = /^(id|no|nr|number|index|order|row|count|votes?|min|max|low|high|weight|ppm)$/;
const SCORE_WORD = /^(score|rating|points)\W+|(['’]s)?\W+(score|rating|points|stars)\b.*/i;

/** @type {(column: Column) => string} "Anna's score" is Anna's. */
export const tasterOf = ({ header }) => header.replace(/_/g, ' ').replace(SCORE_WORD, '');

/** @param {Column} column */
const isAspect = ({ header, values }) =>
  wordsOfHeader(header).some((word) => ASPECT.test(word)) && is.mostly(values, is.figure);

/** @param {Column} column */
const saysRating = ({ header }) => meaningsOf(header).some(({ field }) => field === 'rating');

/** @param {Column} column */
function mayBeTaster(column) {
  const { header, hasHeader, values } = column;
  const words = wordsOfHeader(header);
  const meansNothingElse = meaningsOf(header).every(({ field }) => /rating|taster/.test(field));
  return (
    hasHeader &&
    /^\D/.test(header) &&
    words.length <= 5 &&
    meansNothingElse &&
    !meansNoField(header) &&
    !words.some((word) => NO_TASTER.test(word)) &&
    is.mostly(values, is.rating, 0.7) &&
    is.mostly(values, (value) => !is.flag(value), 0.2)
  );
}

/**
 * People score on one scale, and in its upper half. Ages, strengths and prices under headers that
 * the app does not know seldom do both.
 * @param {Column[]} columns
 */
function scoreAlike(columns) {
  const points = columns.map(({ values }) => values.map(unscaledPoints).filter((one) => one > 0));
  const medians = points.flatMap((all) => all.sort((a, b) => a - b)[all.length >> 1] ?? []);
  return (
    medians.length === 0 ||
    [5, 10, 20, 100].some((scale) =>
      is.mostly(
        medians,
        (median) => median > (scale > 10 ? 0.55 : 0.35) * scale && median <= scale,
        0.7,
      ),
    )
  );
}

/**
 * Whether a column is the mean or the sum of others, and so nobody's own rating.
 * @type {(total: Column, parts: Column[], rows: Row[]) => boolean}
 */
function sumsUp(total, parts, rows) {
  const agreeing = sampleOf(rows, 20).map(({ cells }) => {
    const [all, ...each] = [total, ...parts].map(({ at }) => unscaledPoints(valueOf(cells[at])));
    const given = each.filter((points) => points > 0);
    const sum = given.reduce((a, b) => a + b, 0);
    return Math.abs(all - sum) < 0.1 || Math.abs(all - sum / given.length) <= 0.5;
  });
  return agreeing.filter(Boolean).length > 0.6 * agreeing.length;
}

/**
 * @param {Column[]} columns
 * @param {Row[]} rows
 */
function findScoreColumns(columns, rows) {
  const rating = columnFor(columns, 'rating');
  if (columns.some(isAspect)) {
    if (rating && isAspect(rating)) rating.field = 'extra';
    return;
  }
  const others = columns.filter((column) => column.field === 'extra' && mayBeTaster(column));
  const isSomeones = (/** @type {Column} */ column) =>
    saysRating(column) && !meaningsOf(column.header)[0].isWhole;
  let tasters = others;
  if (rating && others.length > 1 && sumsUp(rating, others, rows)) rating.field = 'extra';
  else if (rating && isSomeones(rating)) tasters = [rating, ...others.filter(isSomeones)];
  else if (rating && !/^(my|mine)\b/i.test(rating.header)) return;
  if (tasters.length > 1 && scoreAlike(tasters))
    for (const column of tasters) column.field = 'score';
}

/**
 * Marks the columns that hold other people's scores.
 * @param {Column[]} columns
 * @param {Row[]} rows
 */
export function findTasters(columns, rows) {
  const taster =
    columnFor(columns, 'taster') ??
    columns.find(
      (column) =>
        column.field === 'extra' && /^name$/i.test(column.header) && varietyOf(column) < 1,
    );
  if (taster) {
    const isClub = columnFor(columns, 'rating') && new Set(taster.values).size > 1;
    taster.field = isClub ? 'taster' : 'extra';
    if (isClub) return;
  }
  if (!isStock(columns)) findScoreColumns(columns, rows);
}
