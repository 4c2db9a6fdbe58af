import { newId } from '../../common/collections.js';
import { isWhole } from '../../common/shapes.js';
import { bottleAdded, bottles } from '../../records/kinds/bottles.js';
import { selectBottle } from '../../records/selectors/bottles.js';
import { readName } from '../../whisky/distilleries/readName.js';
import { BOTTLE_LIMITS } from '../../whisky/label.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { State } from '../../store.js' */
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
 * What a dram's name says. Peat is only a maker's habit, and nobody is asked here.
 * @param {string} name
 */
function labelOf(name) {
  const { peatLevel, ageYears, ...facts } = readName(name);
  // An age that a bottle can't hold stays in the name, rather than have the note refused.
  const age = isWhole(ageYears, BOTTLE_LIMITS.ageYears) && { ageYears };
  return { name, ...facts, ...age };
}

/** @param {{id: string, name: string}} dram */
export const dramAdded = ({ id, name }) => bottleAdded({ id, owned: false, ...labelOf(name) });

/**
 * What is in the glass: the note's bottle, or else what its name says. Null in a blind round.
 * @type {(state: State, links: NoteLinks) => Bottle | null}
 */
export const selectDramOfNote = (state, { glass, bottleId, bottleNameSnapshot }) =>
  glass
    ? null
    : (selectBottle(state, bottleId) ??
      bottles.create({ id: bottleId ?? '', ...labelOf(bottleNameSnapshot) }));
