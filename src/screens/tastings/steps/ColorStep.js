import { useState } from 'react';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Columns, Row } from '../../../components/layout';
import { selectOwnTerms, termsIn } from '../../../redux/features/vocabulary/bank';
import { useAppSelector } from '../../../redux/hooks';
import { shadeOf } from '../../../redux/whisky/terms/descriptors';
import { namesIn, withNameFirst, withoutTerm } from '../../../redux/whisky/terms/phrases';
import { Swatch } from '../../shared/tastings/Swatch';

/** @param {import('./steps').StepProps} props */
export function ColorStep({ form: { values, change, textProps } }) {
  const colors = termsIn('color', useAppSelector(selectOwnTerms));
  const names = colors.map(({ term }) => term);
  const { color } = values;
  const named = namesIn(color, names);
  // A swatch replaces only what a swatch wrote. In a text from before, that is a lone name in front.
  const [written, setWritten] = useState(
    named.length === 1 && color.startsWith(named[0]) ? named[0] : null,
  );
  if (written && !named.includes(written)) setWritten(null);

  /** @param {string} name */
  function pick(name) {
    const typed = written ? withoutTerm(color, written) : color;
    change({ color: name === written ? typed : withNameFirst(typed, name) });
    setWritten(named.includes(name) ? null : name);
  }

  return (
    <Columns>
      <Row wrap role="radiogroup" aria-label="Swatches">
        {names.map((name) => {
          const shade = shadeOf(name);
          return (
            <Chip
              key={name}
              perRow={2}
              role="radio"
              label={name}
              selected={name === named[0]}
              before={shade && <Swatch shade={shade} />}
              onPress={() => pick(name)}
            />
          );
        })}
      </Row>
      <Field label="Color" placeholder="Or in your own words" {...textProps('color')} />
    </Columns>
  );
}
