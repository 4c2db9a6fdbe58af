import { fold } from '../../../common/text.js';
import { linkTo } from '../../../records/kinds/bottleLink.js';
import { isImported } from '../../../records/kinds/importedFiles.js';
import { LABEL_FACTS } from '../../../whisky/label.js';
import { blankTasting } from '../rows/blanks.js';
import { noteLine } from '../rows/cells.js';
import { offerUpdate } from '../rows/updates.js';
import { joinLines } from '../values/text.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry, Impressions } from './entry.js' */
/** @import { Note } from './whiskies.js' */

const FACTS = /** @type {const} */ ([...LABEL_FACTS, 'price', 'location']);

/**
 * The comment, with what the row says of the bottle and the bottle itself does not.
 * @type {(entry: Entry, comment: string, bottle: Bottle) => string}
 */
function commentFor({ label, stock, cells }, comment, bottle) {
  let text = comment;
  for (const fact of FACTS) {
    const cell = cells[fact];
    const said = cell && (fact === 'price' || fact === 'location' ? stock[fact] : label[fact]);
    if (!cell || (said ?? bottle[fact]) === bottle[fact]) continue;
    if (fold(String(said)) === fold(String(bottle[fact]))) continue;
    text = joinLines(text, noteLine(cell.column.header, cell.text));
  }
  return text;
}

/**
 * A new comment keeps the lines that an earlier import made of the row's other cells, such as a
 * name that it did not recognize.
 * @type {(impressions: Impressions, cells: Entry['cells'], old: Tasting) => Record<string, unknown>}
 */
function saidOf({ comment: own, ...impressions }, cells, old) {
  const lines = new Set(old.comment.split('\n'));
  const saysMore = own && own.split('\n').some((line) => !lines.has(line));
  const kept = (saysMore ? Object.values(cells) : [])
    .flatMap((cell) => (cell ? noteLine(cell.column.header, cell.text) : []))
    .filter((line) => lines.has(line) && !own.includes(line));
  const comment = joinLines(own, ...kept);
  const given = Object.entries(impressions).filter(([, value]) => value !== null && value !== '');
  return { ...Object.fromEntries(given), ...(saysMore && { comment }) };
}

/**
 * Adds a row's tasting, or offers to update the one that was found.
 * @param {Note} note
 * @param {Bottle} bottle
 * @param {string | null} flightId
 * @param {Sheet} sheet
 * @returns {boolean} Whether there is a new one.
 */
export function addTasting({ entry, id, found: old }, bottle, flightId, sheet) {
  const { row, tasting } = entry;
  if (tasting && old) {
    const origin = { isImported: isImported(old) };
    const isUsers = (/** @type {string} */ field) => sheet.isEdited('tastings', old, field, origin);
    offerUpdate(sheet, { row, list: 'tastings', old }, saidOf(tasting, entry.cells, old), isUsers);
  }
  if (!tasting || old || !id) return false;
  const made = { id, flightId, updatedAt: sheet.at };
  const record = Object.assign(blankTasting(), made, linkTo(bottle), tasting);
  if (sheet.joins) record.comment = commentFor(entry, tasting.comment, bottle);
  sheet.outcome.added.tastings.push(record);
  sheet.outcome.remark(row, entry.tastingRemarks);
  return true;
}
