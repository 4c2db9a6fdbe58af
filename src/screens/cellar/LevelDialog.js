import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Field } from '../../components/forms/Field';
import { Slider } from '../../components/forms/Slider';
import { Stack } from '../../components/layout';
import { Dialog } from '../../components/overlays/Dialog';
import { readLevel } from '../../redux/bottles/fields';
import { levelSet } from '../../redux/bottles/kind';
import { shownLevel } from '../../redux/bottles/level';
import { together } from '../../redux/journal';

/**
 * Sets a bottle's level, by slider or by typing.
 * @param {object} props
 * @param {string} props.bottleId
 * @param {number} props.preset It keeps its fraction unless another figure is given.
 * @param {import('@reduxjs/toolkit').UnknownAction} [props.pour] The pour that leaves the preset.
 *   Only another figure is then a reading.
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {string} [props.message]
 * @param {string} [props.cancelLabel]
 */
export function LevelDialog({ bottleId, preset, pour, ...dialog }) {
  const dispatch = useDispatch();
  const [text, setText] = useState(String(shownLevel(preset)));
  const [refused, setRefused] = useState(false);
  const { value, error } = readLevel(text);
  const level = typeof value !== 'number' || value === shownLevel(preset) ? preset : value;
  function save() {
    const reading = pour && level === preset ? [] : [levelSet(bottleId, level)];
    dispatch(together(...(pour ? [pour] : []), ...reading));
  }

  const allowed = () => {
    setRefused(Boolean(error));
    return !error;
  };
  return (
    <Dialog {...dialog} actions={[{ label: 'Save level', allowed, onPress: save }]}>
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
