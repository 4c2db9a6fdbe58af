import { Chip, Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Columns, Row, Stack } from '../../components/layout';
import { findRecord, newId } from '../../redux/common/collections';
import { capitalize } from '../../redux/common/text';
import { formToTerm, selectOwnTerms, termSchema } from '../../redux/features/vocabulary/bank';
import { useInitialSelector } from '../../redux/hooks';
import { WHEEL_AXES } from '../../redux/records/kinds/tastings';
import { TERM_CATEGORIES, terms } from '../../redux/records/kinds/terms';
import { RecordFormScreen } from '../shared/RecordFormScreen';
import { useRecordForm } from '../shared/useRecordForm';

/** @param {import('../../navigation/routes').ScreenProps<'TermForm'>} props */
export function TermFormScreen({ route: { params } }) {
  const { id, isNew, initial, schema } = useInitialSelector((state) => {
    const own = selectOwnTerms(state);
    const original = 'id' in params ? findRecord(own, params.id) : undefined;
    return {
      id: original?.id ?? newId(),
      isNew: !original,
      initial: formToTerm(original ?? { term: '', category: 'nose', axis: null, ...params }),
      schema: termSchema(own.filter((other) => other !== original)),
    };
  });
  const { values, change, textProps, frame } = useRecordForm(
    terms,
    { id, isNew, initial },
    schema,
    formToTerm,
  );

  return (
    <RecordFormScreen frame={frame} name={`“${initial.term}”`}>
      <Columns>
        <Stack gap="lg">
          <Field
            label="Term"
            hint={isNew ? undefined : 'Notes that have it stay as you wrote them.'}
            autoCapitalize="none"
            autoFocus={!initial.term}
            onSubmitEditing={frame.submit}
            {...textProps('term')}
          />
          <FieldFrame label="Category">
            <Row wrap gap="xs" role="radiogroup" aria-label="Category">
              {TERM_CATEGORIES.map((category) => (
                <Chip
                  key={category}
                  role="radio"
                  perRow={TERM_CATEGORIES.length}
                  label={capitalize(category)}
                  selected={category === values.category}
                  onPress={() => change({ category })}
                />
              ))}
            </Row>
          </FieldFrame>
        </Stack>
        {values.category !== 'color' && (
          <Choice
            label="Wheel axis"
            hint="optional"
            options={WHEEL_AXES}
            titleOf={capitalize}
            value={values.axis}
            onChange={(axis) => change({ axis: axis === values.axis ? null : axis })}
          />
        )}
      </Columns>
    </RecordFormScreen>
  );
}
