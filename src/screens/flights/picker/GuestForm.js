import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/forms/CheckRow';
import { Field } from '../../../components/forms/Field';
import { useGutter } from '../../../components/frames/Screen';
import { Card } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { lineProblem } from '../../../redux/common/input/fields';
import { capitalize, joinFacts, plural } from '../../../redux/common/text';
import { BLANK, suggestionFor } from '../../../redux/features/cellar/nameSuggestion';
import { newGuest } from '../../../redux/features/flights/guests';
import { isGuest } from '../../../redux/features/planner/pour';
import { readAbv } from '../../../redux/whisky/fields';
import { PEAT_NAMES } from '../../../redux/whisky/label';
import { findTwin } from '../../../redux/whisky/twins';
import { StrengthField } from '../../shared/bottles/StrengthField';
import { useStrengthUnit } from '../../shared/useStrength';

/** @import { Bottle, BottleWithAbv } from '../../../redux/records/kinds/bottles' */

/**
 * Asks for what a flight needs of a bottle: its ABV and, if it is a guest's new one, its name. It takes the
 * list's place, since that may be in a sheet, and one modal over another is unsafe on iOS.
 * @param {object} props
 * @param {Bottle | string} props.guest One whose ABV is unknown, or the start of a new name.
 * @param {Bottle[]} props.others A name that is among their tried drams makes no second one.
 * @param {(bottle: BottleWithAbv) => void} props.onAdd
 * @param {() => void} props.onClose
 */
export function GuestForm({ guest, others, onAdd, onClose }) {
  const gutter = useGutter();
  const unit = useStrengthUnit();
  const stored = typeof guest === 'string' ? undefined : guest;
  const [name, setName] = useState(typeof guest === 'string' ? guest : guest.name);
  const [typedAbv, setTypedAbv] = useState(/** @type {string | null} */ (null));
  const [withDetails, setWithDetails] = useState(false);
  const [from, setFrom] = useState('');
  const [refused, setRefused] = useState(false);

  const { abv: abvInName = '', ageYears, ...told } = suggestionFor({ ...BLANK, name }, unit);
  const abvText = typedAbv ?? abvInName;
  const abv = readAbv(abvText, unit, { required: true });
  const nameError = lineProblem(name, 'Name', 'Enter the name on the label.');
  const fromError = lineProblem(from, 'That name');
  const known = { ...told, ageYears: ageYears ? Number(ageYears) : null };
  const details = joinFacts(
    known.style ?? (known.spiritType && capitalize(known.spiritType)),
    known.distillery,
    known.region,
    known.ageYears !== null && plural(known.ageYears, 'year'),
    typeof known.peatLevel === 'number' && PEAT_NAMES[known.peatLevel],
  );

  function add() {
    if (nameError || abv.error || fromError) return setRefused(true);
    const label = { name: name.trim(), abv: Number(abv.value) };
    const same = stored ?? findTwin(others.filter(isGuest), label);
    const bottle = same
      ? { ...same, abv: label.abv }
      : newGuest({ ...(withDetails && known), ...label });
    onAdd({ ...bottle, ...(from.trim() && { broughtBy: from.trim() }) });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: gutter }}>
      <Card
        title={stored?.name ?? 'A guest’s bottle'}
        style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}
      >
        <Text tone="muted">
          {stored?.owned
            ? 'A flight needs its strength.'
            : 'It stays out of your cellar, and has no level.'}
        </Text>
        {!stored && (
          <Field
            label="Name"
            autoCapitalize="words"
            value={name}
            onChangeText={setName}
            error={refused ? nameError : undefined}
          />
        )}
        <StrengthField
          value={abvText}
          onChangeText={setTypedAbv}
          error={refused ? abv.error : undefined}
        />
        {details && !stored ? (
          <CheckRow
            label={`Use these details: ${details}`}
            checked={withDetails}
            onToggle={() => setWithDetails(!withDetails)}
          />
        ) : null}
        {!stored?.owned && (
          <Field
            label="Brought by"
            hint="Optional"
            autoCapitalize="words"
            value={from}
            onChangeText={setFrom}
            error={fromError}
          />
        )}
        <Button label="Add to the flight" onPress={add} />
        <Button label="Back to the list" variant="quiet" onPress={onClose} />
      </Card>
    </ScrollView>
  );
}
