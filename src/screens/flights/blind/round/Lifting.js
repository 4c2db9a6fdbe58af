import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/forms/Chip';
import { FieldFrame } from '../../../../components/forms/FieldFrame';
import { EyeIcon } from '../../../../components/icons';
import { Columns, Row, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { listWords } from '../../../../redux/common/text';
import { numberEntered } from '../../../../redux/features/blind/steps';
import { isShared } from '../../../../redux/features/planner/pour';
import { useAppDispatch } from '../../../../redux/hooks';
import { lettersOf } from '../../../../redux/whisky/flights';
import { TableScores } from '../../parts/TableScores';
import { RevealDialog } from './RevealDialog';
import { RoundFrame } from './RoundFrame';

/**
 * On one's own, with the guesses locked: the number under each glass. No bottle is named here.
 * @param {import('./RoundFrame').StageProps} props
 */
export function Lifting({ flight }) {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const [refusal, setRefusal] = useState(/** @type {{glass: number} | null} */ (null));
  const numbers = flight.round.key.map((index) => (index === null ? null : index + 1));
  const letters = lettersOf(numbers.length);

  const vessel = isShared(flight) ? 'jug' : 'glass';

  function ask() {
    const glass = numbers.indexOf(null);
    if (glass < 0) setAsking(true);
    else setRefusal({ glass });
  }

  return (
    <RoundFrame
      flight={flight}
      footer={<Button label="Reveal" icon={EyeIcon} grow onPress={ask} />}
    >
      <Columns>
        <Stack gap="sm">
          <Text variant="title" role="heading">
            {`Lift each ${vessel}`}
          </Text>
          <Text tone="muted">
            {`The guesses are locked. Enter the number under each ${vessel}. If you slip, tap the right one.`}
          </Text>
          <TableScores flight={flight} />
        </Stack>
        <Stack>
          {letters.map((letter, glass) => (
            <FieldFrame
              key={letter}
              label={`Under glass ${letter}`}
              error={refusal && numbers[glass] === null ? 'Enter this glass’s number.' : undefined}
              wanted={refusal?.glass === glass ? refusal : undefined}
            >
              <Row gap="xs" role="radiogroup" aria-label={`Under glass ${letter}`}>
                {letters.map((_, index) => (
                  <Stack key={index} grow>
                    <Chip
                      role="radio"
                      label={String(index + 1)}
                      name={`Under glass ${letter} ${index + 1}`}
                      selected={numbers[glass] === index + 1}
                      onPress={() => dispatch(numberEntered(flight, glass, index))}
                    />
                  </Stack>
                ))}
              </Row>
            </FieldFrame>
          ))}
        </Stack>
      </Columns>
      {asking && (
        <RevealDialog
          flight={flight}
          message={`${listWords(letters.map((letter, glass) => `${letter} is ${numbers[glass]}`))}. After the reveal, no number can be changed.`}
          cancelLabel="Check again"
          onClose={() => setAsking(false)}
        />
      )}
    </RoundFrame>
  );
}
