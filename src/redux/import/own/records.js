import { bottles } from '../../bottles/kind.js';
import { shownLevel, withLevel } from '../../bottles/level.js';
import { NEVER_STAMPED } from '../../common/dates.js';
import { tastings, WHEEL_AXES } from '../../tastings/kind.js';
import { joinLines } from '../sheet/entry.js';
import { abvProblem } from '../sheet/label.js';

/** @import { Bottle } from '../../bottles/kind.js' */
/** @import { Tasting } from '../../tastings/kind.js' */
/** @import { Jottings } from '../jottings.js' */

// Each of these gives a row's record, or the reason why it has none.

/**
 * The row's values for those of a kind's fields that have a column.
 * @param {Jottings} row
 * @param {object} defaults
 */
function fieldsOf(row, defaults) {
  /** @type {Record<string, any>} */
  const fields = {};
  for (const field in defaults) {
    const value = row.take(field);
    if (value !== undefined) fields[field] = value;
  }
  return fields;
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
  const fields = fieldsOf(row, bottles.defaults);
  fields.createdAt ??= NEVER_STAMPED;
  // The files of 0.1.0 have only owned bottles, and no column that says so.
  const bottle = bottles.create(
    { id, owned: true, ...fields },
    row.take('updatedAt') ?? NEVER_STAMPED,
  );
  if (!bottle.name) return 'It has no name.';
  if (bottle.owned && bottle.abv === null) return abvProblem(row.cells);

  const volumeMl = exactOr(fields.volumeMl, row.take('exactVolumeMl'), Math.round);
  const levelPct = exactOr(fields.levelPct, row.take('exactLevelPct'), shownLevel);
  if (bottle.owned && volumeMl === undefined) {
    row.remarks.push([`A bottle with no size is given ${bottle.volumeMl} ml.`]);
  }
  bottle.volumeMl = volumeMl ?? bottle.volumeMl;
  bottle.levelPct = levelPct ?? (bottle.status === 'empty' ? 0 : 100);
  // A level that was edited in a spreadsheet moves the status, but tells no opening day.
  const status = bottle.status === 'sealed' && bottle.openedAt ? 'open' : bottle.status;
  if (!fields.status || levelPct !== row.cells.exactLevelPct?.value) {
    bottle.status = withLevel({ ...bottle, status }, bottle.levelPct, '').status;
  }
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
  const fields = fieldsOf(row, tastings.defaults);
  if (fields.rating === undefined) return 'It has no rating from 0 to 100.';
  if (fields.date === undefined) return 'It has no date that the app can read.';
  fields.id = id;
  fields.wheel = WHEEL_AXES.map((axis) => row.take(axis) ?? 0);
  fields.bottleNameSnapshot ??= row.take('bottleName');
  if (!fields.bottleNameSnapshot) return 'It has no name.';
  const at = row.take('updatedAt') ?? NEVER_STAMPED;
  fields.comment = joinLines(fields.comment, ...row.lines, ...extras);
  return tastings.create(/** @type {Tasting} */ (fields), at);
}
