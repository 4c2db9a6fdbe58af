import { Chip } from '../../../components/forms/Chip';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { Columns, Row, Stack } from '../../../components/layout';
import { fold } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { selectRecentPlaces } from '../../../redux/records/selectors/tastings';
import { RatingPicker } from '../parts/RatingPicker';

/** @param {import('./steps').StepProps} props */
export function RatingStep({ form: { values, change, textProps, dateProps }, noteId, dram }) {
  const { value, onChangeText, ...rating } = textProps('rating');
  const typed = fold(values.place);
  // Only those that carry on from what is typed, so that a chip never replaces other words.
  const recent = useAppSelector(selectRecentPlaces);
  const isRecent = recent.some((place) => fold(place) === typed);
  const places = isRecent ? recent : recent.filter((place) => fold(place).includes(typed));
  return (
    <Columns>
      <RatingPicker
        {...rating}
        values={values}
        noteId={noteId}
        dram={dram}
        onChange={onChangeText}
      />
      <Stack gap="lg">
        <Field label="Comment" placeholder="Your verdict" multiline {...textProps('comment')} />
        <Stack gap="sm">
          <Field label="Place" autoCapitalize="words" {...textProps('place')} />
          {places.length > 0 && (
            <Row wrap role="radiogroup" aria-label="Recent places">
              {places.map((place) => (
                <Chip
                  key={place}
                  role="radio"
                  label={place}
                  selected={fold(place) === typed}
                  onPress={() => change({ place: fold(place) === typed ? '' : place })}
                />
              ))}
            </Row>
          )}
        </Stack>
        <DateField label="Tasted on" {...dateProps('date')} />
      </Stack>
    </Columns>
  );
}
