import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { bottleSchema, bottleToForm, formToBottle } from '../../redux/bottles/form';
import { selectBottle } from '../../redux/bottles/selectors';
import { bottleAdded, bottleEdited, bottles } from '../../redux/bottles/kind';
import { changedFields, newId } from '../../redux/common/records';
import { useAppSelector } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { isSame } from '../shared/isSame';
import { useForm } from '../shared/useForm';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { BottleFields } from './BottleFields';
import { DeleteBottle } from './DeleteBottle';

/** @param {import('../../navigation/routes').ScreenProps<'BottleForm'>} props */
export function BottleFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const unit = useAppSelector(selectUnit);
  const stored = useAppSelector((state) => selectBottle(state, route.params?.id));
  // The id is fixed when the form opens, so a second tap on Save makes no second bottle.
  const [original] = useState(() => stored ?? bottles.create({ id: newId() }));
  const initial = useMemo(() => bottleToForm(original, unit), [original, unit]);
  const schema = useMemo(() => bottleSchema(original, unit), [original, unit]);
  const form = useForm(initial, schema);
  const { leave, question } = useLeaveGuard(!isSame(form.values, initial));

  async function save() {
    if (await form.firstProblem()) return;
    const { id } = original;
    const fields = formToBottle(form.values, original, unit);
    dispatch(
      route.params
        ? bottleEdited(id, changedFields(formToBottle(initial, original, unit), fields))
        : bottleAdded({ id, owned: true, ...fields }),
    );
    leave();
  }
  const toCellar = () =>
    navigation.popTo('Tabs', { screen: 'CellarTab', params: { screen: 'Cellar', pop: true } });

  return (
    <Screen
      modal
      title={route.params ? 'Edit bottle' : 'New bottle'}
      onBack={navigation.goBack}
      footer={<Button label="Save" grow onPress={save} />}
    >
      <BottleFields form={form} original={original} unit={unit} />
      {stored && <DeleteBottle bottle={stored} onDeleted={() => leave(toCellar)} />}
      {question}
    </Screen>
  );
}
