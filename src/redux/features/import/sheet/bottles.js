import { noteProblem } from '../../../common/input/fields.js';
import { NOTE_LIMIT } from '../../../common/shapes.js';
import { fold } from '../../../common/text.js';
import { isImported } from '../../../records/kinds/importedFiles.js';
import { readMaker } from '../../../whisky/distilleries/readName.js';
import { blankBottle } from '../rows/blanks.js';
import { offerUpdate } from '../rows/updates.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Whisky } from './whiskies.js' */

const UNOPENED = /** @type {const} */ ({ status: 'sealed', levelPct: 100, openedAt: null });
const TOO_LONG = String(noteProblem('.'.repeat(NOTE_LIMIT + 1), 'Its bottle’s note'));

/**
 * Notes, followed by those of the whisky's rows that say something more.
 * @type {(before: string, whisky: Whisky) => string}
 */
function withNotesOf(before, whisky) {
  const { entries } = whisky;
  if (!before && entries.length === 1) return entries[0].notes;
  const paragraphs = before ? [before] : [];
  const lines = new Set(before.split('\n'));
  let { length } = before;
  for (const entry of entries) {
    const own = entry.notes ? entry.notes.split('\n') : [];
    if (own.every((line) => lines.has(line))) continue;
    if (length + entry.notes.length + 2 > NOTE_LIMIT) {
      (whisky.unnoted ??= new Map()).set(entry, TOO_LONG);
      continue;
    }
    paragraphs.push(entry.notes);
    length += entry.notes.length + 2;
    for (const line of own) lines.add(line);
  }
  return paragraphs.join('\n\n');
}

/** @type {(whisky: Whisky) => Partial<Bottle>} What the rows say of the bottle beyond its label. */
function stockOf({ entries, isSpare }) {
  const { stock } = entries[0];
  if (isSpare) return stock.status === 'empty' ? stock : { ...stock, ...UNOPENED };
  return entries.some((entry) => entry.stock.favorite) ? { ...stock, favorite: true } : stock;
}

/**
 * The fields that the rows would give a bottle of the journal. What they leave open stays.
 * @type {(whisky: Whisky, old: Bottle, sheet: Sheet) => Record<string, unknown>}
 */
function saidOf(whisky, old, { joins }) {
  // What a log says of a bottle on the shelf goes into its tastings.
  if (whisky.how === 'shared' || (joins && whisky.how !== 'self' && old.owned)) return {};
  const { assumed } = whisky.entries[0];
  const { createdAt, ...stock } = stockOf(whisky);
  const { name, ...label } = whisky.label;
  if (joins) return label;
  if (!old.owned)
    return { ...assumed, ageYears: old.ageYears ?? assumed.ageYears, ...stock, ...label };
  const level = stock.status && stock.status !== old.status ? { levelPct: assumed.levelPct } : {};
  return { ...level, ...stock, ...label };
}

/** @type {(whisky: Whisky, old: Bottle, isSameList: boolean, sheet: Sheet) => Bottle} */
function updated(whisky, old, isSameList, sheet) {
  const origin = { isImported: isImported(old) };
  const isEdited = (/** @type {string} */ field) => sheet.isEdited('bottles', old, field, origin);
  const said = saidOf(whisky, old, sheet);
  for (const [field, value] of Object.entries(said)) {
    const had = old[/** @type {keyof Bottle} */ (field)];
    if (typeof value === 'string' && typeof had === 'string' && fold(value) === fold(had)) {
      delete said[field];
    }
  }

  // Notes are replaced only where this very row wrote them. Any others are added to.
  const longer = withNotesOf(old.notes, whisky);
  const isRowsOwn = isSameList && !sheet.joins && whisky.how === 'self' && !isEdited('notes');
  if (longer !== old.notes) said.notes = isRowsOwn ? whisky.entries[0].notes : longer;
  const mayHaveCut = Boolean(old.stamps) && (origin.isImported || sheet.isRemembered);

  /** @param {string} field */
  function isUsers(field) {
    if (field === 'notes') return mayHaveCut && isEdited('notes');
    // A dram has no stock of its own to lose, unless the user has said that it is not theirs.
    const isStock = !old.owned && (field === 'owned' || field === 'volumeMl' || field in UNOPENED);
    return isStock ? Boolean(old.stamps?.owned) && isEdited('owned') : isEdited(field);
  }
  return offerUpdate(sheet, { row: whisky.entries[0].row, list: 'bottles', old }, said, isUsers);
}

/**
 * Makes a whisky's bottle, or offers to update the one that was found.
 * @param {Whisky} whisky
 * @param {boolean} isSameList
 * @param {Sheet} sheet
 */
export function settleBottle(whisky, isSameList, sheet) {
  const { id, label, entries, found, how, isTasted } = whisky;
  const { outcome, at, staysDeleted } = sheet;
  if (found) {
    // These very notes came in before, and are the user's to edit since.
    const isUnchanged = sheet.joins && found.id === id;
    const stays = isUnchanged || how === 'shared';
    whisky.bottle = stays ? found : updated(whisky, found, isSameList, sheet);
    return;
  }
  // A log's new tasting needs its bottle, deleted or not.
  if (!(sheet.joins && isTasted) && staysDeleted('bottles', id)) return;
  const made = { id, notes: withNotesOf('', whisky), createdAt: at, updatedAt: at };
  const bottle = Object.assign(blankBottle(), made, entries[0].assumed, stockOf(whisky), label);
  bottle.spiritType = label.spiritType ?? readMaker(label.name).spiritType ?? bottle.spiritType;
  outcome.added.bottles.push((whisky.bottle = bottle));
}
