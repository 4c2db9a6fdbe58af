import { memo, useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import {
  ArrowDownIcon,
  ArrowRightLeftIcon,
  ArrowUpIcon,
  PlusIcon,
  XIcon,
} from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { space } from '../../../components/theme';
import { inPourOrder, isInPourOrder, withPourMoved } from '../../../redux/features/planner/lineup';
import { nameOf } from '../../../redux/features/planner/pour';
import { MOST_POURS } from '../../../redux/whisky/flights';
import { PourCard } from '../parts/PourCard';
import { SwapSheet } from './SwapSheet';

/** @import { Pour } from '../../../redux/features/planner/pour' */

/**
 * @typedef {object} Props
 * @property {import('./usePlan').Planning} planning
 * @property {(pour: Pour) => import('react').ReactNode} renderTasting
 */

/**
 * The pours of a plan, with the controls that swap, move, remove and add them.
 * @param {Props} props
 */
export function Lineup({ planning, renderTasting }) {
  const [slot, setSlot] = useState(/** @type {number | null} */ (null));
  return (
    <>
      <Pours planning={planning} renderTasting={renderTasting} onSwap={setSlot} />
      {slot !== null && (
        <SwapSheet
          plan={planning.plan}
          slot={slot}
          onClose={() => setSlot(null)}
          onPick={(bottle) => {
            setSlot(null);
            planning.choose(slot, bottle);
          }}
        />
      )}
    </>
  );
}

// Opening the swap list does not draw the pours again.
const Pours = memo(
  /** @param {Props & {onSwap: (slot: number) => void}} props */
  function Pours({ planning, renderTasting, onSwap }) {
    const { plan, report, remove, reorder } = planning;
    const { pours, theme } = plan;

    return (
      <Stack gap="sm">
        {pours.map((pour, index) => (
          <PourCard key={pour.id} pour={pour} index={index} reason={report.reasons[index]}>
            {renderTasting(pour)}
            <Row wrap spread style={{ margin: -space.sm }}>
              <Button
                label="Swap"
                about={nameOf(pour)}
                variant="quiet"
                icon={ArrowRightLeftIcon}
                onPress={() => onSwap(index)}
              />
              <Row gap="xs">
                <IconButton
                  label={`Pour earlier: ${nameOf(pour)}`}
                  icon={ArrowUpIcon}
                  disabled={index === 0}
                  onPress={() => reorder(withPourMoved(pours, index, index - 1))}
                />
                <IconButton
                  label={`Pour later: ${nameOf(pour)}`}
                  icon={ArrowDownIcon}
                  disabled={index === pours.length - 1}
                  onPress={() => reorder(withPourMoved(pours, index, index + 1))}
                />
                <IconButton
                  label={`Remove: ${nameOf(pour)}`}
                  icon={XIcon}
                  onPress={() => remove(pour)}
                />
              </Row>
            </Row>
          </PourCard>
        ))}
        <Row wrap spread>
          {pours.length < MOST_POURS && (
            <Button
              label="Add a pour"
              variant="quiet"
              icon={PlusIcon}
              onPress={() => onSwap(pours.length)}
            />
          )}
          {!isInPourOrder(pours, theme) && (
            <Button
              label={theme ? 'Use the theme’s order' : 'Pour the mildest first'}
              variant="quiet"
              onPress={() => reorder(inPourOrder(pours, theme))}
            />
          )}
        </Row>
      </Stack>
    );
  },
);
