import { changeRecords, isSame } from '../../common/collections.js';
import { isDayOrNull } from '../../common/dates.js';
import { memoizeList } from '../../common/memo.js';
import {
  isFlag,
  isLine,
  isLineOrNull,
  isListOf,
  isNote,
  isWhole,
  isWithin,
} from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { POUR_LIMITS, POUR_ML } from '../../common/volume.js';
import { MOST_POURS, THEME_IDS, USUAL_POURS } from '../../whisky/flights.js';
import { defineKind } from '../base/defineKind.js';
import { stampOf } from '../base/stamps.js';
import { isRound, STAGES, withDeletedBottles } from '../round/round.js';
import { bottles, hasLabel, hasStock } from './bottles.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Pour } from '../../features/planner/pour.js' */
/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { Round } from '../round/round.js' */
/** @import { Bottle } from './bottles.js' */

export const FLIGHT_KINDS = /** @type {const} */ (['planned', 'comparative', 'blind']);

/** An evening that is imported from a club's sheet may have had more pours than can be planned. */
export const MOST_PAST_POURS = 200;

export const FLIGHT_LIMITS = { size: { min: 0, max: MOST_POURS }, people: { min: 1, max: 50 } };

/**
 * @typedef {object} FlightFields
 * @property {typeof FLIGHT_KINDS[number]} kind
 * @property {ThemeId | null} theme
 * @property {string} name
 * @property {Day | null} date
 * @property {number} people
 * @property {string[]} guestIds The people who are named. `people` also counts the owner and the unnamed.
 * @property {number} pourMl
 * @property {number} size The pours asked for, which the cellar may not have filled.
 * @property {boolean} openOnly
 * @property {string[]} bottleIds
 * @property {Pour[]} bottleSnapshots One for each id, so that the flight outlives its bottles. Only
 *   in a past evening from a sheet may one have no ABV.
 * @property {number[]} pourOrder Indexes into `bottleIds`.
 * @property {string[]} handPicked The ids of the bottles that the user chose.
 * @property {{id: string, text: string, done: boolean}[]} checklist
 * @property {string[]} [lowered] The bottles whose levels it has lowered, once it has been done.
 * @property {'draft' | 'done'} status Readiness, and so "ready", is derived from the cellar.
 * @property {Round | null} round Only a blind flight has one.
 * @property {string} createdAt
 */

/** @typedef {Stored & FlightFields} Flight */

/** @param {any} pour */
const isPour = (pour) =>
  hasLabel(pour) && isLine(pour.id) && hasStock(pour) && isLineOrNull(pour.broughtBy ?? null);

/**
 * A round never goes back a stage, and of two reveals the first stands.
 * @type {(a: Flight, b: Flight) => number}
 */
function compareRounds(a, b) {
  if (!a.round || !b.round) return 0;
  const lead = STAGES.indexOf(a.round.stage) - STAGES.indexOf(b.round.stage);
  const isRevealed = a.round.stage === 'revealed';
  return lead || (isRevealed ? compareText(stampOf(b, 'lineup'), stampOf(a, 'lineup')) : 0);
}

/** @type {(ids: string[]) => string[]} */
const distinct = (ids) => [...new Set(ids)];

/** @param {string[]} ids */
const hasRepeats = (ids) => new Set(ids).size < ids.length;

/** @type {(flight: Flight) => Partial<Flight>} The one that was poured first keeps its place. */
function eachPourOnce({ bottleIds: all, bottleSnapshots, pourOrder, handPicked }) {
  const bottleIds = distinct(all);
  return {
    bottleIds,
    bottleSnapshots: bottleIds.map((id) => bottleSnapshots[all.indexOf(id)]),
    pourOrder: distinct(pourOrder.map((at) => all[at])).map((id) => bottleIds.indexOf(id)),
    handPicked: distinct(handPicked),
  };
}

/** @type {(flight: Flight) => Partial<Flight>} A head count that the names gave follows them. */
function eachGuestOnce(flight) {
  const guestIds = distinct(flight.guestIds);
  const isByNames =
    flight.people === flight.guestIds.length + 1 &&
    stampOf(flight, 'people') <= stampOf(flight, 'guestIds');
  return { guestIds, people: isByNames ? guestIds.length + 1 : flight.people };
}

