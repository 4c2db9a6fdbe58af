import { selectJournal } from '../journal/visible.js';

/** @import { State } from '../../store.js' */

/** @param {State} state */
export const selectPeople = (state) => selectJournal(state).people;
