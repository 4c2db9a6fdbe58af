import { useState } from 'react';
import { Button } from '../../components/Button';

const AT_FIRST = 5;
/** More rows than this at once would hold up a slow phone. */
const STEP = 25;

/**
 * How many of a chart's rows to show, and the button that shows more.
 * @param {number} count
 * @param {string} chart Its name.
 */
export function useShowMore(count, chart) {
  const [most, setMost] = useState(AT_FIRST);
  // A button in place of a single row would save nothing.
  const fits = (/** @type {number} */ limit) => count <= limit + 1;
  return {
    shown: fits(most) ? count : most,
    button: !fits(most) && (
      <Button
        label={fits(most + STEP) ? `Show all ${count}` : 'Show more'}
        about={chart}
        variant="quiet"
        onPress={() => setMost(most + STEP)}
      />
    ),
  };
}
