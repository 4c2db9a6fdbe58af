import { useState } from 'react';
import { Button } from '../../components/Button';
import { BarList } from '../../components/charts/BarList';

/** @import { Bar } from '../../components/charts/BarList' */

const AT_FIRST = 5;

/**
 * The first few bars, and the rest on request. `last` is always shown.
 * @param {{name: string, bars: Bar[], last?: Bar, max?: number}} props
 */
export function ShortBarList({ bars, last, ...chart }) {
  const [all, setAll] = useState(false);
  // A button in place of a single bar would save nothing.
  const folded = !all && bars.length > AT_FIRST + 1;
  return (
    <>
      <BarList
        {...chart}
        bars={[...(folded ? bars.slice(0, AT_FIRST) : bars), ...(last ? [last] : [])]}
      />
      {folded && (
        <Button
          label={`Show all ${bars.length}`}
          about={chart.name}
          variant="quiet"
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
