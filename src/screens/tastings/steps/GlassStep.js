import { Choice } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Columns, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { GLASSWARE } from '../../../redux/records/kinds/tastings';

/** @param {import('./steps').StepProps} props */
export function GlassStep({ form: { values, change, textProps } }) {
  const unit = useAppSelector(selectUnit);
  // An unfinished note may be in a unit that has since been switched off.
  const measures = [...new Set(/** @type {const} */ (['drops', unit, values.waterMeasure]))];
  return (
    <Columns>
      <Choice
        label="Glassware"
        options={GLASSWARE}
        titleOf={capitalize}
        value={values.glassware}
        onChange={(glassware) =>
          change({ glassware: glassware === values.glassware ? null : glassware })
        }
      />
      <Stack gap="lg">
        <Field
          label={`Water added (${values.waterMeasure})`}
          placeholder="0 for none"
          inputMode="decimal"
          {...textProps('water')}
        />
        <Choice
          label="Measured in"
          options={measures}
          value={values.waterMeasure}
          onChange={(waterMeasure) => change({ waterMeasure })}
        />
      </Stack>
    </Columns>
  );
}
