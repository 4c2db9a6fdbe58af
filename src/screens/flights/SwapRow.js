import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, usePaint } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { joinFacts } from '../shared/joinFacts';
import { abvOf } from './pourFacts';

/** @import { Bottle } from '../../redux/bottles/kind' */

const EFFECTS = /** @type {const} */ ({
  pass: { tone: 'good', text: 'Keeps the theme' },
  warn: { tone: 'warn', text: 'Leaves a warning' },
  fail: { tone: 'bad', text: 'Fails the theme check' },
});

export const SwapRow = memo(
  /**
   * @param {object} props
   * @param {Bottle} props.bottle
   * @param {keyof typeof EFFECTS | null} props.result
   * @param {string} props.stock
   * @param {boolean} props.short
   * @param {(bottle: Bottle) => void} props.onPress
   */
  function SwapRow({ bottle, result, stock, short, onPress }) {
    const { fill } = usePaint();
    const { name, peatLevel, region, caskType } = bottle;
    const effect = result && EFFECTS[result];
    return (
      <Touchable onPress={() => onPress(bottle)} style={[styles.row, fill.surface]}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {joinFacts(abvOf(bottle), peatLevel !== null && `Peat ${peatLevel}`, region, caskType)}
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

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.xs, padding: space.lg, borderRadius: radius.card },
});
