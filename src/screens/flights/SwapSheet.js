import { useMemo } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { selectBottles } from '../../redux/bottles/selectors';
import { termsOf } from '../../redux/flights/revise';
import { useAppSelector } from '../../redux/hooks';
import { isShared, mayNotPourFor } from '../../redux/planner/pour';
import { amountsOf } from '../../redux/planner/readiness';
import { judgeBeside, swapChoices } from '../../redux/planner/swaps';
import { selectUnit } from '../../redux/settings/slice';
import { BottleChoices } from './BottleChoices';
import { stockOf } from './pourFacts';
import { SwapRow } from './SwapRow';

/** @import { Bottle, OwnedBottle } from '../../redux/bottles/kind' */

/**
 * Picks the bottle for a slot; the slot past the last pour adds one.
 * @param {object} props
 * @param {import('../../redux/flights/flight').Plan} props.plan
 * @param {number} props.slot
 * @param {(bottle: OwnedBottle) => void} props.onPick
 * @param {() => void} props.onClose
 */
export function SwapSheet({ plan, slot, onPick, onClose }) {
  // A dram that was only tried may have no ABV. It is listed, but judged only once it has one.
  const stored = /** @type {OwnedBottle[]} */ (useAppSelector(selectBottles));
  const unit = useAppSelector(selectUnit);

  const { bottles, render } = useMemo(() => {
    const { pours, theme } = plan;
    const serving = { ...termsOf(plan), unit };
    const judge = judgeBeside(
      pours.filter((_, index) => index !== slot),
      theme,
    );
    const mayNotPour = mayNotPourFor(serving);
    return {
      bottles: swapChoices(stored, pours, judge, serving),
      /** @type {(bottle: Bottle, onPress: (bottle: Bottle) => void) => import('react').ReactElement} */
      render(choice, onPress) {
        const bottle = /** @type {OwnedBottle} */ (choice);
        const short = mayNotPour(bottle);
        return (
          <SwapRow
            bottle={bottle}
            result={theme && choice.abv !== null ? judge(bottle) : null}
            stock={short && isShared(serving) ? amountsOf(bottle, serving) : stockOf(bottle)}
            short={short}
            onPress={onPress}
          />
        );
      },
    };
  }, [stored, plan, slot, unit]);

  const swapped = plan.pours[slot];
  return (
    <Sheet title={swapped ? `Swap ${swapped.name}` : 'Add a pour'} onClose={onClose}>
      <BottleChoices bottles={bottles} render={render} onPick={onPick} />
    </Sheet>
  );
}
