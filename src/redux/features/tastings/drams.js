import { newId } from '../../common/collections.js';
import { isWhole } from '../../common/shapes.js';
import { bottleAdded } from '../../records/kinds/bottles.js';
import { readName } from '../../whisky/distilleries/readName.js';
import { BOTTLE_LIMITS } from '../../whisky/label.js';

/** @import { NoteLinks } from './form.js' */

/**
 * For a note on a dram that the journal doesn't have. Nothing is added until the note is saved.
 * @param {string} name
 * @returns {NoteLinks}
 */
export const newDramLinks = (name) => ({
  id: newId(),
  bottleId: newId(),
  bottleNameSnapshot: name.trim(),
  flightId: null,
  glass: null,
  newDram: true,
});

/**
 * Adds a dram with what its name says. Peat is only a maker's habit, and nobody is asked here.
 * @param {{id: string, name: string}} dram
 */
export function dramAdded({ id, name }) {
  const { peatLevel, ageYears, ...facts } = readName(name);
  // An age that a bottle can't hold stays in the name, rather than have the note refused.
  const age = isWhole(ageYears, BOTTLE_LIMITS.ageYears) && { ageYears };
  return bottleAdded({ id, name, owned: false, ...facts, ...age });
}
