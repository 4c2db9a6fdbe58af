import { Disclosure } from '../../../components/Disclosure';
import { Field } from '../../../components/forms/Field';
import { Pair, Stack } from '../../../components/layout';
import { formatDay, isDay } from '../../../redux/common/dates';
import { joinFacts } from '../../shared/joinFacts';
import { OptionalDay } from './OptionalDay';

const NAMES = /** @type {const} */ ([
  'bottler',
  'vintage',
  'price',
  'currency',
  'boughtOn',
  'location',
]);

/**
 * The fields that most people skip. Folded away, it still shows what they hold.
 * @param {{form: import('./useBottleForm').Form, owned: boolean}} props
 */
export function CollectorFields({ form, owned }) {
  const { values, change, errorOf, problemProps, textProps } = form;
  const { bottler, vintage, price, currency, boughtOn, location } = values;
  const given = joinFacts(
    bottler,
    vintage,
    owned && price && `${price} ${currency}`.trim(),
    owned && isDay(boughtOn) && formatDay(boughtOn),
    owned && location,
  );
  const offered = owned ? 'Bottler, vintage, price, day bought, location' : 'Bottler, vintage';
  return (
    <Disclosure title="More details" note={given || offered} forceOpen={NAMES.some(errorOf)}>
      <Stack gap="lg">
        <Field label="Bottler" autoCapitalize="words" {...textProps('bottler')} />
        <Field label="Vintage" {...textProps('vintage')} />
        {owned && (
          <>
            <Pair>
              <Field label="Price" inputMode="decimal" {...textProps('price')} />
              <Field label="Currency" autoCapitalize="characters" {...textProps('currency')} />
            </Pair>
            <OptionalDay
              label="Bought on"
              {...problemProps('boughtOn')}
              value={boughtOn}
              onChange={(day) => change({ boughtOn: day })}
            />
            <Field label="Location" {...textProps('location')} />
          </>
        )}
      </Stack>
    </Disclosure>
  );
}
