import { byId } from '../../../common/collections.js';
import { fold } from '../../../common/text.js';
import { blankBottle } from '../rows/blanks.js';
import { rowReader } from '../rows/cells.js';
import { Evenings, NO_SCORE } from '../rows/evenings.js';
import { digest } from '../rows/identity.js';
import { ownRules } from './rules.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { ReadRow } from '../rows/cells.js' */

/**
 * Adds the app's own scores.csv. An evening that the journal lacks comes back as one that is over.
 * @param {Sheet} sheet
 */
export async function addScores(sheet) {
  const { columns, headers, pending, eachRow, outcome } = sheet;
  const read = rowReader(columns, ownRules(sheet), headers);
  const evenings = new Evenings(sheet);
  const shown = pending.shown('bottles');
  const [bottles, byName] = [byId(shown), new Map(shown.map((one) => [fold(one.name), one]))];

  /**
   * An evening needs only the name of a bottle that is not here, which joins it with bottles.csv.
   * @type {(cells: ReadRow['cells'], name: string) => Bottle}
   */
  function bottleOf({ bottleId }, name) {
    const id = bottleId?.value ?? byName.get(fold(name))?.id ?? `r-${digest(fold(name))}`;
    return bottles.get(id) ?? { ...blankBottle(), id, name };
  }

  await eachRow((raw) => {
    const { number: row, cells, fault } = read(raw);
    const [name = '', glass, person] = [cells.bottleName, cells.glass, cells.personName].map(
      (cell) => cell?.value,
    );
    const title = [person, name || glass].filter(Boolean).join(' on ');
    const [rating, date = null] = [cells.rating?.exact, cells.date?.value];
    if (fault) return outcome.leaveOut(row, title, fault);
    if (!person) return outcome.leaveOut(row, title, 'It names no guest.');
    if (rating === undefined)
      return outcome.leaveOut(row, title, 'It has no rating from 0 to 100.');

    // The file has too little of a blind round to make it again, so it becomes an open evening. That
    // needs an id of its own, or a backup would later mix the two.
    const flightId = cells.flightId?.value ?? `e-${date ?? 'undated'}`;
    const isRound = glass && evenings.flights.get(flightId)?.round;
    if (glass && evenings.staysDeleted(flightId)) return outcome.leaveDeleted(row, title);
    if (!name && !isRound) return outcome.leaveOut(row, title, 'Its glass was not revealed.');
    const id = glass && !isRound ? `e-${digest(flightId)}` : flightId;
    const bottle = bottleOf(cells, name);
    const evening = evenings.eveningOf({ id, name: cells.flightName?.value, date }, bottle.id);
    const guest = { id: cells.personId?.value, name: person, rating };
    const result = evenings.score(row, evening, guest, isRound ? glass : bottle.id);
    if (result === 'added') evenings.pour(evening, bottle);
    else if (result === 'known') outcome.haveAlready(row, title);
    else outcome.leaveOut(row, title, NO_SCORE[result]);
  });
  evenings.finish();
}
