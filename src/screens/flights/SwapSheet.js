import { useMemo } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { selectCellar } from '../../redux/bottles/selectors';
import { swapChoices } from '../../redux/planner/lineup';
import { useAppSelector } from '../../redux/hooks';
import { BottleRow } from '../cellar/BottleRow';
import { BottleSearchList } from '../cellar/BottleSearchList';
import { joinFacts } from '../shared/joinFacts';
import { Verdict } from './Verdict';

/** @import { OwnedBottle } from '../../redux/bottles/kind' */

const EFFECTS = {
  pass: 'Keeps the theme',
  warn: 'Leaves a warning',
  fail: 'Fails the theme check',
};

/**
 * Picks the bottle for a slot; the slot past the last pour adds one.
 * @param {object} props
 * @param {import('../../redux/flights/flight').Plan} props.plan
 * @param {number} props.slot
 * @param {(bottle: OwnedBottle) => void} props.onPick
 * @param {() => void} props.onClose
 */
export function SwapSheet({ plan: { pours, theme }, slot, onPick, onClose }) {
  const cellar = useAppSelector(selectCellar);
  const { bottles, results } = useMemo(
    () => swapChoices(cellar, pours, slot, theme),
    [cellar, pours, slot, theme],
  );

  /** @param {import('../../redux/bottles/kind').Bottle} bottle */
  const render = (bottle) => {
    const result = results.get(bottle.id) ?? 'pass';
    return (
      <BottleRow bottle={bottle} onPress={() => onPick(/** @type {OwnedBottle} */ (bottle))}>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {joinFacts(`Peat ${bottle.peatLevel}`, bottle.region, bottle.caskType)}
        </Text>
        <Verdict result={result} label={EFFECTS[result]} />
      </BottleRow>
    );
  };
  return (
    <Sheet title={pours[slot] ? `Swap ${pours[slot].name}` : 'Add a pour'} onClose={onClose}>
      <BottleSearchList bottles={bottles} render={render} />
    </Sheet>
  );
}
