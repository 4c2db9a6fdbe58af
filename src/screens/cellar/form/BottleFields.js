import { CheckRow } from '../../../components/forms/CheckRow';
import { Choice } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Columns, Pair, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { SPIRIT_TYPES } from '../../../redux/whisky/label';
import { NameSuggestion } from '../../shared/bottles/NameSuggestion';
import { PeatChoice } from '../../shared/bottles/PeatChoice';
import { SuggestField } from '../../shared/bottles/SuggestField';
import { CollectorFields } from './CollectorFields';
import { StockFields } from './StockFields';

/**
 * @param {object} props
 * @param {import('./useBottleForm').Form} props.form
 * @param {import('../../../redux/records/kinds/bottles').Bottle} props.original
 * @param {import('../../../redux/common/volume').VolumeUnit} props.unit
 * @param {import('react').ReactNode} props.photo
 */
export function BottleFields({ form, original, unit, photo }) {
  const { values, change, textProps } = form;
  const { owned } = original;
  return (
    <Columns>
      <Stack gap="lg">
        <Stack gap="sm">
          <Field label="Name" autoCapitalize="words" {...textProps('name')} />
          <NameSuggestion values={values} onAccept={change} />
        </Stack>
        <Pair>
          <Field label="ABV (%)" inputMode="decimal" {...textProps('abv')} />
          <Field
            label="Age (years)"
            placeholder={owned ? 'NAS' : undefined}
            inputMode="numeric"
            {...textProps('ageYears')}
          />
        </Pair>
        <Field label="Distillery" autoCapitalize="words" {...textProps('distillery')} />
        <SuggestField
          label="Region"
          source="region"
          autoCapitalize="words"
          {...textProps('region')}
        />
        <SuggestField label="Cask" source="caskType" {...textProps('caskType')} />
        <PeatChoice value={values.peatLevel} onChange={(peatLevel) => change({ peatLevel })} />
        <Choice
          label="Spirit"
          options={SPIRIT_TYPES}
          titleOf={capitalize}
          value={values.spiritType}
          onChange={(spiritType) => change({ spiritType })}
        />
      </Stack>
      <Stack gap="lg">
        {owned && <StockFields form={form} original={original} unit={unit} />}
        {photo}
        <Field label="Notes" multiline {...textProps('notes')} />
        <CheckRow
          label="Favorite"
          checked={values.favorite}
          onToggle={() => change({ favorite: !values.favorite })}
        />
        <CollectorFields form={form} owned={owned} />
      </Stack>
    </Columns>
  );
}
