import { useRef, useState } from 'react';
import { readScore } from '../../../redux/features/club/table';
import { useAppDispatch } from '../../../redux/hooks';
import { scoreChanged } from '../../../redux/records/kinds/scores';

/** @import { Glass, Table } from '../../../redux/features/club/table' */
/** @import { Person } from '../../../redux/records/kinds/people' */

/** @typedef {{guest: Person, glass: Glass}} Cell */

/** @param {Cell} cell */
export const keyOf = ({ guest, glass }) => `${guest.id} ${glass.id}`;

/**
 * The text of each score's field. A score is stored as it is typed. Text that is no score stays in
 * its field with an error, and the store goes back to what it had when the typing began, since
 * "875" was never meant as 87.
 * @param {string} flightId
 * @param {Table} table
 */
export function useScoreEntry(flightId, { scoreOf }) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(/** @type {Record<string, Cell & {text: string}>} */ ({}));
  const before = useRef({ key: '', rating: /** @type {number | null} */ (null) });

  return {
    /** @param {Cell} cell */
    textOf: (cell) => typed[keyOf(cell)]?.text ?? String(scoreOf(cell.guest, cell.glass) ?? ''),

    mistakes: Object.values(typed).flatMap((cell) => {
      const { error } = readScore(cell.text);
      return error ? { ...cell, error } : [];
    }),

    /** @type {(cell: Cell, text: string) => void} */
    type(cell, text) {
      const [key, { guest, glass }] = [keyOf(cell), cell];
      const stored = scoreOf(guest, glass);
      if (before.current.key !== key) before.current = { key, rating: stored };
      setTyped((all) => ({ ...all, [key]: { ...cell, text } }));
      const { value = before.current.rating } = readScore(text);
      if (value !== stored) {
        dispatch(scoreChanged({ flightId, personId: guest.id, pour: glass.id }, value));
      }
    },
  };
}
