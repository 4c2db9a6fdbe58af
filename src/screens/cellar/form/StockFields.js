import { CheckRow } from '../../../components/forms/CheckRow';
import { Chip, Choice } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Pair, Row, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { readSize } from '../../../redux/features/cellar/form';
import {
  openingDayOf,
  openingDayPicked,
  statusOf,
  statusTapped,
} from '../../../redux/features/cellar/stockForm';
import { STATUSES } from '../../../redux/whisky/label';
import { OptionalDay } from './OptionalDay';

/**
 * What only an owned bottle has: its status, size, level and opening day.
 * @param {object} props
 * @param {import('./useBottleForm').Form} props.form
 * @param {import('../../../redux/records/kinds/bottles').Bottle} props.original
 * @param {import('../../../redux/common/volume').VolumeUnit} props.unit
 */
export function StockFields({ form, original, unit }) {
  const { values, change, errorOf, problemProps, textProps } = form;
  const status = statusOf(values);
  const offers = errorOf('volume') ? readSize(values.volume, original, unit).offers : undefined;
  return (
    <>
      <Choice
        label="Status"
        options={STATUSES}
        titleOf={capitalize}
        value={status}
        onChange={(tapped) => change((current) => statusTapped(current, tapped))}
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
        {offers?.length ? (
          <Row wrap>
            {offers.map((volume) => (
              <Chip
                key={volume}
                label={`Use ${volume}`}
                instant={false}
                onPress={() => change({ volume })}
              />
            ))}
          </Row>
        ) : null}
      </Stack>
      <OptionalDay
        label="Opened on"
        {...problemProps('openedAt')}
        value={openingDayOf(values)}
        onChange={(day) => change((current) => openingDayPicked(current, day))}
      />
      {status === 'sealed' && (
        <CheckRow
          label="Keep sealed: never propose it for a flight"
          checked={values.keepSealed}
          onToggle={() => change({ keepSealed: !values.keepSealed })}
        />
      )}
    </>
  );
}
