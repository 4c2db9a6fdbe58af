import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckIcon } from '../../../components/icons';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { byId } from '../../../redux/common/collections';
import { joinFacts } from '../../../redux/common/text';
import { selectNameOf } from '../../../redux/features/cellar/labels';
import { isAmong, without } from '../../../redux/features/planner/lineup';
import { isGuest } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { FEWEST_POURS, MOST_POURS } from '../../../redux/whisky/flights';
import { useStrength } from '../../shared/useStrength';
import { stockOf } from '../parts/facts';
import { BottleChoices } from './BottleChoices';

/** @import { Bottle, BottleWithAbv } from '../../../redux/records/kinds/bottles' */

const PickRow = memo(
  /**
   * @param {{bottle: Bottle, name: string, picked: boolean, disabled: boolean,
   *   onPress: (bottle: Bottle) => void}} props
   */
  function PickRow({ bottle, name, picked, disabled, onPress }) {
    const colors = useColors();
    const { fill } = usePaint();
    const strength = useStrength();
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
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {joinFacts(strength(bottle.abv), bottle.region, stockOf(bottle))}
          </Text>
        </View>
      </Touchable>
    );
  },
);

/**
 * Two to six bottles, ticked in one list. It stores nothing: see `guestsStored`.
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {(bottles: BottleWithAbv[]) => void} props.onDone In the order in which they were ticked.
 * @param {(bottles: BottleWithAbv[]) => void} [props.onChange]
 * @param {BottleWithAbv[]} [props.initial]
 * @param {import('react').ReactNode} [props.header]
 */
export function BottlePicker({ confirmLabel, onDone, onChange, initial = [], header }) {
  const stored = useAppSelector(selectBottles);
  const [picked, setPicked] = useState(initial);
  // A bottle keeps what was typed for it, also while it is unticked.
  const [typed, setTyped] = useState(initial);
  const full = picked.length >= MOST_POURS;

  const bottles = useMemo(() => {
    const told = byId(typed);
    return [
      ...typed.filter((guest) => 'unsaved' in guest),
      ...stored.filter(({ owned, status }) => owned && status !== 'empty'),
      ...stored.filter(isGuest),
    ].map((bottle) => ((bottle.abv === null || isGuest(bottle)) && told.get(bottle.id)) || bottle);
  }, [stored, typed]);
  const nameOf = useAppSelector(selectNameOf);

  const pick = useCallback((/** @type {BottleWithAbv} */ bottle) => {
    setPicked((all) => [...without(all, [bottle]), bottle].slice(0, MOST_POURS));
  }, []);
  /** @param {BottleWithAbv} bottle */
  function add(bottle) {
    setTyped([...without(typed, [bottle]), bottle]);
    pick(bottle);
  }
  const toggle = useCallback(
    (/** @type {BottleWithAbv} */ bottle) =>
      isAmong(picked)(bottle) ? setPicked((all) => without(all, [bottle])) : pick(bottle),
    [picked, pick],
  );
  useEffect(() => {
    onChange?.(picked);
  }, [onChange, picked]);

  const render = useCallback(
    /** @type {(bottle: Bottle, onPress: (bottle: Bottle) => void) => import('react').ReactElement} */
    (bottle, onPress) => {
      const isPicked = picked.some(({ id }) => id === bottle.id);
      return (
        <PickRow
          bottle={bottle}
          name={nameOf(bottle)}
          picked={isPicked}
          disabled={full && !isPicked}
          onPress={onPress}
        />
      );
    },
    [picked, full, nameOf],
  );

  return (
    <BottleChoices
      bottles={bottles}
      render={render}
      onPick={toggle}
      onAdd={add}
      full={full}
      header={
        <>
          {header}
          <LiveText variant="small" tone="muted">
            {full
              ? 'Six is a full flight. Untick one to choose another.'
              : `Tick ${FEWEST_POURS} to ${MOST_POURS} bottles.`}
          </LiveText>
        </>
      }
      action={
        picked.length >= FEWEST_POURS && (
          <Button label={`${confirmLabel} (${picked.length})`} onPress={() => onDone(picked)} />
        )
      }
    />
  );
}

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
