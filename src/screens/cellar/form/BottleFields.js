import { Field } from '../../../components/forms/Field';
import { Columns, Pair, Stack } from '../../../components/layout';
import { readPrice } from '../../../redux/common/input/prices';
import { NameSuggestion } from '../../shared/bottles/NameSuggestion';
import { Offers } from '../../shared/bottles/Offers';
import { StrengthField } from '../../shared/bottles/StrengthField';
import { SuggestField } from '../../shared/bottles/SuggestField';
import { PhotoField } from '../../shared/photos/PhotoField';
import { MatchNotices } from './MatchNotices';
import { MoreDetails } from './MoreDetails';

/** For a journal's first price. Later ones start in the currency that most bottles have. */
const CURRENCIES = ['€', '£', '$'];

/**
 * First what no name tells, and then the rest, folded away.
 * @param {{bottleForm: ReturnType<typeof import('./useBottleForm').useBottleForm>}} props
 */
export function BottleFields({ bottleForm: { form, start, matching, photoProps } }) {
  const { values, change, accept, textProps } = form;
  const currency = readPrice(values.price).currency ?? values.currency.trim();
  return (
    <>
      <Columns>
        <Stack gap="lg">
          <Stack gap="sm">
            <Field
              label="Name"
              placeholder="Such as Lagavulin 16 43%"
              hint={start.wish && !start.original.name ? `For “${start.wish.name}”` : undefined}
              autoCapitalize="words"
              {...textProps('name')}
            />
            <NameSuggestion values={values} onAccept={accept} />
            <MatchNotices {...matching} />
          </Stack>
          <Pair>
            <StrengthField {...textProps('abv')} />
            {start.original.owned && (
              <Field
                label={currency ? `Price (${currency})` : 'Price'}
                inputMode="decimal"
                {...textProps('price')}
              />
            )}
          </Pair>
          {values.price && !currency ? (
            <Offers offers={CURRENCIES} onPick={(sign) => change({ currency: sign })} />
          ) : null}
        </Stack>
        <Stack gap="lg">
          <SuggestField label="Cask" source="caskType" bottle={values} {...textProps('caskType')} />
          <PhotoField {...photoProps} />
        </Stack>
      </Columns>
      <MoreDetails form={form} start={start} />
    </>
  );
}
