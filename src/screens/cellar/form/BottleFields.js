import { Field } from '../../../components/forms/Field';
import { Columns, Pair, Stack } from '../../../components/layout';
import { readPrice } from '../../../redux/common/input/prices';
import { NameSuggestion } from '../../shared/bottles/NameSuggestion';
import { StrengthField } from '../../shared/bottles/StrengthField';
import { SuggestField } from '../../shared/bottles/SuggestField';
import { PhotoField } from '../../shared/photos/PhotoField';
import { MatchNotices } from './MatchNotices';
import { MoreDetails } from './MoreDetails';

/**
 * First what no name tells, and then the rest, folded away.
 * @param {{bottleForm: ReturnType<typeof import('./useBottleForm').useBottleForm>}} props
 */
export function BottleFields({ bottleForm: { form, start, matching, photoProps } }) {
  const { values, accept, textProps } = form;
  const currency = readPrice(values.price).currency ?? values.currency.trim();
  return (
    <>
      <Columns>
        <Stack gap="lg">
          <Stack gap="sm">
            <Field
              label="Name"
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
