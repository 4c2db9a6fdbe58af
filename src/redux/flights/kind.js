import { isRound, roundsAfterBottleDeleted } from '../blind/round.js';
import { bottleDeleted, hasLabel, hasStock } from '../bottles/kind.js';
import { isDayOrNull } from '../common/dates.js';
import { defineKind } from '../common/defineKind.js';
import { changeRecords } from '../common/records.js';
import { isFlag, isLine, isListOf, isNote, isWhole, isWithin } from '../common/shapes.js';
import { compareText } from '../common/text.js';
import { POUR_LIMITS, POUR_ML } from '../common/volume.js';
import { MOST_POURS, USUAL_POURS } from '../planner/pour.js';
import { THEME_IDS } from '../planner/themes.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Round } from '../blind/round.js' */
/** @import { Day } from '../common/dates.js' */
/** @import { KindDefinition } from '../common/defineKind.js' */
/** @import { Pour } from '../planner/pour.js' */
/** @import { ThemeId } from '../planner/themes.js' */

export const FLIGHT_KINDS = /** @type {const} */ (['planned', 'comparative', 'blind']);

export const FLIGHT_LIMITS = { size: { min: 0, max: MOST_POURS }, people: { min: 1, max: 50 } };

/**
 * @typedef {object} Flight
 * @property {string} id
 * @property {typeof FLIGHT_KINDS[number]} kind
 * @property {ThemeId | null} theme
 * @property {string} name
 * @property {Day | null} date
 * @property {number} people
 * @property {number} pourMl
 * @property {number} size The pours asked for, which the cellar may not have filled.
 * @property {boolean} openOnly
 * @property {string[]} bottleIds
 * @property {Pour[]} bottleSnapshots One for each id, so that the flight outlives its bottles.
 * @property {number[]} pourOrder Indexes into `bottleIds`.
 * @property {string[]} handPicked The ids of the bottles that the user chose.
 * @property {{id: string, text: string, done: boolean}[]} checklist
 * @property {string[]} [lowered] The bottles whose levels it has lowered, once it has been done.
 * @property {'draft' | 'done'} status Readiness, and so "ready", is derived from the cellar.
 * @property {Round | null} round Only a blind flight has one.
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/** @param {any} pour */
const isPour = (pour) => hasLabel(pour) && pour.abv !== null && isLine(pour.id) && hasStock(pour);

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
      isWithin(flight.pourMl, POUR_LIMITS) &&
      isWhole(flight.size, FLIGHT_LIMITS.size) &&
      isFlag(flight.openOnly) &&
      isListOf(flight.bottleIds, isLine) &&
      flight.bottleIds.length <= MOST_POURS &&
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
    answer(records, action) {
      if (!bottleDeleted.match(action)) return records;
      // A flight keeps the bottle's last name, as its tastings do.
      const { id, name } = action.payload.bottle;
      const isOutdated = (/** @type {Pour} */ pour) => pour.id === id && pour.name !== name;
      return changeRecords(
        roundsAfterBottleDeleted(records, action.payload.bottle),
        (flight) => flight.bottleSnapshots.some(isOutdated),
        (flight) => ({
          ...flight,
          bottleSnapshots: flight.bottleSnapshots.map((pour) =>
            isOutdated(pour) ? { ...pour, name } : pour,
          ),
        }),
      );
    },
  }),
);

export const { added: flightAdded, edited: flightEdited, deleted: flightDeleted } = flights;

/**
 * Cuts the links of tastings or unfinished notes to a flight that the action deletes.
 * @template {{flightId: string | null}} T
 * @param {T[]} notes
 * @param {UnknownAction} action
 */
export const afterFlightDeleted = (notes, action) =>
  flightDeleted.match(action)
    ? changeRecords(
        notes,
        (note) => note.flightId === action.payload,
        (note) => ({ ...note, flightId: null }),
      )
    : notes;
