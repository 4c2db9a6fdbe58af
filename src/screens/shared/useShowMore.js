import { useState } from 'react';
import { Button } from '../../components/Button';

/** More rows than this at once would hold up a slow phone. */
const STEP = 25;

/**
 * The start of a list that may be long, and the button that shows more of it in place.
 * @template T
 * @param {T[]} items
 * @param {string} name The list's, for screen readers.
 * @param {number} [atFirst]
 */
export function useShowMore(items, name, atFirst = 5) {
  const [most, setMost] = useState(atFirst);
  // A button in place of a single row would save nothing.
  const fits = (/** @type {number} */ limit) => items.length <= limit + 1;
  return {
    shown: fits(most) ? items : items.slice(0, most),
    more: !fits(most) && (
      <Button
        label={fits(most + STEP) ? `Show all ${items.length}` : 'Show more'}
        about={name}
        variant="quiet"
        onPress={() => setMost(most + STEP)}
      />
    ),
  };
}
