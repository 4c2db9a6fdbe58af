import { useCallback, useEffect, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { selectBottles } from '../../redux/bottles/selectors';
import { useAppSelector } from '../../redux/hooks';
import { isAmong, without } from '../../redux/planner/lineup';
import { FEWEST_POURS, isGuest, MOST_POURS } from '../../redux/planner/pour';
import { BottleChoices } from './BottleChoices';
import { PickRow } from './PickRow';

/** @import { Bottle, OwnedBottle } from '../../redux/bottles/kind' */

/**
 * Two to six bottles, ticked in one list. It stores nothing: see `guestsStored`.
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {(bottles: OwnedBottle[]) => void} props.onDone In the order in which they were ticked.
 * @param {(bottles: OwnedBottle[]) => void} [props.onChange]
 * @param {OwnedBottle[]} [props.initial]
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

  const add = useCallback((/** @type {OwnedBottle} */ bottle) => {
    const withIt = (/** @type {OwnedBottle[]} */ all) => [...without(all, [bottle]), bottle];
    if (isGuest(bottle)) setGuests((all) => (all.some(isAmong([bottle])) ? all : withIt(all)));
    setPicked((all) => withIt(all).slice(0, MOST_POURS));
  }, []);
  const toggle = useCallback(
    (/** @type {OwnedBottle} */ bottle) =>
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
