import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { MinusIcon, PlusIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { readRating } from '../../../redux/features/tastings/form';
import { TASTING_LIMITS } from '../../../redux/records/kinds/tastings';

/** With the two steppers, these reach the usual scores in three taps and without the keyboard. */
const MARKS = [
  [70, 75, 80],
  [85, 90, 95],
];

/** On a narrower phone, large steppers leave a dialog no room for three marks in a line. */
const LARGE_STEPPERS_FROM = 360;

/**
 * @param {{value: string, onChange: (text: string) => void, error?: string, wanted?: object,
 *   onBlur?: () => void}} props
 */
export function RatingPicker({ value, onChange, ...field }) {
  const roomy = useWindowDimensions().width >= LARGE_STEPPERS_FROM;
  const rating = readRating(value).value ?? null;
  const set = (/** @type {number} */ points) => onChange(String(points));
  return (
    <Stack>
      <Field
        label="Rating (0–100)"
        large
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        {...field}
      />
      <Row>
        <IconButton
          label="One point less"
          icon={MinusIcon}
          filled={roomy}
          instant
          disabled={!rating}
          onPress={() => set(Number(rating) - 1)}
        />
        <Stack gap="sm" grow>
          {MARKS.map((line) => (
            <Row key={line[0]} gap="xs" wrap>
              {line.map((mark) => (
                <Chip
                  key={mark}
                  label={String(mark)}
                  name={`${mark} points`}
                  perRow={line.length}
                  selected={mark === rating}
                  onPress={() => set(mark)}
                />
              ))}
            </Row>
          ))}
        </Stack>
        <IconButton
          label="One point more"
          icon={PlusIcon}
          filled={roomy}
          instant
          disabled={rating === null || rating === TASTING_LIMITS.rating.max}
          onPress={() => set(Number(rating) + 1)}
        />
      </Row>
    </Stack>
  );
}
