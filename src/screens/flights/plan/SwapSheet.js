import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/frames/Sheet';
import { Text } from '../../../components/Text';
import { radius, space, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../redux/common/text';
import { selectNameOf } from '../../../redux/features/cellar/labels';
import { termsOf } from '../../../redux/features/flights/revise';
import { isShared, mayNotPourFor, nameOf } from '../../../redux/features/planner/pour';
import { amountsOf } from '../../../redux/features/planner/readiness';
import { judgeBeside, swapChoices } from '../../../redux/features/planner/swaps';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { useStrength } from '../../shared/useStrength';
import { stockOf } from '../parts/facts';
import { BottleChoices } from '../picker/BottleChoices';

/** @import { Bottle, BottleWithAbv } from '../../../redux/records/kinds/bottles' */

const EFFECTS = /** @type {const} */ ({
  pass: { tone: 'good', text: 'Keeps the theme' },
  warn: { tone: 'warn', text: 'Leaves a warning' },
  fail: { tone: 'bad', text: 'Fails the theme check' },
});

const SwapRow = memo(
  /**
   * @param {object} props
   * @param {Bottle} props.bottle
   * @param {string} props.name
   * @param {keyof typeof EFFECTS | null} props.result
   * @param {string} props.stock
   * @param {boolean} props.short
   * @param {(bottle: Bottle) => void} props.onPress
   */
  function SwapRow({ bottle, name, result, stock, short, onPress }) {
    const { fill } = usePaint();
    const strength = useStrength();
    const { abv, peatLevel, region, caskType } = bottle;
    const effect = result && EFFECTS[result];
    return (
      <Touchable onPress={() => onPress(bottle)} style={[styles.row, fill.surface]}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {joinFacts(strength(abv), peatLevel !== null && `Peat ${peatLevel}`, region, caskType)}
        </Text>
        <Text
          variant="label"
          tone={short && result !== 'fail' ? 'warn' : (effect?.tone ?? 'muted')}
        >
          {joinFacts(effect?.text, short ? `may not pour: ${stock}` : stock)}
        </Text>
      </Touchable>
    );
  },
);

/**
 * Picks the bottle for a slot; the slot past the last pour adds one.
 * @param {object} props
 * @param {import('../../../redux/features/flights/flight').Plan} props.plan
 * @param {number} props.slot
 * @param {(bottle: BottleWithAbv) => void} props.onPick
 * @param {() => void} props.onClose
 */
export function SwapSheet({ plan, slot, onPick, onClose }) {
  // A bottle may have no ABV. It is listed, but judged only once it has one.
  const stored = /** @type {BottleWithAbv[]} */ (useAppSelector(selectBottles));
  const unit = useAppSelector(selectUnit);
  const distinctName = useAppSelector(selectNameOf);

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
        const bottle = /** @type {BottleWithAbv} */ (choice);
        const short = mayNotPour(bottle);
        return (
          <SwapRow
            bottle={bottle}
            name={distinctName(bottle)}
            result={theme && choice.abv !== null ? judge(bottle) : null}
            stock={short && isShared(serving) ? amountsOf(bottle, serving) : stockOf(bottle)}
            short={short}
            onPress={onPress}
          />
        );
      },
    };
  }, [stored, plan, slot, unit, distinctName]);

  const swapped = plan.pours[slot];
  return (
    <Sheet title={swapped ? `Swap ${nameOf(swapped)}` : 'Add a pour'} onClose={onClose}>
      <BottleChoices bottles={bottles} render={render} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.xs, padding: space.lg, borderRadius: radius.card },
});
