import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Field } from '../../../../components/forms/Field';
import { Card, Row, Stack } from '../../../../components/layout';
import { Dialog } from '../../../../components/overlays/Dialog';
import { Text } from '../../../../components/Text';
import { byName, changedFields } from '../../../../redux/common/collections';
import { lineProblem } from '../../../../redux/common/input/fields';
import { capitalize, listWords } from '../../../../redux/common/text';
import { unknownsOf } from '../../../../redux/records/round/questions';
import { readCask } from '../../../../redux/whisky/casks';
import { distinctNames } from '../../../../redux/whisky/distinctNames';
import { readAge } from '../../../../redux/whisky/fields';
import { SuggestField } from '../../../shared/bottles/SuggestField';
import { useStrengthUnit } from '../../../shared/useStrength';
import { Shortage } from './Shortage';

/** @import { Bottle, BottleWithAbv } from '../../../../redux/records/kinds/bottles' */

/** @typedef {Partial<Pick<Bottle, 'region' | 'caskType' | 'ageYears'>>} Fill */

const NO_FAMILY = 'To be scored, it must say what the cask held, such as bourbon or sherry.';

/**
 * Asks for the facts of a bottle that a round could not score.
 * @param {{bottle: Bottle, onSave: (fill: Fill) => void, onClose: () => void}} props
 */
function FillDialog({ bottle, onSave, onClose }) {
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
          hint="Left empty, the age is not scored."
          error={refused ? age.error : undefined}
        />
      )}
    </Dialog>
  );
}

/**
 * The lineup in name order, with an offer to fill in whatever could not be scored.
 * @param {object} props
 * @param {BottleWithAbv[]} props.bottles
 * @param {BottleWithAbv[]} props.leftOut
 * @param {import('../../../../redux/features/planner/pour').Serving} props.serving
 * @param {(id: string, fill: Fill) => void} props.onFill
 */
export function ChosenBottles({ bottles, leftOut, serving, onFill }) {
  const [filling, setFilling] = useState(/** @type {BottleWithAbv | null} */ (null));
  const nameOf = distinctNames([...bottles, ...leftOut], useStrengthUnit());
  if (bottles.length + leftOut.length === 0) return null;
  return (
    <Card>
      {bottles
        .slice()
        .sort(byName)
        .map((bottle) => {
          const unknown = unknownsOf(bottle).map(({ id }) => id);
          return (
            <Row key={bottle.id} wrap spread>
              <Stack gap="xs" style={{ flexGrow: 1, flexBasis: '70%' }}>
                <Text variant="strong">{nameOf(bottle)}</Text>
                <Shortage pour={bottle} serving={serving} />
                {unknown.length > 0 && (
                  <Text variant="small" tone="warn">
                    {`${capitalize(listWords(unknown))} unknown, so not scored`}
                  </Text>
                )}
              </Stack>
              {unknown.length > 0 && (
                <Button
                  label="Fill in"
                  about={nameOf(bottle)}
                  variant="secondary"
                  onPress={() => setFilling(bottle)}
                />
              )}
            </Row>
          );
        })}
      {leftOut.map((bottle) => (
        <Shortage
          key={bottle.id}
          pour={bottle}
          serving={serving}
          lead={`${nameOf(bottle)} is left out`}
        />
      ))}
      {filling && (
        <FillDialog
          bottle={filling}
          onSave={(fill) => onFill(filling.id, fill)}
          onClose={() => setFilling(null)}
        />
      )}
    </Card>
  );
}
