import { noteProblem } from '../../../common/input/fields.js';
import { fold } from '../../../common/text.js';
import { isPlace } from '../../../whisky/regions.js';
import { tasterOf } from '../columns/club.js';
import { isTotal } from '../columns/columns.js';
import { knownWhisky } from '../columns/values.js';
import { noteLine, RowValues } from '../rows/cells.js';
import { joinLines } from '../values/text.js';
import { statusOf } from '../values/words.js';
import { impliedAge, labelOf, nameOf } from './label.js';
import { stockOf } from './stock.js';

/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { ReadRow, Remark } from '../rows/cells.js' */
/** @import { SkippedRow } from '../rows/outcome.js' */
/** @import { Label } from './label.js' */
/** @import { Stock } from './stock.js' */

/** @typedef {Pick<Tasting, 'rating' | 'date' | 'place' | 'color' | 'nose' | 'palate' | 'finish' | 'comment'>} Impressions */

/**
 * What one row of a spreadsheet says.
 * @typedef {Stock & EntryParts} Entry
 * @typedef {object} EntryParts
 * @property {number} row
 * @property {ReadRow['cells']} cells
 * @property {string[]} texts Its cells as they stand in the file.
 * @property {{key: string, digest: string}} name What its name is matched by, and what ids are made of.
 * @property {string} variant What other columns say that might be a part of its name.
 * @property {Label} label
 * @property {string} notes For the bottle.
 * @property {Impressions | null} tasting
 * @property {{name: string, rating: number}[]} guests
 * @property {string} ownDay The key of the tasting's day, if the row has one for it.
 * @property {Remark[]} remarks About the bottle.
 * @property {Remark[]} tastingRemarks
 */

const WORDS = ['color', 'nose', 'palate', 'finish', 'comment'];
const KIND_OF_WHISKY =
  /\b(single|malts?|blend(s|ed)?|grains?|whisk(e?y|ies|eys)|scotch|bourbons?|ryes?|rums?|gins?|world|others?|misc|bottles|samples|and)\b|&/g;
const REMARK = /^(#|\/\/|\*|(notes?|source|(last )?updated|exported|generated|printed)\b)|:$/i;

/**
 * Whether a name that stands alone in its row is one such as "Islay" or "Single malts".
 * @param {string} name
 */
function isHeading(name) {
  const rest = fold(name.slice(0, 120)).replace(KIND_OF_WHISKY, ' ').trim();
  return (
    REMARK.test(name) ||
    !rest ||
    (isPlace(rest) && !knownWhisky(name)) ||
    statusOf(rest) !== undefined
  );
}

/** @type {(...notes: string[]) => string | undefined} */
function tooLong(...notes) {
  const longest = notes.reduce((a, b) => (b.length > a.length ? b : a));
  return noteProblem(longest, 'One of its notes');
}

/** @type {(row: RowValues) => Impressions} */
function impressionsOf(row) {
  const rating = row.take('rating');
  const date = row.take('date') ?? null;
  if (!date) row.remarks.push(['A tasting with no day counts in averages, but in no year.']);
  return {
    rating,
    date,
    place: row.take('place') ?? null,
    color: row.take('color') ?? '',
    nose: row.take('nose') ?? '',
    palate: row.take('palate') ?? '',
    finish: row.take('finish') ?? '',
    comment: joinLines(row.take('comment'), ...row.lines),
  };
}

/**
 * Keeps what a row with no rating says of a tasting.
 * @param {RowValues} row
 */
function keepUnratedInNotes(row) {
  row.take('rating');
  const before = row.lines.length;
  for (const field of ['date', 'place', ...WORDS]) row.keepInNotes(row.cells[field]);
  if (row.lines.length === before) return;
  row.remarks.push(['A row with no rating makes no tasting. Its words and day go into the notes.']);
}

/**
 * A guest's score has no words, so they go into the bottle's notes, under the guest's name.
 * @type {(row: RowValues, guest?: string) => void}
 */
function keepGuestsWords(row, guest) {
  const { cells } = row;
  if (cells.date?.error) row.refuse(cells.date);
  row.keepInNotes(cells.place);
  const words = [...WORDS, 'notes'].flatMap((field) => cells[field]?.text ?? []).join(' · ');
  if (!words) return;
  row.lines.push(guest ? noteLine(guest, words) : words);
  row.remarks.push(['What guests said goes into the whisky’s notes.']);
}

/** @type {(row: RowValues, read: ReadRow, guest?: string) => Entry['guests']} */
function guestsOf(row, { cells, scores }, guest) {
  const said = guest && cells.rating ? [cells.rating] : scores;
  for (const cell of said) if (cell.error) row.refuse(cell);
  return said.flatMap(({ exact, column }) =>
    exact === undefined ? [] : { name: guest ?? tasterOf(column), rating: exact },
  );
}

/**
 * @param {ReadRow} read
 * @param {Sheet} sheet
 * @param {(name: string) => Entry['name']} namesOf
 * @returns {Entry | SkippedRow}
 */
export function entryOf(read, sheet, namesOf) {
  const { number, cells, texts, extras, variant, fault } = read;
  const name = nameOf(cells);
  const skipped = (/** @type {string} */ reason) => ({ row: number, name, reason });
  if (fault) return skipped(fault);
  if (isTotal(texts)) return skipped('It is a row of totals.');
  if (!name) return skipped('It has no name.');
  if (read.isAlone && isHeading(name)) return skipped('It is a heading or a remark.');

  const row = new RowValues(cells);
  const label = labelOf(name, row);
  // Ids are made of the name with its brand, wherever that goes.
  const branded = cells.maker ? nameOf({ ...cells, brand: cells.maker }) : name;
  if (branded !== name) row.keepInNotes(cells.maker);
  const { stock, assumed, copies } = stockOf(label.name, row, sheet);
  if (stock.owned) assumed.ageYears = impliedAge(label, row);

  const taster = cells.taster?.value;
  const guest = taster && fold(taster) !== fold(sheet.answers.taster) ? taster : undefined;
  const guests = guestsOf(row, read, guest);
  const tasted = new RowValues(cells);
  const tasting = !guest && cells.rating?.value >= 0 ? impressionsOf(tasted) : null;
  const isGuests = !tasting && (guest || guests.length > 0);
  if (isGuests) keepGuestsWords(row, guest);
  else if (!tasting) keepUnratedInNotes(row);

  let notes = joinLines(isGuests ? '' : cells.notes?.text, ...row.lines, ...extras);
  // In a log, the notes are about that one day.
  if (tasting && sheet.isLog && sheet.joins)
    [tasting.comment, notes] = [joinLines(tasting.comment, notes), ''];
  const problem =
    tooLong(notes) ??
    (tasting && tooLong(tasting.nose, tasting.palate, tasting.finish, tasting.comment));
  if (problem) return skipped(problem);

  return {
    row: number,
    cells,
    texts,
    name:
      branded === name
        ? namesOf(label.name)
        : { ...namesOf(label.name), digest: namesOf(branded).digest },
    variant: branded === name ? variant : variant + fold(branded),
    label,
    stock,
    assumed,
    copies,
    notes,
    tasting,
    guests,
    ownDay: cells.date?.key ?? '',
    remarks: row.remarks,
    tastingRemarks: tasted.remarks,
  };
}
