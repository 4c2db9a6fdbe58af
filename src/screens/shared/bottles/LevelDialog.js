import { useState } from 'react';
import { Field } from '../../../components/forms/Field';
import { Slider } from '../../../components/forms/Slider';
import { Stack } from '../../../components/layout';
import { Dialog } from '../../../components/overlays/Dialog';
import { shownLevel } from '../../../redux/records/kinds/bottleLevel';
import { readLevel } from '../../../redux/whisky/fields';

/**
 * Asks for a bottle's level, by slider or by typing.
 * @param {object} props
 * @param {number} props.preset It keeps its fraction unless another figure is given.
 * @param {(levelPct: number) => void} props.onSave
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {string} [props.message]
 * @param {string} [props.cancelLabel]
 */
export function LevelDialog({ preset, onSave, ...dialog }) {
  const [text, setText] = useState(String(shownLevel(preset)));
  const [refused, setRefused] = useState(false);
  const { value, error } = readLevel(text);
  const level = typeof value !== 'number' || value === shownLevel(preset) ? preset : value;
  const allowed = () => {
    setRefused(Boolean(error));
    return !error;
  };
  return (
    <Dialog {...dialog} actions={[{ label: 'Save level', allowed, onPress: () => onSave(level) }]}>
      <Stack gap="xs">
        <Field
          label="Level (%)"
          large
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={setText}
          error={text || refused ? error : undefined}
        />
        <Slider
          label="Slide to the level"
          value={shownLevel(level)}
          max={100}
          onChange={(next) => setText(String(next))}
        />
      </Stack>
    </Dialog>
  );
}
