import { Choice } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Heading, Pair, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { ageInWords, SPIRIT_TYPES } from '../../../redux/whisky/label';
import { canBePeated } from '../../../redux/whisky/spirits';
import { PeatChoice } from '../../shared/bottles/PeatChoice';
import { SuggestField } from '../../shared/bottles/SuggestField';

/**
 * What the label says beyond name, strength and cask.
 * @param {{form: import('./useBottleForm').Form, owned: boolean}} props
 */
export function LabelFields({ form: { values, change, textProps }, owned }) {
  return (
    <Stack gap="lg">
      <Heading>The label</Heading>
      <Choice
        label="Spirit"
        options={SPIRIT_TYPES}
        titleOf={capitalize}
        value={values.spiritType}
        onChange={(spiritType) => change({ spiritType })}
      />
      <SuggestField label="Style" source="style" bottle={values} {...textProps('style')} />
      <Pair>
        <Field label="Distillery" autoCapitalize="words" {...textProps('distillery')} />
        <Field
          label="Age (years)"
          placeholder={ageInWords({ ...values, ageYears: null, owned }) ?? undefined}
          inputMode="numeric"
          {...textProps('ageYears')}
        />
      </Pair>
      <SuggestField
        label="Region"
        source="region"
        bottle={values}
        autoCapitalize="words"
        {...textProps('region')}
      />
      {(canBePeated(values.spiritType) || Boolean(values.peatLevel)) && (
        <PeatChoice value={values.peatLevel} onChange={(peatLevel) => change({ peatLevel })} />
      )}
      <Pair>
        <Field label="Bottler" autoCapitalize="words" {...textProps('bottler')} />
        <Field label="Vintage" {...textProps('vintage')} />
      </Pair>
      <Field label="Batch or barrel" {...textProps('batch')} />
    </Stack>
  );
}
