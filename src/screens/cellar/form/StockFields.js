import { CheckRow } from '../../../components/forms/CheckRow';
import { Choice } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Pair, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { readSize, sampleToggled } from '../../../redux/features/cellar/form';
import {
  openingDayOf,
  openingDayPicked,
  statusOf,
  statusTapped,
} from '../../../redux/features/cellar/stockForm';
import { STATUSES } from '../../../redux/whisky/label';
import { Offers } from '../../shared/bottles/Offers';
import { SuggestField } from '../../shared/bottles/SuggestField';
import { OptionalDay } from './OptionalDay';

/**
 * What only an owned bottle has: how full it is, where it came from and where it stands.
 * @param {object} props
 * @param {import('./useBottleForm').Form} props.form
 * @param {import('../../../redux/features/cellar/formStart').FormStart} props.start
 * @param {import('../../../redux/common/volume').VolumeUnit} props.unit
 */
export function StockFields({ form, start: { original, stored }, unit }) {
  const { values, change, errorOf, problemProps, textProps } = form;
  const status = statusOf(values);
  const toggleSample = () =>
    change(stored?.owned ? { sample: !values.sample } : sampleToggled(values, original, unit));
  return (
    <>
      <Choice
        label="Status"
        options={STATUSES}
        titleOf={capitalize}
        value={status}
        onChange={(tapped) => change(statusTapped(values, tapped))}
      />
      <Stack gap="sm">
        <Pair>
          <Field label={`Volume (${unit})`} inputMode="decimal" {...textProps('volume')} />
          <Field
            label="Level (%)"
            inputMode="numeric"
            selectTextOnFocus
            {...textProps('levelPct')}
          />
        </Pair>
        {errorOf('volume') && (
          <Offers
            offers={readSize(values.volume, original, unit).offers}
            onPick={(volume) => change({ volume })}
          />
        )}
        <CheckRow label="Sample" checked={values.sample} onToggle={toggleSample} />
        {status === 'sealed' && (
          <CheckRow
            label="Keep sealed: never propose it for a flight"
            checked={values.keepSealed}
            onToggle={() => change({ keepSealed: !values.keepSealed })}
          />
        )}
      </Stack>
      <OptionalDay
        label="Bought on"
        {...problemProps('boughtOn')}
        value={values.boughtOn}
        onChange={(boughtOn) => change({ boughtOn })}
      />
      <OptionalDay
        label="Opened on"
        {...problemProps('openedAt')}
        value={openingDayOf(values)}
        onChange={(day) => change(openingDayPicked(values, day))}
      />
      <Field label="Currency" autoCapitalize="characters" {...textProps('currency')} />
      <SuggestField label="Location" source="location" {...textProps('location')} />
      <SuggestField
        label="From"
        source="cameFrom"
        placeholder="Who gave it to you"
        autoCapitalize="words"
        {...textProps('cameFrom')}
      />
    </>
  );
}
