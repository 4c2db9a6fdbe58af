import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Columns, Row } from '../../../components/layout';
import { useAppSelector } from '../../../redux/hooks';
import { selectOwnTerms, termsIn } from '../../../redux/vocabulary/bank';
import { shadeOf } from '../../../redux/vocabulary/descriptors';
import { chooseOne, hasPhrase, phrasesOf } from '../../../redux/vocabulary/phrases';
import { Swatch } from '../Swatch';

/** @param {import('./steps').StepProps} props */
export function ColorStep({ form: { values, change, textProps } }) {
  const colors = termsIn('color', useAppSelector(selectOwnTerms));
  const names = colors.map(({ term }) => term);
  const phrases = phrasesOf(values.color);
  const picked = names.find((name) => hasPhrase(phrases, name));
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
              selected={name === picked}
              before={shade && <Swatch shade={shade} />}
              onPress={() => change({ color: chooseOne(values.color, name, names) })}
            />
          );
        })}
      </Row>
      <Field label="Color" placeholder="Or in your own words" {...textProps('color')} />
    </Columns>
  );
}
