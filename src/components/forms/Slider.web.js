import { TOUCH, useColors } from '../theme';

/**
 * The browser's own slider. The library's web version can't be moved by keyboard.
 * @param {import('./Slider').SliderProps} props
 */
export function Slider({ label, value, max, onChange }) {
  const accentColor = useColors().accent;
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuenow={value}
      min={0}
      max={max}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ accentColor, height: TOUCH, width: '100%', margin: 0 }}
    />
  );
}
