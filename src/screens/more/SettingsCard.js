import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { Card, Stack } from '../../components/layout';
import { formatVolume, fromMl, VOLUME_UNITS } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import {
  DEFAULT_SETTINGS,
  readLowLevel,
  readPour,
  selectSettings,
  settingsChanged,
} from '../../redux/records/journal/settings';
import { readBottleVolume } from '../../redux/whisky/fields';
import { STRENGTH_UNITS } from '../../redux/whisky/label';
import { Offers } from '../shared/bottles/Offers';

const STRENGTH_TITLES = { abv: 'ABV', proof: 'US proof' };

export function SettingsCard() {
  const dispatch = useDispatch();
  const { volumeUnit, strengthUnit, bottleMl, lowLevelPct, pourMl } =
    useAppSelector(selectSettings);
  return (
    <Card title="Settings" gap="lg">
      <Choice
        label="Volume unit"
        options={VOLUME_UNITS}
        value={volumeUnit}
        onChange={(unit) => dispatch(settingsChanged({ volumeUnit: unit }))}
      />
      <Choice
        label="Strength"
        options={STRENGTH_UNITS}
        titleOf={(unit) => STRENGTH_TITLES[unit]}
        value={strengthUnit}
        onChange={(unit) => dispatch(settingsChanged({ strengthUnit: unit }))}
      />
      <NumberSetting
        key={`bottle in ${volumeUnit}`}
        name="bottleMl"
        label={`Usual bottle size (${volumeUnit})`}
        shown={String(fromMl(bottleMl, volumeUnit))}
        described={formatVolume(bottleMl, volumeUnit)}
        read={(text) => readBottleVolume(text, volumeUnit)}
        // Those who pour in ounces mostly buy 750 ml, and no label tells them what that is.
        offers={volumeUnit === 'oz' && bottleMl === DEFAULT_SETTINGS.bottleMl ? ['750 ml'] : []}
      />
      <NumberSetting
        key={`pour in ${volumeUnit}`}
        name="pourMl"
        label={`Usual pour (${volumeUnit})`}
        shown={String(fromMl(pourMl, volumeUnit))}
        described={formatVolume(pourMl, volumeUnit)}
        read={(text) => readPour(text, volumeUnit)}
      />
      <NumberSetting
        name="lowLevelPct"
        label="Low level (%)"
        hint={`The cellar marks open bottles under ${lowLevelPct}% as low.`}
        shown={String(lowLevelPct)}
        described={`${lowLevelPct}%`}
        read={readLowLevel}
      />
    </Card>
  );
}

/**
 * A number that is stored as it is typed.
 * @param {object} props
 * @param {'bottleMl' | 'pourMl' | 'lowLevelPct'} props.name
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} props.shown The stored value as the field shows it.
 * @param {string} props.described The same with its unit.
 * @param {(text: string) => import('../../redux/common/input/numbers').Reading} props.read
 * @param {string[]} [props.offers] Values to take with one tap.
 */
function NumberSetting({ name, shown, described, read, offers, ...field }) {
  const dispatch = useDispatch();
  const stored = useAppSelector((state) => selectSettings(state)[name]);
  const [typing, setTyping] = useState(/** @type {{text: string, before: number} | null} */ (null));
  const typed = typing ? read(typing.text) : undefined;
  const error = typed?.error;

  /** @param {string} text */
  function type(text) {
    // "150" passes through "15" on its way to being refused, and must not leave that behind.
    const before = typing?.before ?? stored;
    setTyping({ text, before });
    dispatch(settingsChanged({ [name]: read(text).value ?? before }));
  }

  /** @param {string} text */
  function pick(text) {
    type(text);
    setTyping(null);
  }

  return (
    <Stack gap="sm">
      <Field
        {...field}
        error={error && `${error} It stays at ${described}.`}
        inputMode="decimal"
        selectTextOnFocus
        value={typing?.text ?? shown}
        onChangeText={type}
        onBlur={() => !error && setTyping(null)}
      />
      <Offers offers={error ? typed?.offers : offers} onPick={pick} />
    </Stack>
  );
}
