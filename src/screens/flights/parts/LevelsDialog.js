import { useState } from 'react';
import { CheckRow } from '../../../components/forms/CheckRow';
import { Stack } from '../../../components/layout';
import { Dialog } from '../../../components/overlays/Dialog';
import { formatVolume } from '../../../redux/common/volume';
import { selectNameOf } from '../../../redux/features/cellar/labels';
import { dropsFor } from '../../../redux/features/flights/done';
import { mlNeeded } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { shownLevel } from '../../../redux/records/kinds/bottleLevel';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';

/** @import { Drop } from '../../../redux/features/flights/done' */

/** @type {(name: string, drop: Drop) => string} */
const inWords = (name, { bottle, levelPct }) =>
  `${name}: ${shownLevel(bottle.levelPct)}%\u00a0→\u00a0${levelPct ? `${shownLevel(levelPct)}%` : 'empty'}`;

/**
 * Offers every level of a flight at once. Guests' bottles have none.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {string[]} props.bottleIds
 * @param {{people: number, pourMl: number}} props.serving
 * @param {(drops: Drop[]) => void} props.onConfirm Those that were left ticked.
 * @param {() => void} props.onClose
 */
export function LevelsDialog({ confirmLabel, bottleIds, serving, onConfirm, ...dialog }) {
  const unit = useAppSelector(selectUnit);
  const drops = dropsFor(bottleIds, useAppSelector(selectBottlesById), serving);
  const nameOf = useAppSelector(selectNameOf);
  const [spared, setSpared] = useState(/** @type {string[]} */ ([]));
  const isTicked = (/** @type {Drop} */ { bottle }) => !spared.includes(bottle.id);

  const { people, pourMl } = serving;
  const sum = people > 1 ? ` (${people} × ${formatVolume(pourMl, unit)})` : '';
  return (
    <Dialog
      {...dialog}
      message={`Each level goes down by ${formatVolume(mlNeeded(serving), unit)}${sum}. Untick a bottle to leave it as it is.`}
      actions={[{ label: confirmLabel, onPress: () => onConfirm(drops.filter(isTicked)) }]}
    >
      <Stack gap="xs">
        {drops.map((drop) => {
          const { id } = drop.bottle;
          return (
            <CheckRow
              key={id}
              label={inWords(nameOf(drop.bottle), drop)}
              checked={isTicked(drop)}
              onToggle={() =>
                setSpared(isTicked(drop) ? [...spared, id] : spared.filter((other) => other !== id))
              }
            />
          );
        })}
      </Stack>
    </Dialog>
  );
}
