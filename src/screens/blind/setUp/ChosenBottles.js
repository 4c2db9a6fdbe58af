import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { unknownsOf } from '../../../redux/blind/questions';
import { byName } from '../../../redux/bottles/byName';
import { capitalize, listWords } from '../../../redux/common/text';
import { mayNotPourFor } from '../../../redux/planner/pour';
import { stockOf } from '../../flights/pourFacts';
import { FillDialog } from './FillDialog';

/** @import { OwnedBottle } from '../../../redux/bottles/kind' */

/**
 * The lineup in name order, with an offer to fill in whatever could not be scored.
 * @param {object} props
 * @param {OwnedBottle[]} props.bottles
 * @param {import('../../../redux/planner/pour').Serving} props.serving
 * @param {(id: string, fill: import('./FillDialog').Fill) => void} props.onFill
 */
export function ChosenBottles({ bottles, serving, onFill }) {
  const [filling, setFilling] = useState(/** @type {OwnedBottle | null} */ (null));
  if (bottles.length === 0) return null;
  const mayNotPour = mayNotPourFor(serving);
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
                <Text variant="strong">{bottle.name}</Text>
                {mayNotPour(bottle) && (
                  <Text variant="small" tone="warn">{`May not pour: ${stockOf(bottle)}`}</Text>
                )}
                {unknown.length > 0 && (
                  <Text variant="small" tone="warn">
                    {`${capitalize(listWords(unknown))} unknown, so not scored`}
                  </Text>
                )}
              </Stack>
              {unknown.length > 0 && (
                <Button
                  label="Fill in"
                  about={bottle.name}
                  kind="secondary"
                  onPress={() => setFilling(bottle)}
                />
              )}
            </Row>
          );
        })}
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
