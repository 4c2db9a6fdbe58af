import { useState } from 'react';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Row, Stack } from '../../../components/layout';
import { Dialog } from '../../../components/overlays/Dialog';
import { lineProblem } from '../../../redux/common/input/fields';
import { capitalize, fold } from '../../../redux/common/text';
import { fromMl } from '../../../redux/common/volume';
import { readAmount } from '../../../redux/features/cellar/pouring';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { findPerson } from '../../../redux/records/kinds/people';
import { selectPeople } from '../../../redux/records/selectors/people';

const MOST_PEOPLE = 6;

/**
 * Asks how much was poured, and for whom if not for the user.
 * @param {object} props
 * @param {import('../../../redux/records/kinds/bottles').Bottle} props.bottle
 * @param {number} props.usualMl
 * @param {string} [props.warning] Says that pouring will open the bottle.
 * @param {(ml: number, to: string) => void} props.onPour
 * @param {() => void} props.onClose
 */
export function PourDialog({ bottle, usualMl, warning, onPour, onClose }) {
  const unit = useAppSelector(selectUnit);
  const people = useAppSelector(selectPeople);
  const preset = String(fromMl(usualMl, unit));
  const [amount, setAmount] = useState(preset);
  const [typedName, setName] = useState('');
  const [refused, setRefused] = useState(false);

  // The preset is rounded for reading, and must not leave a drop behind.
  const { value, error } =
    amount === preset ? { value: usualMl, error: undefined } : readAmount(amount, unit, bottle);
  const nameError = lineProblem(typedName, 'The name');
  const name = findPerson(people, typedName)?.name ?? typedName.trim();
  const verb = name ? 'give' : 'pour';
  const offered = people.filter((person) => fold(person.name).startsWith(fold(typedName)));

  return (
    <Dialog
      title="Pour or give"
      message={warning}
      actions={[
        {
          label: warning ? `Open and ${verb}` : capitalize(verb),
          allowed() {
            setRefused(true);
            return !error && !nameError;
          },
          onPress: () => onPour(Number(value), name),
        },
      ]}
      onClose={onClose}
    >
      <Field
        label={`Amount (${unit})`}
        large
        inputMode="decimal"
        selectTextOnFocus
        value={amount}
        onChangeText={setAmount}
        error={refused ? error : undefined}
      />
      <Stack gap="sm">
        <Field
          label="Given to"
          placeholder="Nobody: it was for me"
          autoCapitalize="words"
          value={typedName}
          onChangeText={setName}
          error={nameError}
        />
        {offered.length > 0 && (
          <Row wrap>
            {offered.slice(0, MOST_PEOPLE).map((person) => (
              <Chip
                key={person.id}
                role="radio"
                label={person.name}
                selected={person.name === name}
                onPress={() => setName(person.name === name ? '' : person.name)}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Dialog>
  );
}
