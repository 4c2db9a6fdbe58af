import { newId } from '../../common/collections.js';
import { bottleAdded, bottleEdited, bottles } from '../../records/kinds/bottles.js';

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
 * The actions that store what the user told while picking: a guest's new bottle, or the ABV that a
 * stored one lacked.
 * @param {Pour[]} pours
 * @param {Map<string, Bottle>} bottlesById
 */
export const guestsStored = (pours, bottlesById) =>
  pours.flatMap(
    /** @returns {UnknownAction[]} */ (pour) => {
      const { id, abv } = pour;
      const bottle = bottlesById.get(id);
      if (!bottle) {
        const label = Object.entries(pour).filter(([field]) => field in bottles.defaults);
        return pour.unsaved ? [bottleAdded({ ...Object.fromEntries(label), id })] : [];
      }
      return bottle.abv === null ? [bottleEdited(id, { abv })] : [];
    },
  );
