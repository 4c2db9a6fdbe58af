import { findPerson } from '../../../records/kinds/people.js';
import { Evenings, NO_SCORE } from '../rows/evenings.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Note } from './whiskies.js' */

/**
 * What a row has come to at its evening.
 * @typedef {object} Seated
 * @property {string | null} flightId For the user's own tasting.
 * @property {boolean} [adds]
 * @property {string} [problem] Why it adds no score.
 * @property {string} [known] How the journal has it already, if not as a guest's score.
 */

/** @type {Seated} */
const ALONE = { flightId: null };

const AS_OWN =
  'An earlier import made it a tasting of your own. Delete that to import it as a guest’s score.';

const ALSO_A_GUEST =
  'A guest has your name. If that is you, delete the guest, or an evening counts you twice.';

/** @type {(entry: Entry) => string | null} */
const dayOf = ({ cells }) => cells.date?.value ?? null;

/**
 * Makes an evening of each day on which a guest has scored.
 * @param {Entry[]} entries
 * @param {Sheet} sheet
 */
export function guestSeater(entries, sheet) {
  const days = new Set(entries.filter(({ guests }) => guests.length > 0).map(dayOf));
  const evenings = days.size > 0 ? new Evenings(sheet) : undefined;

  const isAlsoGuest = findPerson(sheet.pending.shown('people'), sheet.answers.taster);

  /** @type {(note: Note, bottle: Bottle) => Seated} */
  function seat(note, bottle) {
    const { row, guests, tasting } = note.entry;
    const date = dayOf(note.entry);
    if (!evenings || !days.has(date)) return ALONE;
    if (note.isHeldAsOwn) return { ...ALONE, known: AS_OWN };

    const evening = evenings.eveningOf({ id: `e-${date ?? 'undated'}`, date }, bottle.id);
    const results = guests.map((guest) => evenings.score(row, evening, guest, bottle.id));
    const adds = results.includes('added');
    const isTasted = Boolean(tasting) && !note.found && !evening.isDeleted;
    if (isTasted && isAlsoGuest) sheet.outcome.remark(row, [[ALSO_A_GUEST, sheet.answers.taster]]);
    if (adds || isTasted) evenings.pour(evening, bottle);
    const failure = results.find((result) => result === 'deleted' || result === 'repeated');
    const problem = failure && NO_SCORE[failure];
    if (problem && (adds || isTasted)) {
      sheet.outcome.remark(row, [[`A guest’s score is left out. ${problem}`]]);
    }
    return { flightId: isTasted ? evening.id : null, adds, problem: adds ? undefined : problem };
  }
  return { seat, finish: () => evenings?.finish() };
}
