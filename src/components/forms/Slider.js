import NativeSlider from '@react-native-community/slider';
import { TOUCH, useColors } from '../theme';

/**
 * Picks a whole number from 0 to `max`.
 * @typedef {{label: string, value: number, max: number, onChange: (value: number) => void}} SliderProps
 */

/** @param {SliderProps} props */
export function Slider({ label, value, max, onChange }) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max, now: value }}
      value={value}
      minimumValue={0}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: TOUCH }}
    />
  );
}
