import { Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { Columns, Pair, Stack } from '../../components/layout';
import { findRecord, newId } from '../../redux/common/collections';
import { formToWish, wishSchema, wishToForm } from '../../redux/features/wishes/form';
import { selectWishes } from '../../redux/features/wishes/selectors';
import { useInitialSelector } from '../../redux/hooks';
import { wishes } from '../../redux/records/kinds/wishes';
import { NameSuggestion } from '../shared/bottles/NameSuggestion';
import { PeatChoice } from '../shared/bottles/PeatChoice';
import { StrengthField } from '../shared/bottles/StrengthField';
import { SuggestField } from '../shared/bottles/SuggestField';
import { useGuesses } from '../shared/bottles/useGuesses';
import { RecordFormScreen } from '../shared/RecordFormScreen';
import { useRecordForm } from '../shared/useRecordForm';
import { useStrengthUnit } from '../shared/useStrength';
import { PRIORITIES, priorityName } from './WishRow';

/** @param {import('../../navigation/routes').ScreenProps<'WishForm'>} props */
export function WishFormScreen({ route }) {
  const unit = useStrengthUnit();
  const start = useInitialSelector((state) => {
    const stored = findRecord(selectWishes(state), route.params?.id);
    const wish = stored ?? wishes.create({ id: newId() });
    return { id: wish.id, isNew: !stored, initial: wishToForm(wish, unit) };
  });
  const form = useRecordForm(wishes, start, wishSchema(unit), (typed) => formToWish(typed, unit));
  const { values, change, accept, textProps } = useGuesses(form);

  return (
    <RecordFormScreen frame={form.frame}>
      <Columns>
        <Stack gap="lg">
          <Field label="Name" autoCapitalize="words" {...textProps('name')} />
          <NameSuggestion values={values} onAccept={accept} />
          <Choice
            label="Priority"
            options={PRIORITIES.map(priorityName)}
            value={priorityName(values.priority)}
            onChange={(name) =>
              change({ priority: PRIORITIES.find((priority) => priorityName(priority) === name) })
            }
          />
          <Pair>
            <Field label="Estimated price" inputMode="decimal" {...textProps('estPrice')} />
            <Field label="Currency" autoCapitalize="characters" {...textProps('currency')} />
          </Pair>
          <Field label="Note" multiline {...textProps('note')} />
        </Stack>
        <Stack gap="lg">
          <Pair>
            <Field label="Distillery" autoCapitalize="words" {...textProps('distillery')} />
            <StrengthField {...textProps('abv')} />
          </Pair>
          <SuggestField
            label="Region"
            source="region"
            autoCapitalize="words"
            {...textProps('region')}
          />
          <SuggestField label="Cask" source="caskType" {...textProps('caskType')} />
          <PeatChoice value={values.peatLevel} onChange={(peatLevel) => change({ peatLevel })} />
        </Stack>
      </Columns>
    </RecordFormScreen>
  );
}
