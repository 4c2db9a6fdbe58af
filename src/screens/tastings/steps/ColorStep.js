import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Columns, Row } from '../../../components/layout';
import { selectOwnTerms, termsIn } from '../../../redux/features/vocabulary/bank';
import { useAppSelector } from '../../../redux/hooks';
import { shadeOf } from '../../../redux/whisky/terms/descriptors';
import { chooseOne, hasPhrase, phrasesOf } from '../../../redux/whisky/terms/phrases';
import { Swatch } from '../../shared/tastings/Swatch';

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
