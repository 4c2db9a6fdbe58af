import { Button } from '../../../components/Button';
import { Screen } from '../../../components/frames/Screen';
import { capitalize } from '../../../redux/common/text';
import { withStatedStrength } from '../../../redux/features/cellar/form';
import { formSaved } from '../../../redux/features/cellar/formStart';
import { bottleNoun } from '../../../redux/records/kinds/bottles';
import { DeleteBottles } from '../../shared/bottles/DeleteBottles';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { BottleFields } from './BottleFields';
import { useBottleForm } from './useBottleForm';

/** @param {import('../../../navigation/routes').ScreenProps<'BottleForm'>} props */
export function BottleFormScreen({ navigation, route }) {
  const save = useSave();
  const bottleForm = useBottleForm(route.params);
  const { form, start, units, matching, changed, photoBusy, discard } = bottleForm;
  const { leave, question } = useLeaveGuard(changed, discard);
  const { original, stored } = start;
  const isEdit = original === stored;
  const noun = bottleNoun(original);

  async function submit() {
    if (await form.firstProblem()) return;
    const done = isEdit ? `${capitalize(noun)} saved` : 'Bottle added to your cellar';
    const { agreed } = matching;
    const undo = Boolean(agreed.dram ?? agreed.wish);
    const values = withStatedStrength(form.values, start, units);
    void save(formSaved(values, start, units, agreed), done, { undo });
    leave();
  }
  const toCellar = () =>
    navigation.popTo('Tabs', { screen: 'CellarTab', params: { screen: 'Cellar', pop: true } });

  return (
    <Screen
      modal
      title={isEdit ? `Edit ${noun}` : 'New bottle'}
      onBack={navigation.goBack}
      footer={<Button label="Save" grow busy={photoBusy} onPress={submit} />}
    >
      <BottleFields bottleForm={bottleForm} />
      {isEdit && <DeleteBottles bottles={[original]} onDeleted={() => leave(toCellar)} />}
      {question}
    </Screen>
  );
}
