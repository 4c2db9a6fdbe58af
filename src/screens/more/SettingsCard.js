import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { Card } from '../../components/layout';
import { formatVolume, fromMl, VOLUME_UNITS } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import {
  readLowLevel,
  readPour,
  selectSettings,
  settingsChanged,
} from '../../redux/records/journal/settings';

export function SettingsCard() {
  const dispatch = useDispatch();
  const { volumeUnit, lowLevelPct, pourMl } = useAppSelector(selectSettings);
  return (
    <Card title="Settings" gap="lg">
      <Choice
        label="Volume unit"
        options={VOLUME_UNITS}
        value={volumeUnit}
        onChange={(unit) => dispatch(settingsChanged({ volumeUnit: unit }))}
      />
      <NumberSetting
        key={volumeUnit}
        name="pourMl"
        label={`Usual pour (${volumeUnit})`}
        hint="A tasting offers to lower its bottle by this much."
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
 * @param {'pourMl' | 'lowLevelPct'} props.name
 * @param {string} props.label
 * @param {string} props.hint
 * @param {string} props.shown The stored value as the field shows it.
 * @param {string} props.described The same with its unit.
 * @param {(text: string) => import('../../redux/common/input/numbers').Reading} props.read
 */
function NumberSetting({ name, shown, described, read, ...field }) {
  const dispatch = useDispatch();
  const stored = useAppSelector((state) => selectSettings(state)[name]);
  const [typing, setTyping] = useState(/** @type {{text: string, before: number} | null} */ (null));
  const error = typing ? read(typing.text).error : undefined;

  /** @param {string} text */
  function type(text) {
    // "150" passes through "15" on its way to being refused, and must not leave that behind.
    const before = typing?.before ?? stored;
    setTyping({ text, before });
    dispatch(settingsChanged({ [name]: read(text).value ?? before }));
  }

  return (
    <Field
      {...field}
      error={error && `${error} It stays at ${described}.`}
      inputMode="decimal"
      selectTextOnFocus
      value={typing?.text ?? shown}
      onChangeText={type}
      onBlur={() => !error && setTyping(null)}
    />
  );
}
