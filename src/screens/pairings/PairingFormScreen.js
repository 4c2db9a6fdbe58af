import { useMemo } from 'react';
import { Chip, Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { Stars } from '../../components/forms/Stars';
import { Columns, Row, Stack } from '../../components/layout';
import { linkTo, NO_BOTTLE } from '../../redux/bottles/link';
import { selectBottle } from '../../redux/bottles/selectors';
import { findRecord, newId } from '../../redux/common/records';
import { capitalize } from '../../redux/common/text';
import { matchesWords, searchForm } from '../../redux/common/words';
import { useAppSelector, useInitialSelector } from '../../redux/hooks';
import { formToPairing, PAIRING_SCHEMA, pairingToForm } from '../../redux/pairings/form';
import { PAIRING_TYPES, pairings as pairingKind } from '../../redux/pairings/kind';
import { selectPairings, subjectsInUse } from '../../redux/pairings/selectors';
import { RecordFormScreen } from '../shared/RecordFormScreen';
import { useRecordForm } from '../shared/useRecordForm';
import { PairingBottle } from './PairingBottle';

const EXAMPLES = { food: 'Stilton', cigar: 'A robusto', music: 'A late-night record' };
const MOST_SUGGESTIONS = 6;

/** @param {import('../../navigation/routes').ScreenProps<'PairingForm'>} props */
export function PairingFormScreen({ route }) {
  const pairings = useAppSelector(selectPairings);
  const { id, isNew, initial } = useInitialSelector((state) => {
    const stored = findRecord(pairings, route.params?.id);
    const bottle = selectBottle(state, route.params?.bottleId);
    const initial = pairingToForm(stored ?? (bottle ? linkTo(bottle) : NO_BOTTLE));
    return { id: stored?.id ?? newId(), isNew: !stored, initial };
  });
  const { values, change, textProps, problemProps, frame } = useRecordForm(
    pairingKind,
    { id, isNew, initial },
    PAIRING_SCHEMA,
    formToPairing,
  );

  const earlier = useMemo(() => subjectsInUse(pairings, values.type), [pairings, values.type]);
  const matches = matchesWords(values.subject);
  const suggestions = earlier
    .filter((subject) => subject !== values.subject && matches(searchForm(subject)))
    .slice(0, MOST_SUGGESTIONS);

  return (
    <RecordFormScreen frame={frame}>
      <Columns>
        <Stack gap="lg">
          <PairingBottle link={values} onChange={change} {...problemProps('bottleNameSnapshot')} />
          <Choice
            label="Type"
            options={PAIRING_TYPES}
            titleOf={capitalize}
            value={values.type}
            onChange={(type) => change({ type })}
          />
          <Stack gap="sm">
            <Field label="Subject" placeholder={EXAMPLES[values.type]} {...textProps('subject')} />
            <Row wrap>
              {suggestions.map((subject) => (
                <Chip
                  key={subject}
                  label={subject}
                  name={`Use ${subject}`}
                  instant={false}
                  onPress={() => change({ subject })}
                />
              ))}
            </Row>
          </Stack>
        </Stack>
        <Stack gap="lg">
          <Stars
            label="Rating"
            value={values.rating}
            onChange={(rating) => change({ rating })}
            {...problemProps('rating')}
          />
          <Field label="Note" multiline {...textProps('note')} />
        </Stack>
      </Columns>
    </RecordFormScreen>
  );
}
