import { byId } from '../../../common/collections.js';
import { shownLevel, withLevel } from '../../../records/kinds/bottleLevel.js';
import { bottles } from '../../../records/kinds/bottles.js';
import { tastings, WHEEL_AXES } from '../../../records/kinds/tastings.js';
import { findTwin } from '../../../whisky/twins.js';
import { blankBottle, blankTasting } from '../rows/blanks.js';
import { RowValues, rowReader } from '../rows/cells.js';
import { digest } from '../rows/identity.js';
import { offerUpdate } from '../rows/updates.js';
import { joinLines } from '../values/text.js';
import { ownRules } from './rules.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */

// Each of these gives a row's record, or the reason why it has none.

/**
 * Gives a record the row's values.
 * @template {object} T
 * @param {T} record
 * @param {RowValues} row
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
 * @param {RowValues} row
 * @param {string[]} extras
 * @returns {Bottle | string}
 */
function ownBottle(id, row, extras) {
  const { cells } = row;
  const bottle = filledIn(blankBottle(), row);
  bottle.id = id;
  // The files of 0.1.0 have only owned bottles, and no column that says so.
  bottle.owned = cells.owned?.value ?? true;
  if (!bottle.name) return 'It has no name.';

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
  // The level includes all earlier pours, so a backup that brings them must not lower it again.
  if (cells.updatedAt?.value) bottle.levelAt = bottle.updatedAt;
  bottle.notes = joinLines(bottle.notes, ...row.lines, ...extras);
  return bottle;
}

/**
 * @param {string} id
 * @param {RowValues} row
 * @param {string[]} extras
 * @returns {Tasting | string}
 */
function ownTasting(id, row, extras) {
  if (row.cells.rating?.value === undefined) return 'It has no rating from 0 to 100.';
  const tasting = filledIn(blankTasting(), row);
  tasting.id = id;
  tasting.date = row.cells.date?.value ?? null;
  tasting.wheel = WHEEL_AXES.map((axis) => row.take(axis) ?? 0);
  tasting.bottleNameSnapshot ||= row.take('bottleName');
  if (!tasting.bottleNameSnapshot) return 'It has no name.';
  tasting.comment = joinLines(tasting.comment, ...row.lines, ...extras);
  return tasting;
}

/**
 * Points tastings at their bottles. One whose bottle is not here waits for it, as the tasting of a
 * deleted bottle does.
 * @param {Bottle[]} bottles
 * @returns {(tasting: Tasting, row: RowValues) => void}
 */
function linker(bottles) {
  const ids = new Set(bottles.map(({ id }) => id));
  return (tasting, { cells, remarks }) => {
    // A row that was added in a spreadsheet has only the name.
    if (!cells.id && !tasting.bottleId) {
      tasting.bottleId = findTwin(bottles, { name: tasting.bottleNameSnapshot })?.id ?? null;
    }
    if (tasting.bottleId && !ids.has(tasting.bottleId)) {
      remarks.push(['A tasting whose bottle is not here joins it when you import bottles.csv.']);
    }
    // The file keeps a deleted bottle's id in a column of its own.
    tasting.bottleId ??= cells.pourId?.value ?? null;
  };
}

/** Links and bookkeeping, which no edit in a spreadsheet changes. */
const FIXED = /^(id|createdAt|updatedAt|photoName|bottleId|bottleNameSnapshot|flightId)$/;
const OF_OWNED = /^(volumeMl|levelPct|status)$/;

/**
 * Offers what has been edited in a row. A row that was exported from this very record has seen the
 * user's edits up to then, so only later ones stand against it.
 * @param {Sheet} sheet
 * @param {{row: number, list: 'bottles' | 'tastings', old: any}} match
 * @param {Record<string, any>} record
 * @param {RowValues['cells']} cells
 */
function offerEdits(sheet, match, record, cells) {
  const { list, old } = match;
  const fields = Object.keys(cells)
    .map((field) => (WHEEL_AXES.includes(field) && !cells[field]?.error ? 'wheel' : field))
    .filter((field) => field in old && !FIXED.test(field) && !cells[field]?.error)
    .filter((field) => !OF_OWNED.test(field) || (record.owned && cells[field]));
  const said = Object.fromEntries(fields.map((field) => [field, record[field]]));
  const stamp = cells.updatedAt?.value;
  const isFromHere = stamp === old.updatedAt || Object.values(old.stamps ?? {}).includes(stamp);
  const origin = { isImported: true, seenUpTo: isFromHere ? stamp : undefined };
  offerUpdate(sheet, match, said, (field) => sheet.isEdited(list, old, field, origin));
}

/**
 * Adds the app's own bottles.csv or tastings.csv.
 * @param {Sheet} sheet
 */
export async function addOwn(sheet) {
  const { format, columns, headers, pending, photos, eachRow, outcome } = sheet;
  const list = format === 'bottles' ? 'bottles' : 'tastings';
  const [kind, recordOf] = list === 'bottles' ? [bottles, ownBottle] : [tastings, ownTasting];
  const read = rowReader(columns, ownRules(sheet), headers);
  const link = linker(pending.shown('bottles'));
  const known = byId(/** @type {{id: string}[]} */ (pending.shown(list)));
  /** @type {Map<string, number>} */
  const uses = new Map();

  await eachRow((raw) => {
    const { number, cells, extras, fault } = read(raw);
    const name = (cells.name ?? cells.bottleName ?? cells.bottleNameSnapshot)?.text ?? '';
    if (fault) return outcome.leaveOut(number, name, fault);
    // A row that was added or copied in a spreadsheet has no id of its own.
    const given = cells.id?.value ?? `r-${digest(`${name} ${cells.date?.value}`)}`;
    const earlier = uses.get(given) ?? 0;
    uses.set(given, earlier + 1);
    const id = earlier ? `r-${digest(given)}-${earlier}` : given;
    const old = known.get(id);
    if (!old && sheet.staysDeleted(list, id)) return outcome.leaveDeleted(number, name);
    const row = new RowValues(cells);
    const record = recordOf(id, row, extras);
    if (typeof record === 'string') return outcome.leaveOut(number, name, record);
    if (!kind.isValid(record)) return outcome.leaveOut(number, name, 'Its notes are too long.');
    if (old) {
      offerEdits(sheet, { row: number, list, old }, record, cells);
      return outcome.haveAlready(number, name);
    }
    if (record.photoName && !photos.has(record.photoName)) {
      record.photoName = null;
      row.remarks.push(['A CSV file carries no photos. Only a backup brings them along.']);
    }
    if ('rating' in record) link(record, row);
    if ('rating' in record) outcome.added.tastings.push(record);
    else outcome.added.bottles.push(record);
    outcome.remark(number, row.remarks);
  });
}
