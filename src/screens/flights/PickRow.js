import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { radius, space, useColors, usePaint } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { joinFacts } from '../shared/joinFacts';
import { abvOf, stockOf } from './pourFacts';

/** @import { Bottle } from '../../redux/bottles/kind' */

export const PickRow = memo(
  /**
   * @param {{bottle: Bottle, picked: boolean, disabled: boolean, onPress: (bottle: Bottle) => void}} props
   */
  function PickRow({ bottle, picked, disabled, onPress }) {
    const colors = useColors();
    const { fill } = usePaint();
    return (
      <Touchable
        instant
        role="checkbox"
        aria-checked={picked}
        disabled={disabled}
        onPress={() => onPress(bottle)}
        style={[styles.row, picked ? fill.accentSoft : fill.surface]}
      >
        <View
          style={[
            styles.box,
            picked ? fill.accent : { borderColor: colors.outline, borderWidth: 1.5 },
          ]}
        >
          {picked && <CheckIcon size={18} color={colors.onAccent} />}
        </View>
        <View style={styles.words}>
          <Text variant="strong">{bottle.name}</Text>
          <Text variant="small" tone="muted">
            {joinFacts(abvOf(bottle), bottle.region, stockOf(bottle))}
          </Text>
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  box: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  words: { flex: 1, minWidth: 0, gap: 2 },
});
