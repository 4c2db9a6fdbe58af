import { newId } from '../../common/collections.js';
import { bottleAdded, bottleEdited, bottles } from '../../records/kinds/bottles.js';
import { isGuest } from '../planner/pour.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Bottle, BottleWithAbv } from '../../records/kinds/bottles.js' */
/** @import { Pour } from '../planner/pour.js' */

/**
 * A guest's bottle that is new to the journal. It is stored only with its flight, so that a plan
 * which is given up leaves no dram behind.
 * @param {Partial<Bottle> & {name: string, abv: number}} label
 * @returns {BottleWithAbv & {unsaved: true}}
 */
export const newGuest = (label) => ({
  ...bottles.create({ ...label, id: newId(), owned: false }),
  abv: label.abv,
  unsaved: true,
});

/**
 * The actions that store what the user told of guests' bottles: a new one, or a tried dram's ABV.
 * @param {(Pour & Partial<Pick<Bottle, 'ageYears'>>)[]} pours
 * @param {Map<string, Bottle>} bottlesById
 */
export const guestsStored = (pours, bottlesById) =>
  pours.filter(isGuest).flatMap(
    /** @returns {UnknownAction[]} */ (pour) => {
      const { id, name, distillery, region, caskType, abv, peatLevel, ageYears = null } = pour;
      const bottle = bottlesById.get(id);
      if (bottle) return bottle.abv === null ? [bottleEdited(id, { abv })] : [];
      const label = { id, name, distillery, region, caskType, abv, peatLevel, ageYears };
      return pour.unsaved ? [bottleAdded({ ...label, owned: false })] : [];
    },
  );
