import { perText } from '../../../common/memo.js';
import { fold } from '../../../common/text.js';
import { nameKey } from '../../../whisky/twins.js';
import { tasterOf } from '../columns/club.js';
import { rowIdColumn } from '../columns/columns.js';
import { rowReader } from '../rows/cells.js';
import { nameDigest } from '../rows/identity.js';
import { settleBottle } from './bottles.js';
import { entryOf } from './entry.js';
import { guestSeater } from './guests.js';
import { isOnlyAnAge } from './label.js';
import { matchBottles } from './matchBottles.js';
import { tastingMatcher } from './matchTastings.js';
import { sheetRules } from './rules.js';
import { addTasting } from './tastings.js';
import { whiskiesOf } from './whiskies.js';

/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */

/**
 * The columns as their cells are read. In a club's sheet, the user's column holds the rating.
 * @param {Sheet} sheet
 */
function usedColumns({ format, columns, answers }) {
  const numbered = format === 'whiskybase' && rowIdColumn(columns);
  const own = columns.find(
    (column) => column.field === 'score' && fold(tasterOf(column)) === fold(answers.taster),
  );
  return columns
    .map((column) => (column === own ? { ...column, field: 'rating' } : column))
    .concat(numbered ? { ...numbered, field: 'rowId' } : []);
}

/**
 * Adds a Whiskybase export, or a spreadsheet of the user's own making.
 * @param {Sheet} sheet
 */
export async function addSheet(sheet) {
  const { headers, each, eachRow, outcome } = sheet;
  const read = rowReader(usedColumns(sheet), sheetRules(sheet), headers);
  const namesOf = perText((name) => ({ key: nameKey(name ?? ''), digest: nameDigest(name ?? '') }));
  /** @type {Entry[]} */
  const entries = [];
  await eachRow((raw) => {
    const row = read(raw);
    if (isOnlyAnAge(row.cells)) row.cells.distillery = entries.at(-1)?.cells.distillery;
    const entry = entryOf(row, sheet, namesOf);
    if ('reason' in entry) outcome.leaveOut(entry.row, entry.name, entry.reason);
    else entries.push(entry);
  });

  const { whiskies, notes } = await whiskiesOf(entries, sheet);
  // A tasting that is known by its id tells which bottle it is of, and the bottle finds the others.
  const matchOtherTastings = await tastingMatcher(notes, sheet);
  const isSameList = await matchBottles(whiskies, sheet);
  await matchOtherTastings();
  await each(whiskies, (whisky) => settleBottle(whisky, isSameList, sheet));

  const guests = guestSeater(entries, sheet);
  await each(notes, (note) => {
    const { entry, whisky } = note;
    const { row, label } = entry;
    const { bottle, found, unnoted } = whisky;
    if (!bottle || note.isDeleted) return outcome.leaveDeleted(row, label.name);
    const problem = unnoted?.get(entry);
    const isAllNotes = !entry.tasting && entry.guests.length === 0;
    if (problem && isAllNotes) return outcome.leaveOut(row, label.name, problem);
    if (problem) outcome.remark(row, [[`Some of a row's words are left out. ${problem}`]]);

    const seated = guests.seat(note, bottle);
    const isTasted = addTasting(note, bottle, seated.flightId, sheet);
    if (seated.problem && !isTasted) return outcome.leaveOut(row, label.name, seated.problem);
    const adds = isTasted || seated.adds;
    if (found && !(sheet.joins && adds)) {
      const other = found.name === label.name ? '' : `In your journal as ${found.name}.`;
      const gain = adds ? 'It gains this row’s rating.' : '';
      return outcome.haveAlready(row, label.name, seated.known ?? `${other} ${gain}`.trim());
    }
    outcome.remark(row, entry.remarks);
    if (found) outcome.remark(row, [['A row joins the bottle of that name in your journal.']]);
    else if (entry !== whisky.entries[0]) {
      outcome.remark(row, [['A row joins the bottle of an earlier row with that name.']]);
    }
  });
  guests.finish();
}
