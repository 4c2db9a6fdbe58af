import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { isAmong, without } from '../../../redux/features/planner/lineup';
import { isGuest } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { FEWEST_POURS, MOST_POURS } from '../../../redux/whisky/flights';
import { joinFacts } from '../../shared/joinFacts';
import { abvOf, stockOf } from '../parts/facts';
import { BottleChoices } from './BottleChoices';

/** @import { Bottle, BottleWithAbv } from '../../../redux/records/kinds/bottles' */

const PickRow = memo(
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
  // A guest's bottle keeps what was typed for it, also while it is unticked.
  const [guests, setGuests] = useState(() => initial.filter(isGuest));
  const full = picked.length >= MOST_POURS;

  const bottles = useMemo(() => {
    const told = new Map(guests.map((guest) => [guest.id, guest]));
    return [
      ...guests.filter((guest) => 'unsaved' in guest),
      ...stored.filter(({ owned, status }) => owned && status !== 'empty'),
      ...stored.filter(isGuest).map((dram) => told.get(dram.id) ?? dram),
    ];
  }, [stored, guests]);

  const add = useCallback((/** @type {BottleWithAbv} */ bottle) => {
    const withIt = (/** @type {BottleWithAbv[]} */ all) => [...without(all, [bottle]), bottle];
    if (isGuest(bottle)) setGuests((all) => (all.some(isAmong([bottle])) ? all : withIt(all)));
    setPicked((all) => withIt(all).slice(0, MOST_POURS));
  }, []);
  const toggle = useCallback(
    (/** @type {BottleWithAbv} */ bottle) =>
      isAmong(picked)(bottle) ? setPicked((all) => without(all, [bottle])) : add(bottle),
    [picked, add],
  );
  useEffect(() => {
    onChange?.(picked);
  }, [onChange, picked]);

  const render = useCallback(
    /** @type {(bottle: Bottle, onPress: (bottle: Bottle) => void) => import('react').ReactElement} */
    (bottle, onPress) => {
      const isPicked = picked.some(({ id }) => id === bottle.id);
      return (
        <PickRow bottle={bottle} picked={isPicked} disabled={full && !isPicked} onPress={onPress} />
      );
    },
    [picked, full],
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
          <Text variant="small" tone="muted" aria-live="polite">
            {full
              ? 'Six is a full flight. Untick one to choose another.'
              : `Tick ${FEWEST_POURS} to ${MOST_POURS} bottles.`}
          </Text>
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
