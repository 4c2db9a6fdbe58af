import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip, Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TrashIcon } from '../../components/icons';
import { Columns, Row, Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { changedFields, findRecord, newId } from '../../redux/common/records';
import { capitalize } from '../../redux/common/text';
import { useAppStore } from '../../redux/hooks';
import { WHEEL_AXES } from '../../redux/tastings/kind';
import { formToTerm, selectOwnTerms, termSchema } from '../../redux/vocabulary/bank';
import { TERM_CATEGORIES, termAdded, termDeleted, termEdited } from '../../redux/vocabulary/kind';
import { isSame } from '../shared/isSame';
import { useForm } from '../shared/useForm';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useSave } from '../shared/useSave';

/** @param {import('../../navigation/routes').ScreenProps<'TermForm'>} props */
export function TermFormScreen({ navigation, route: { params } }) {
  const store = useAppStore();
  const saveAndSay = useSave();
  const [{ id, isEdit, first, schema }] = useState(() => {
    const own = selectOwnTerms(store.getState());
    const original = 'id' in params ? findRecord(own, params.id) : undefined;
    return {
      id: original?.id ?? newId(),
      isEdit: Boolean(original),
      first: formToTerm(original ?? { term: '', category: 'nose', axis: null, ...params }),
      schema: termSchema(own.filter((other) => other !== original)),
    };
  });
  const { values, change, textProps, firstProblem } = useForm(first, schema);
  const { leave, question } = useLeaveGuard(!isSame(values, first));

  async function save() {
    if (await firstProblem()) return;
    const fields = formToTerm(values);
    const action = isEdit
      ? termEdited(id, changedFields(first, fields))
      : termAdded({ id, ...fields });
    void saveAndSay(action, 'Term saved');
    leave();
  }
  function remove() {
    void saveAndSay(termDeleted(id), `“${first.term}” deleted`, { undo: true });
    leave();
  }

  return (
    <Screen
      modal
      title={isEdit ? 'Edit term' : 'New term'}
      onBack={navigation.goBack}
      footer={<Button label="Save" grow onPress={save} />}
    >
      <Columns>
        <Stack gap="lg">
          <Field
            label="Term"
            hint={isEdit ? 'Notes that have it stay as you wrote them.' : undefined}
            autoCapitalize="none"
            autoFocus={!first.term}
            onSubmitEditing={save}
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
      {isEdit && (
        <Button label="Delete term" kind="quietDanger" icon={TrashIcon} onPress={remove} />
      )}
      {question}
    </Screen>
  );
}
