import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip, Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TrashIcon } from '../../components/icons';
import { Columns, Row, Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { findRecord, newId } from '../../redux/common/records';
import { capitalize } from '../../redux/common/text';
import { useAppStore } from '../../redux/hooks';
import { WHEEL_AXES } from '../../redux/tastings/kind';
import { formToTerm, selectOwnTerms, termSchema } from '../../redux/vocabulary/bank';
import { TERM_CATEGORIES, terms } from '../../redux/vocabulary/kind';
import { useRecordForm } from '../shared/useRecordForm';

/** @param {import('../../navigation/routes').ScreenProps<'TermForm'>} props */
export function TermFormScreen({ navigation, route: { params } }) {
  const store = useAppStore();
  const [{ id, isNew, initial, schema }] = useState(() => {
    const own = selectOwnTerms(store.getState());
    const original = 'id' in params ? findRecord(own, params.id) : undefined;
    return {
      id: original?.id ?? newId(),
      isNew: !original,
      initial: formToTerm(original ?? { term: '', category: 'nose', axis: null, ...params }),
      schema: termSchema(own.filter((other) => other !== original)),
    };
  });
  const { values, change, textProps, submit, remove, question } = useRecordForm(
    terms,
    { id, isNew, initial },
    schema,
    formToTerm,
  );

  return (
    <Screen
      modal
      title={isNew ? 'New term' : 'Edit term'}
      onBack={navigation.goBack}
      footer={<Button label="Save" grow onPress={submit} />}
    >
      <Columns>
        <Stack gap="lg">
          <Field
            label="Term"
            hint={isNew ? undefined : 'Notes that have it stay as you wrote them.'}
            autoCapitalize="none"
            autoFocus={!initial.term}
            onSubmitEditing={submit}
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
      {!isNew && (
        <Button
          label="Delete term"
          kind="quietDanger"
          icon={TrashIcon}
          onPress={() => remove(`“${initial.term}”`)}
        />
      )}
      {question}
    </Screen>
  );
}
