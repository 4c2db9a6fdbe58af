import { byId } from '../../../common/collections.js';
import { formatDay } from '../../../common/dates.js';
import { perText } from '../../../common/memo.js';
import { fold } from '../../../common/text.js';
import { kindOf } from '../../../records/journal/journal.js';
import { aliasesOf } from '../../../records/journal/visible.js';
import { flights, MOST_PAST_POURS } from '../../../records/kinds/flights.js';
import { people } from '../../../records/kinds/people.js';
import { scores, seatId } from '../../../records/kinds/scores.js';
import { pastEveningFields } from '../../club/pastEvening.js';
import { stampOf } from '../values/days.js';
import { digest } from './identity.js';
import { offerUpdate } from './updates.js';

/** @import { Day } from '../../../common/dates.js' */
/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Flight } from '../../../records/kinds/flights.js' */
/** @import { Sheet } from '../planFile.js' */

/**
 * @typedef {object} Evening
 * @property {string} id
 * @property {string} name
 * @property {Day | null} date
 * @property {Flight} [old] As the journal has it.
 * @property {boolean} isDeleted
 * @property {Map<string, any>} drams By id: bottles, or what the old flight keeps of them.
 * @property {Set<string>} guestIds
 * @property {boolean} [hasGrown]
 */

export const NO_SCORE = {
  deleted: 'You have deleted its evening or its guest.',
  repeated: 'An earlier row has this guest’s score for it on that evening.',
};

/** Turns guests' scores into people, past evenings and scores. */
export class Evenings {
  /** @type {Map<string, Evening>} */
  evenings = new Map();
  /** @type {Set<string>} */
  seated = new Set();

  /** @param {Sheet} sheet */
  constructor(sheet) {
    this.sheet = sheet;
    const { journal } = sheet.pending;
    const aliases = aliasesOf(journal, kindOf('people'));
    // A file may still know a guest or a dram as it was before a join.
    const joined = journal.people.filter(({ id }) => aliases.has(id));
    const everyone = [...joined, ...sheet.pending.shown('people')];
    this.dramAliases = aliasesOf(journal, kindOf('bottles'));
    this.flights = byId(sheet.pending.shown('flights'));
    this.staysDeleted = perText((id) => sheet.staysDeleted('flights', String(id)));
    this.scores = new Map(sheet.pending.shown('scores').map((score) => [seatId(score), score]));
    /** @type {Map<string, string | null>} By id and by name. Null for one who stays deleted. */
    this.personIds = new Map(
      everyone.flatMap(({ id, name }) =>
        [id, `name ${fold(name)}`].map((key) => [key, aliases.get(id) ?? id]),
      ),
    );
  }

  /**
   * The evening at which a dram was poured. One that is full goes on in another.
   * @param {{id: string, name?: string, date: Day | null}} of
   * @param {string} bottleId
   * @returns {Evening}
   */
  eveningOf({ id: firstId, name, date }, bottleId) {
    for (let part = 1; ; part += 1) {
      const id = part === 1 ? firstId : `${firstId}-${part}`;
      let evening = this.evenings.get(id);
      if (!evening) {
        const old = this.flights.get(id);
        evening = {
          id,
          name: name ?? (date ? `Club night, ${formatDay(date)}` : 'Club scores'),
          date,
          old,
          isDeleted: this.staysDeleted(id),
          drams: byId(old?.bottleSnapshots ?? []),
          guestIds: new Set(old?.guestIds),
        };
        this.evenings.set(id, evening);
      }
      if (evening.drams.has(bottleId) || evening.drams.size < MOST_PAST_POURS) return evening;
    }
  }

  /** @type {(evening: Evening, bottle: Bottle) => void} */
  pour(evening, bottle) {
    const isPoured = evening.drams.has(this.dramAliases.get(bottle.id) ?? bottle.id);
    if (!isPoured) evening.drams.set(bottle.id, bottle);
    evening.hasGrown = true;
  }

  /** @type {(guest: {name: string, id?: string}) => string | null} */
  personIdOf({ name, id = `p-${digest(fold(name))}` }) {
    const { outcome, staysDeleted, at } = this.sheet;
    let known = this.personIds.get(id) ?? this.personIds.get(`name ${fold(name)}`);
    if (known === undefined) {
      known = staysDeleted('people', id) ? null : id;
      this.personIds.set(`name ${fold(name)}`, known);
      if (known) outcome.added.people.push(people.create({ id, name }, at));
    }
    return known;
  }

  /**
   * @param {number} row
   * @param {Evening} evening
   * @param {{name: string, id?: string, rating: number}} guest
   * @param {string} pour A bottle's id, or a blind glass's letter.
   * @returns {'added' | 'known' | 'deleted' | 'repeated'}
   */
  score(row, evening, guest, pour) {
    const { sheet } = this;
    const personId = !evening.isDeleted && this.personIdOf(guest);
    if (!personId) return 'deleted';
    const seat = { flightId: evening.id, personId, pour: this.dramAliases.get(pour) ?? pour };
    const id = seatId(seat);
    if (this.seated.has(id)) return 'repeated';
    this.seated.add(id);

    const { rating } = guest;
    const old = this.scores.get(id);
    if (old) {
      const isUsers = () => sheet.isEdited('scores', old, 'rating', { isImported: true });
      offerUpdate(sheet, { row, list: 'scores', old }, { rating }, isUsers);
      return 'known';
    }
    if (sheet.staysDeleted('scores', id)) return 'deleted';
    evening.guestIds.add(personId);
    sheet.outcome.added.scores.push(scores.create({ id, ...seat, rating }, sheet.at));
    return 'added';
  }

  finish() {
    const { outcome, at } = this.sheet;
    for (const { id, name, date, old, drams, guestIds, hasGrown } of this.evenings.values()) {
      if (!hasGrown) continue;
      const fields = pastEveningFields({ name, date, guestIds: [...guestIds] }, [
        ...drams.values(),
      ]);
      if (!old) {
        const createdAt = date ? stampOf(date) : at;
        outcome.added.flights.push({ ...flights.create({ id, ...fields }, at), createdAt });
      } else if (drams.size > old.bottleIds.length && old.status === 'done' && !old.round) {
        const added = [...drams.keys()].slice(old.bottleIds.length);
        outcome.changed.flights.set(id, {
          ...old,
          bottleIds: fields.bottleIds,
          bottleSnapshots: fields.bottleSnapshots,
          pourOrder: old.pourOrder.concat(added.map((_, at) => old.bottleIds.length + at)),
          lowered: (old.lowered ?? []).concat(added),
          guestIds: fields.guestIds,
        });
      }
    }
  }
}
