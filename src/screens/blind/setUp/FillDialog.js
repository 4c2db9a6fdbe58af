import { useState } from 'react';
import { Field } from '../../../components/forms/Field';
import { Dialog } from '../../../components/overlays/Dialog';
import { unknownsOf } from '../../../redux/blind/questions';
import { readCask } from '../../../redux/bottles/casks';
import { readAge } from '../../../redux/bottles/fields';
import { changedFields } from '../../../redux/common/records';
import { lineProblem } from '../../../redux/input/fields';
import { SuggestField } from '../../cellar/SuggestField';

/** @import { Bottle } from '../../../redux/bottles/kind' */

/** @typedef {Partial<Pick<Bottle, 'region' | 'caskType' | 'ageYears'>>} Fill */

const NO_FAMILY = 'To be scored, it must say what the cask held, such as bourbon or sherry.';

/**
 * Asks for the facts of a bottle that a round could not score.
 * @param {{bottle: Bottle, onSave: (fill: Fill) => void, onClose: () => void}} props
 */
export function FillDialog({ bottle, onSave, onClose }) {
  const unknown = unknownsOf(bottle).map(({ id }) => id);
  const [region, setRegion] = useState('');
  const [cask, setCask] = useState(bottle.caskType ?? '');
  const [typedAge, setTypedAge] = useState('');
  const [refused, setRefused] = useState(false);
  const age = readAge(typedAge);
  const regionError = lineProblem(region, 'Region');
  const caskError = lineProblem(cask, 'Cask type');

  function allowed() {
    setRefused(true);
    return !regionError && !caskError && !age.error;
  }
  const save = () =>
    onSave(
      changedFields(bottle, {
        region: region.trim() || bottle.region,
        caskType: cask.trim() || bottle.caskType,
        ageYears: age.value ?? bottle.ageYears,
      }),
    );

  return (
    <Dialog
      title={bottle.name}
      actions={[{ label: 'Done', allowed, onPress: save }]}
      onClose={onClose}
    >
      {unknown.includes('region') && (
        <SuggestField
          label="Region"
          source="region"
          autoCapitalize="words"
          value={region}
          onChangeText={setRegion}
          error={regionError}
        />
      )}
      {unknown.includes('cask') && (
        <SuggestField
          label="Cask type"
          source="caskType"
          value={cask}
          onChangeText={setCask}
          hint={cask && !caskError && !readCask(cask).families.length ? NO_FAMILY : undefined}
          error={caskError}
        />
      )}
      {unknown.includes('age') && (
        <Field
          label="Age (years)"
          inputMode="numeric"
          value={typedAge}
          onChangeText={setTypedAge}
          hint="A guest’s bottle without an age is not scored on it."
          error={refused ? age.error : undefined}
        />
      )}
    </Dialog>
  );
}
