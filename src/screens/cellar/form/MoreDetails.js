import { Disclosure } from '../../../components/Disclosure';
import { CheckRow } from '../../../components/forms/CheckRow';
import { Field } from '../../../components/forms/Field';
import { Columns, Heading, Stack } from '../../../components/layout';
import { joinFacts } from '../../../redux/common/text';
import { detailsInWords, isFolded } from '../../../redux/features/cellar/formSummary';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { bottleNoun } from '../../../redux/records/kinds/bottles';
import { LabelFields } from './LabelFields';
import { StockFields } from './StockFields';

/**
 * The fields that a name fills or that most people skip. Folded away, it shows what they hold.
 * @param {{form: import('./useBottleForm').Form,
 *   start: import('../../../redux/features/cellar/formStart').FormStart}} props
 */
export function MoreDetails({ form, start }) {
  const unit = useAppSelector(selectUnit);
  const { values, change, errorOf, textProps } = form;
  const { original } = start;
  const names = /** @type {(keyof typeof values)[]} */ (Object.keys(values));
  return (
    <Disclosure
      title="More details"
      note={joinFacts(...detailsInWords(values, original, unit))}
      forceOpen={names.filter(isFolded).some(errorOf)}
    >
      <Columns>
        <LabelFields form={form} owned={original.owned} />
        <Stack gap="lg">
          <Heading>Your {bottleNoun(original)}</Heading>
          {original.owned && <StockFields form={form} start={start} unit={unit} />}
          <Field label="Notes" multiline {...textProps('notes')} />
          <CheckRow
            label="Favorite"
            checked={values.favorite}
            onToggle={() => change({ favorite: !values.favorite })}
          />
        </Stack>
      </Columns>
    </Disclosure>
  );
}
