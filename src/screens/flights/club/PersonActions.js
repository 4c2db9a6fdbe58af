import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { MergeIcon, PencilIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
import { peopleJoined, personNameProblem } from '../../../redux/features/club/people';
import { useAppSelector } from '../../../redux/hooks';
import { people } from '../../../redux/records/kinds/people';
import { selectPeople } from '../../../redux/records/selectors/people';
import { DeleteButton } from '../../shared/DeleteButton';
import { useSave } from '../../shared/useSave';

/** @import { Person } from '../../../redux/records/kinds/people' */

/** @param {{person: Person}} props */
export function RenamePerson({ person }) {
  const save = useSave();
  const everyone = useAppSelector(selectPeople);
  const [name, setName] = useState(/** @type {string | null} */ (null));
  const error = name === null ? undefined : personNameProblem(name, person, everyone);
  const rename = () =>
    save(people.edited(person.id, { name: name?.trim() }), 'Renamed', { undo: true });
  return (
    <>
      <IconButton label="Rename" icon={PencilIcon} onPress={() => setName(person.name)} />
      {name !== null && (
        <Dialog
          title={`Rename ${person.name}`}
          actions={[{ label: 'Save', allowed: () => !error, onPress: rename }]}
          onClose={() => setName(null)}
        >
          <Field
            label="Name"
            autoCapitalize="words"
            selectTextOnFocus
            value={name}
            onChangeText={setName}
            error={error}
          />
        </Dialog>
      )}
    </>
  );
}

/** @param {{person: Person, onJoined: () => void}} props */
export function JoinPerson({ person, onJoined }) {
  const save = useSave();
  const others = useAppSelector(selectPeople).filter(({ id }) => id !== person.id);
  const [choosing, setChoosing] = useState(false);
  const [kept, setKept] = useState(/** @type {Person | null} */ (null));
  if (others.length === 0) return null;

  /** @param {Person} other */
  function join(other) {
    onJoined();
    void save(peopleJoined(person, other), `Joined with ${other.name}`, { undo: true });
  }
  return (
    <>
      <Button
        label="Join with a duplicate"
        variant="quiet"
        icon={MergeIcon}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title={`Who else is ${person.name}?`}
          actions={others.map((other) => ({
            label: other.name,
            variant: 'secondary',
            onPress: () => setKept(other),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
      {kept && (
        <Dialog
          title={`Join ${person.name} with ${kept.name}?`}
          message={`They become one person, ${kept.name}, with the evenings and scores of both. Where both scored one pour, the later score stands, and the other goes to Recently deleted.`}
          actions={[{ label: 'Join', onPress: () => join(kept) }]}
          onClose={() => setKept(null)}
        />
      )}
    </>
  );
}

/** @param {{person: Person, onDeleted: () => void}} props */
export function DeletePerson({ person, onDeleted }) {
  const save = useSave();
  function remove() {
    onDeleted();
    void save(people.deleted(person.id), `${person.name} deleted`, { undo: true });
  }
  return (
    <DeleteButton
      label="Delete person"
      question={`Delete ${person.name}?`}
      message="Their scores and guesses go too, and the results are worked out without them."
      answers={[{ label: 'Delete', onPress: remove }]}
    />
  );
}
