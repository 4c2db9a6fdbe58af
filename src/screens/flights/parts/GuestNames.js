import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { RepeatIcon } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { byName, findRecord } from '../../../redux/common/collections';
import { NOTE_LIMIT } from '../../../redux/common/shapes';
import {
  guestsProblem,
  newPeopleAdded,
  selectLastEvening,
  withNames,
} from '../../../redux/features/flights/company';
import { useAppDispatch, useAppSelector, useInitialSelector } from '../../../redux/hooks';
import { batchActions } from '../../../redux/records/journal/journal';
import {
  selectGuests,
  selectPeople,
  selectSeatedIds,
} from '../../../redux/records/selectors/people';

/** @import { Person } from '../../../redux/records/kinds/people' */

/** Of more remembered people than this, only last time's are shown until the rest are asked for. */
const NAMES_AT_FIRST = 12;

/**
 * An evening's guests while they are being chosen. A name counts as soon as it is typed.
 * @param {string[]} guestIds
 * @param {string} [flightId] If the evening is stored already.
 */
export function useGuestNames(guestIds, flightId) {
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectPeople);
  const { seatedIds, last } = useInitialSelector((state) => {
    const evening = selectLastEvening(state, flightId);
    return {
      seatedIds: flightId ? selectSeatedIds(state, flightId) : [],
      last: evening && { people: evening.people, guests: selectGuests(state, evening) },
    };
  });
  const [ticked, setTicked] = useState(() =>
    known.filter(({ id }) => guestIds.includes(id) || seatedIds.includes(id)),
  );
  const [typed, setTyped] = useState('');
  const guests = withNames(ticked, typed, known);

  return {
    guests,
    error: guestsProblem(guests),
    last,
    known,
    ticked,
    seatedIds,
    typed,
    setTyped,
    setTicked,

    /** Stores the people who are new, and gives every guest's id. */
    remember() {
      dispatch(batchActions(...newPeopleAdded(guests, known)));
      return guests
        .slice()
        .sort(byName)
        .map(({ id }) => id);
    },
  };
}

/**
 * Remembered names to tick, and a field for new ones.
 * @param {{names: ReturnType<typeof useGuestNames>, onSameAsLast?: (people: number) => void}} props
 */
export function GuestNames({ names, onSameAsLast }) {
  const { guests, error, last, known, ticked, seatedIds, typed, setTyped, setTicked } = names;
  const [showAll, setShowAll] = useState(known.length <= NAMES_AT_FIRST);
  const [first] = useState(ticked);
  const [held, setHeld] = useState(/** @type {Person | null} */ (null));
  const likely = [...first, ...ticked, ...(last?.guests ?? [])];
  const offered = [
    ...known.filter(({ id }) => showAll || findRecord(likely, id)),
    ...ticked.filter(({ id }) => !findRecord(known, id)),
  ];

  /** @param {Person} person */
  function toggle(person) {
    const isSeated = seatedIds.includes(person.id);
    setHeld(isSeated ? person : null);
    if (isSeated) return;
    const others = ticked.filter(({ id }) => id !== person.id);
    setTicked(others.length < ticked.length ? others : [...ticked, person]);
  }

  function takeTyped() {
    if (error) return;
    setTicked(guests);
    setTyped('');
  }

  return (
    <>
      {last && first.length === 0 && last.guests.some(({ id }) => !findRecord(ticked, id)) && (
        <Button
          label="Same as last time"
          variant="secondary"
          icon={RepeatIcon}
          onPress={() => {
            setTicked([...last.guests, ...ticked.filter(({ id }) => !findRecord(last.guests, id))]);
            onSameAsLast?.(last.people);
          }}
        />
      )}
      {known.length + ticked.length > 0 && (
        <FieldFrame
          label="Guests"
          error={held ? `${held.name} has scored or guessed, and so stays.` : undefined}
        >
          <Row wrap>
            {offered.map((person) => (
              <Chip
                key={person.id}
                role="checkbox"
                label={person.name}
                selected={Boolean(findRecord(ticked, person.id))}
                onPress={() => toggle(person)}
              />
            ))}
            {known.some(({ id }) => !findRecord(offered, id)) && (
              <Button label="More names" variant="quiet" onPress={() => setShowAll(true)} />
            )}
          </Row>
        </FieldFrame>
      )}
      <Field
        label="Add guests"
        placeholder="Names, with commas between"
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        limit={NOTE_LIMIT}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={takeTyped}
        error={error}
      />
    </>
  );
}
