import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Columns, Row } from '../../../components/layout';
import { COLORS, shadeOf } from '../../../redux/vocabulary/descriptors';
import { Swatch } from '../Swatch';

/** @param {import('./steps').StepProps} props */
export function ColorStep({ form: { values, change, textProps } }) {
  const picked = shadeOf(values.color);
  return (
    <Columns>
      <Row wrap role="radiogroup" aria-label="Swatches">
        {Object.entries(COLORS).map(([name, shade]) => (
          <Chip
            key={name}
            perRow={2}
            role="radio"
            label={name}
            selected={shade === picked}
            before={<Swatch shade={shade} />}
            onPress={() => change({ color: shade === picked ? '' : name })}
          />
        ))}
      </Row>
      <Field label="Color" placeholder="Or in your own words" {...textProps('color')} />
    </Columns>
  );
}
