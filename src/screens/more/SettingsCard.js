import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { Card } from '../../components/layout';
import { VOLUME_UNITS } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import { readLowLevel, selectSettings, settingsChanged } from '../../redux/settings/slice';

export function SettingsCard() {
  const dispatch = useDispatch();
  const { volumeUnit, lowLevelPct } = useAppSelector(selectSettings);
  const [typing, setTyping] = useState(/** @type {{text: string, before: number} | null} */ (null));
  const error = typing ? readLowLevel(typing.text).error : undefined;

  /** @param {string} text */
  function typeLowLevel(text) {
    // "150" passes through "15" on its way to being refused, and must not leave that behind.
    const before = typing?.before ?? lowLevelPct;
    setTyping({ text, before });
    dispatch(settingsChanged({ lowLevelPct: readLowLevel(text).value ?? before }));
  }

  return (
    <Card title="Settings" gap="lg">
      <Choice
        label="Volume unit"
        options={VOLUME_UNITS}
        value={volumeUnit}
        onChange={(unit) => dispatch(settingsChanged({ volumeUnit: unit }))}
      />
      <Field
        label="Low level (%)"
        hint={`The cellar marks open bottles under ${lowLevelPct}% as low.`}
        error={error && `${error} It stays at ${lowLevelPct}%.`}
        inputMode="numeric"
        selectTextOnFocus
        value={typing?.text ?? String(lowLevelPct)}
        onChangeText={typeLowLevel}
        onBlur={() => !error && setTyping(null)}
      />
    </Card>
  );
}
