import { CheckRow } from '../../components/forms/CheckRow';
import { Choice } from '../../components/forms/Chip';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { Columns, Pair, Stack } from '../../components/layout';
import { PEAT_NAMES, SPIRIT_TYPES, STATUSES } from '../../redux/bottles/kind';
import { stockOf, formWithOpeningDay, formWithStatus } from '../../redux/bottles/form';
import { capitalize } from '../../redux/common/text';
import { SuggestField } from './SuggestField';

/** @import { BottleForm } from '../../redux/bottles/form' */

const PEAT_LEVELS = [...PEAT_NAMES.keys()];

/**
 * @param {object} props
 * @param {ReturnType<typeof import('../shared/useForm').useForm<BottleForm>>} props.form
 * @param {import('../../redux/bottles/kind').Bottle} props.original
 * @param {import('../../redux/common/volume').VolumeUnit} props.unit
 */
export function BottleFields({ form: { values, change, textProps, errorOf }, original, unit }) {
  const stock = stockOf(values);
  return (
    <Columns>
      <Stack gap="lg">
        <Field label="Name" autoCapitalize="words" {...textProps('name')} />
        <Pair>
          <Field label="ABV (%)" inputMode="decimal" {...textProps('abv')} />
          <Field
            label="Age (years)"
            placeholder="NAS"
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
        <Choice
          label="Peat"
          hint={values.peatLevel === null ? 'unknown' : PEAT_NAMES[values.peatLevel]}
          options={PEAT_LEVELS}
          value={values.peatLevel}
          onChange={(peatLevel) => change({ peatLevel })}
        />
      </Stack>
      <Stack gap="lg">
        <Choice
          label="Spirit"
          options={SPIRIT_TYPES}
          titleOf={capitalize}
          value={values.spiritType}
          onChange={(spiritType) => change({ spiritType })}
        />
        <Choice
          label="Status"
          options={STATUSES}
          titleOf={capitalize}
          value={stock.status}
          onChange={(status) => change(formWithStatus(values, status, original))}
        />
        <Pair>
          <Field label={`Volume (${unit})`} inputMode="decimal" {...textProps('volume')} />
          <Field
            label="Level (%)"
            inputMode="numeric"
            selectTextOnFocus
            {...textProps('levelPct')}
          />
        </Pair>
        <DateField
          label="Opened on"
          value={values.openedAt ?? stock.openedAt ?? ''}
          error={errorOf('openedAt')}
          onChange={(day) => change(formWithOpeningDay(values, day))}
        />
        <Field label="Notes" multiline {...textProps('notes')} />
        <CheckRow
          label="Favorite"
          checked={values.favorite}
          onToggle={() => change({ favorite: !values.favorite })}
        />
      </Stack>
    </Columns>
  );
}
