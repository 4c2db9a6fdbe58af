import { useState } from 'react';
import { Button } from '../../components/Button';

/**
 * The start of a list that may be long, and the button that shows more of it in place.
 * @template T
 * @param {T[]} items
 * @param {string} noun What the button calls them.
 * @param {number} [atFirst]
 */
export function useFirstFew(items, noun, atFirst = 12) {
  const [count, setCount] = useState(atFirst);
  const more = items.length > count && (
    <Button label={`More ${noun}`} variant="quiet" onPress={() => setCount(count + 25)} />
  );
  return { shown: items.slice(0, count), more };
}
