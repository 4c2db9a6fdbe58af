import { bottles } from '../../bottles/kind.js';
import { findTwin } from '../../bottles/twins.js';
import { tastings } from '../../tastings/kind.js';
import { rowReader } from '../cells.js';
import { digest } from '../identity.js';
import { Jottings } from '../jottings.js';
import { ownBottle, ownTasting } from './records.js';
import { ownRules } from './rules.js';

/** @import { Bottle } from '../../bottles/kind.js' */
/** @import { Tasting } from '../../tastings/kind.js' */
/** @import { Sheet } from '../planFile.js' */

/**
 * Points tastings at their bottles. One whose bottle is not here waits for it, as the tasting of a
 * deleted bottle does.
 * @param {Bottle[]} shelf
 * @returns {(tasting: Tasting, row: Jottings) => void}
 */
function linker(shelf) {
  const ids = new Set(shelf.map(({ id }) => id));
  return (tasting, { cells, remarks }) => {
    // A row that was added in a spreadsheet has only the name.
    if (!cells.id && !tasting.bottleId) {
      tasting.bottleId = findTwin(shelf, { name: tasting.bottleNameSnapshot })?.id ?? null;
    }
    if (tasting.bottleId && !ids.has(tasting.bottleId)) {
      remarks.push(['A tasting whose bottle is not here joins it when you import bottles.csv.']);
    }
    // The file keeps a deleted bottle's id in a column of its own.
    tasting.bottleId ??= cells.pourId?.value ?? null;
  };
}

/**
 * Adds one of the two files that the app exports. A record that the journal has stays as it is.
 * @param {Sheet} sheet
 */
export async function addOwn(sheet) {
  const { format, columns, headers, journal, photos, each, eachRow, outcome } = sheet;
  const list = format === 'bottles' ? 'bottles' : 'tastings';
  const [kind, recordOf] = list === 'bottles' ? [bottles, ownBottle] : [tastings, ownTasting];
  const read = rowReader(columns, ownRules(sheet), headers);
  const link = linker(journal.bottles);
  const known = new Set();
  await each(/** @type {{id: string}[]} */ (journal[list]), ({ id }) => known.add(id));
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
    if (known.has(id)) return outcome.haveAlready(number, name);

    if (sheet.staysDeleted(list, id)) return outcome.leaveDeleted(number, name);
    const row = new Jottings(cells);
    const record = recordOf(id, row, extras);
    if (typeof record === 'string') return outcome.leaveOut(number, name, record);
    if (record.photoName && !photos.has(record.photoName)) {
      record.photoName = null;
      row.remarks.push(['A CSV file carries no photos. Only a backup brings them along.']);
    }
    if ('rating' in record) link(record, row);
    if (!kind.isValid(record)) return outcome.leaveOut(number, name, 'Its notes are too long.');
    if ('rating' in record) outcome.tastings.push(record);
    else outcome.bottles.push(record);
    outcome.remark(number, row.remarks);
  });
}
