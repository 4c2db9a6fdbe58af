import { shownLevel, withLevel } from '../../bottles/level.js';
import { WHEEL_AXES } from '../../tastings/kind.js';
import { blankBottle, blankTasting } from '../blanks.js';
import { joinLines } from '../sheet/entry.js';
import { abvProblem } from '../sheet/label.js';

/** @import { Bottle } from '../../bottles/kind.js' */
/** @import { Tasting } from '../../tastings/kind.js' */
/** @import { Jottings } from '../jottings.js' */

// Each of these gives a row's record, or the reason why it has none.

/**
 * Gives a record the row's values.
 * @template {object} T
 * @param {T} record
 * @param {Jottings} row
 */
function filledIn(record, row) {
  for (const field in record) {
    const value = row.take(field);
    if (value !== undefined) record[field] = value;
  }
  return record;
}

/**
 * The exact figure, unless the whole one beside it has been edited.
 * @param {number | undefined} whole
 * @param {number | undefined} exact
 * @param {(exact: number) => number} toWhole
 */
const exactOr = (whole, exact, toWhole) =>
  exact !== undefined && (whole ?? toWhole(exact)) === toWhole(exact) ? exact : whole;

/**
 * @param {string} id
 * @param {Jottings} row
 * @param {string[]} extras
 * @returns {Bottle | string}
 */
export function ownBottle(id, row, extras) {
  const { cells } = row;
  const bottle = filledIn(blankBottle(), row);
  bottle.id = id;
  // The files of 0.1.0 have only owned bottles, and no column that says so.
  bottle.owned = cells.owned?.value ?? true;
  if (!bottle.name) return 'It has no name.';
  if (bottle.owned && bottle.abv === null) return abvProblem(cells);

  const volumeMl = exactOr(cells.volumeMl?.value, row.take('exactVolumeMl'), Math.round);
  const levelPct = exactOr(cells.levelPct?.value, row.take('exactLevelPct'), shownLevel);
  if (bottle.owned && volumeMl === undefined) {
    row.remarks.push([`A bottle with no size is given ${bottle.volumeMl} ml.`]);
  }
  bottle.volumeMl = volumeMl ?? bottle.volumeMl;
  bottle.levelPct = levelPct ?? (bottle.status === 'empty' ? 0 : 100);
  // A level that was edited in a spreadsheet moves the status, but tells no opening day.
  const status = bottle.status === 'sealed' && bottle.openedAt ? 'open' : bottle.status;
  if (!cells.status?.value || levelPct !== cells.exactLevelPct?.value) {
    bottle.status = withLevel({ ...bottle, status }, bottle.levelPct, '').status;
  }
  // The level already has the pours up to then in it, should a backup bring them along.
  if (cells.updatedAt?.value) bottle.levelAt = bottle.updatedAt;
  bottle.notes = joinLines(bottle.notes, ...row.lines, ...extras);
  return bottle;
}

/**
 * @param {string} id
 * @param {Jottings} row
 * @param {string[]} extras
 * @returns {Tasting | string}
 */
export function ownTasting(id, row, extras) {
  if (row.cells.rating?.value === undefined) return 'It has no rating from 0 to 100.';
  if (row.cells.date?.value === undefined) return 'It has no date that the app can read.';
  const tasting = filledIn(blankTasting(), row);
  tasting.id = id;
  tasting.wheel = WHEEL_AXES.map((axis) => row.take(axis) ?? 0);
  tasting.bottleNameSnapshot ||= row.take('bottleName');
  if (!tasting.bottleNameSnapshot) return 'It has no name.';
  tasting.comment = joinLines(tasting.comment, ...row.lines, ...extras);
  return tasting;
}
