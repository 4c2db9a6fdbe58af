import { useState } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { Stepper } from '../../../components/forms/Stepper';
import { CalendarIcon } from '../../../components/icons';
import { MenuRow } from '../../../components/MenuRow';
import { Dialog } from '../../../components/overlays/Dialog';
import { formatDay } from '../../../redux/common/dates';
import { joinFacts } from '../../../redux/common/text';
import { formatVolume, fromMl } from '../../../redux/common/volume';
import { headCount, readHeads } from '../../../redux/features/flights/company';
import { eveningDayProblem } from '../../../redux/features/flights/flight';
import { mlNeeded } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { readPour, selectUnit } from '../../../redux/records/journal/settings';
import { FLIGHT_LIMITS } from '../../../redux/records/kinds/flights';
import { peopleInWords } from './facts';
import { GuestNames, useGuestNames } from './GuestNames';

/** @import { Evening as Value } from '../../../redux/features/flights/flight' */

/** @typedef {{value: Value, onChange: (evening: Value) => void, flightId?: string}} Props */

/**
 * A flight's date, people and pour size in one line, which opens their fields. New names are
 * remembered as the fields close.
 * @param {Props} props
 */
export function Evening(props) {
  const unit = useAppSelector(selectUnit);
  const [open, setOpen] = useState(false);
  const { date, people, pourMl } = props.value;
  return (
    <>
      <MenuRow
        icon={CalendarIcon}
        title="The evening"
        note={joinFacts(
          date ? formatDay(date) : 'No date',
          peopleInWords(people),
          formatVolume(pourMl, unit),
        )}
        onPress={() => setOpen(true)}
      />
      {open && <EveningDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** @param {Props & {onClose: () => void}} props */
function EveningDialog({ value, onChange, flightId, onClose }) {
  const unit = useAppSelector(selectUnit);
  const [date, setDate] = useState(value.date ?? '');
  const names = useGuestNames(value.guestIds, flightId);
  // Names fill the unnamed heads first. With none of those, the count follows the names.
  const [heads, setHeads] = useState(value.people > names.guests.length + 1 ? value.people : 1);
  const [typedHeads, setTypedHeads] = useState(/** @type {string | null} */ (null));
  const count = typedHeads === null ? null : readHeads(typedHeads, names.guests);
  const people = headCount(count?.value ?? heads, names.guests);
  // Untouched, the size stays as it is stored, however the unit rounds it.
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));
  const [refused, setRefused] = useState(false);
  const pour = typed === null ? { value: value.pourMl, error: undefined } : readPour(typed, unit);
  const pourMl = pour.value ?? value.pourMl;
  const dateError = eveningDayProblem(date);

  /** @param {number} next */
  function step(next) {
    setHeads(next);
    setTypedHeads(null);
  }
  function allowed() {
    setRefused(true);
    return !dateError && !pour.error && !names.error && !count?.error;
  }
  const done = () => onChange({ date: date || null, people, guestIds: names.remember(), pourMl });

  return (
    <Dialog
      title="The evening"
      actions={[{ label: 'Done', allowed, onPress: done }]}
      onClose={onClose}
    >
      <DateField
        label="Date"
        value={date}
        onChange={setDate}
        error={refused ? dateError : undefined}
      />
      <GuestNames names={names} onSameAsLast={step} />
      <Stepper
        label="People"
        min={headCount(1, names.guests)}
        max={FLIGHT_LIMITS.people.max}
        value={people}
        onChange={step}
        typing={{ value: typedHeads ?? String(people), onChangeText: setTypedHeads }}
        error={refused ? count?.error : undefined}
        hint={people > 1 ? 'With you. Guests who are named can give scores.' : undefined}
      />
      <Field
        label={`Pour size (${unit})`}
        inputMode="decimal"
        selectTextOnFocus
        value={typed ?? String(fromMl(value.pourMl, unit))}
        onChangeText={setTyped}
        hint={`That takes ${formatVolume(mlNeeded({ people, pourMl }), unit)} from each bottle.`}
        error={typed || refused ? pour.error : undefined}
      />
    </Dialog>
  );
}
