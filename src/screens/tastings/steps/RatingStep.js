import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { MinusIcon, PlusIcon } from '../../../components/icons';
import { Columns, Row, Stack } from '../../../components/layout';
import { readRating } from '../../../redux/tastings/form';

/** With the two steppers, these reach the usual scores in three taps and without the keyboard. */
const MARKS = [70, 75, 80, 85, 90, 95];

/** @param {import('./steps').StepProps} props */
export function RatingStep({ form: { values, change, textProps, errorOf } }) {
  const rating = readRating(values.rating).value ?? null;
  const set = (/** @type {number} */ value) => change({ rating: String(value) });
  return (
    <Columns>
      <Stack>
        <Field
          label="Rating (0–100)"
          large
          inputMode="numeric"
          selectTextOnFocus
          {...textProps('rating')}
        />
        <Row>
          <IconButton
            label="One point less"
            icon={MinusIcon}
            filled
            disabled={!rating}
            onPress={() => set(Number(rating) - 1)}
          />
          <Stack gap="sm" grow>
            {[MARKS.slice(0, 3), MARKS.slice(3)].map((line) => (
              <Row key={line[0]} gap="xs" wrap>
                {line.map((mark) => (
                  <Chip
                    key={mark}
                    label={String(mark)}
                    name={`${mark} points`}
                    perRow={3}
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
            filled
            disabled={rating === null || rating === 100}
            onPress={() => set(Number(rating) + 1)}
          />
        </Row>
      </Stack>
      <DateField
        label="Tasted on"
        value={values.date}
        error={errorOf('date')}
        onChange={(date) => change({ date })}
      />
    </Columns>
  );
}