/** Two drams or two guests that have been joined since are one. A round keeps its glasses. */
const withoutRepeats = memoizeList((/** @type {Flight[]} */ records) =>
  changeRecords(
    records,
    ({ round, bottleIds, guestIds }) => (!round && hasRepeats(bottleIds)) || hasRepeats(guestIds),
    (flight) => ({
      ...flight,
      ...(!flight.round && eachPourOnce(flight)),
      ...eachGuestOnce(flight),
    }),
  ),
);

/** A flight shows a deleted bottle as it last was, as its tastings do. */
const withLastLabels = memoizeList(
  /** @type {(records: Flight[], deletedBottles: Bottle[], marks: Stored[]) => Flight[]} */
  (records, deletedBottles, marks) => {
    if (deletedBottles.length === 0) return records;
    const names = new Map(deletedBottles.map(({ id, name }) => [id, name]));
    const deletedAt = new Map(marks.map(({ id, updatedAt }) => [id, updatedAt]));
    return records.map((flight) => {
      const bottleSnapshots = flight.bottleSnapshots.map((pour) =>
        names.has(pour.id) ? { ...pour, name: String(names.get(pour.id)) } : pour,
      );
      const isSinceSetUp = (/** @type {Bottle} */ { id }) =>
        String(deletedAt.get(bottles.prefix + id)) >= flight.createdAt;
      const round = flight.round && withDeletedBottles(flight.round, deletedBottles, isSinceSetUp);
      const shown = { ...flight, bottleSnapshots, round };
      return isSame(shown, flight) ? flight : shown;
    });
  },
);

export const flights = defineKind(
  /** @type {KindDefinition<Flight>} */ ({
    prefix: 'flight:',
    noun: 'flight',
    defaults: {
      kind: 'planned',
      theme: null,
      name: '',
      date: null,
      people: 1,
      guestIds: [],
      pourMl: POUR_ML,
      size: USUAL_POURS,
      openOnly: false,
      bottleIds: [],
      bottleSnapshots: [],
      pourOrder: [],
      handPicked: [],
      checklist: [],
      status: 'draft',
      round: null,
      createdAt: '',
    },
    hasShape: (flight) =>
      FLIGHT_KINDS.includes(flight.kind) &&
      (flight.theme === null || THEME_IDS.includes(flight.theme)) &&
      isLine(flight.name) &&
      isDayOrNull(flight.date) &&
      isWhole(flight.people, FLIGHT_LIMITS.people) &&
      isListOf(flight.guestIds, isLine) &&
      isWithin(flight.pourMl, POUR_LIMITS) &&
      isWhole(flight.size, FLIGHT_LIMITS.size) &&
      isFlag(flight.openOnly) &&
      isListOf(flight.bottleIds, isLine) &&
      flight.bottleIds.length <= MOST_PAST_POURS &&
      isListOf(flight.bottleSnapshots, isPour) &&
      flight.bottleSnapshots.length === flight.bottleIds.length &&
      isListOf(flight.pourOrder, (at) =>
        isWhole(at, { min: 0, max: flight.bottleIds.length - 1 }),
      ) &&
      isListOf(flight.handPicked, isLine) &&
      isListOf(flight.checklist, (item) => isNote(item?.text) && isFlag(item.done)) &&
      isListOf(flight.lowered ?? [], isLine) &&
      ['draft', 'done'].includes(flight.status) &&
      (flight.kind === 'blind'
        ? isRound(flight.round) && flight.round.lineup.length === flight.bottleIds.length
        : flight.round === null) &&
      isLine(flight.createdAt),
    order: (a, b) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id),
    links: { bottleIds: { to: 'bottles' }, guestIds: { to: 'people' } },
    groups: {
      lineup: ['bottleIds', 'bottleSnapshots', 'pourOrder', 'handPicked', 'theme', 'size', 'round'],
    },
    outranks: (group, a, b) => (group === 'lineup' ? compareRounds(a, b) : 0),
    derive: (records, live) =>
      withLastLabels(withoutRepeats(records), live.deletedBottles, live.deletions),
  }),
);

export const { added: flightAdded, edited: flightEdited, deleted: flightDeleted } = flights;
