import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { Dial } from '../../../components/forms/Dial';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { MinusIcon, PlusIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { space, type, useColors } from '../../../components/theme';
import { formatDay } from '../../../redux/common/dates';
import { LINE_LIMIT } from '../../../redux/common/shapes';
import { readRating } from '../../../redux/features/tastings/form';
import {
  rangeOf,
  selectTastingsOfWhisky,
  tastingBefore,
  USUAL_RANGES,
} from '../../../redux/features/tastings/rating';
import { useInitialSelector } from '../../../redux/hooks';
import { TASTING_LIMITS } from '../../../redux/records/kinds/tastings';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

const LABEL = 'Rating (0–100)';

/** Hardly any rating is lower, and over the whole scale a point would be too fine for a finger. */
const DIAL_FROM = 50;

/**
 * With the two steppers, these reach the usual ratings in three taps and without the keyboard.
 * @param {{rating: number | null, onPick: (rating: number) => void}} props
 */
function Ranges({ rating, onPick }) {
  // In halves, so that a narrow screen gets two even rows.
  const halves = [USUAL_RANGES.slice(0, 3), USUAL_RANGES.slice(3)];
  return (
    <Row wrap gap="xs">
      {halves.map((ranges) => (
        <Row key={ranges[0].from} wrap gap="xs" style={styles.half}>
          {ranges.map((range) => (
            <Stack key={range.from} style={styles.range}>
              <Chip
                label={String(range.from)}
                name={`${range.from} points`}
                selected={rating !== null && rangeOf(rating) === range}
                onPress={() => onPick(range.from)}
              />
              <Text variant="small" tone="muted" center style={styles.caption}>
                {range.word}
              </Text>
            </Stack>
          ))}
        </Row>
      ))}
    </Row>
  );
}

/** @param {{dram: Bottle, noteId: string, day: string}} props */
function LastTime({ dram, noteId, day }) {
  const tastings = useInitialSelector((state) => selectTastingsOfWhisky(state, dram));
  const last = tastingBefore(tastings, noteId, day);
  if (!last) return null;
  return (
    <Text variant="label" tone="accent" center>
      {`Last time: ${last.rating}${last.date ? `, ${formatDay(last.date)}` : ''}`}
    </Text>
  );
}

/**
 * @param {object} props
 * @param {{rating: string, date: string}} props.values
 * @param {(text: string) => void} props.onChange
 * @param {string} props.noteId
 * @param {Bottle | null} props.dram Null in a blind round.
 * @param {string} [props.error]
 * @param {object} [props.wanted]
 * @param {() => void} [props.onBlur]
 */
export function RatingPicker({ values, onChange, noteId, dram, error, wanted, onBlur }) {
  const colors = useColors();
  const rating = readRating(values.rating).value ?? null;
  const set = (/** @type {number} */ points) => onChange(String(points));
  const { max } = TASTING_LIMITS.rating;
  return (
    <Stack>
      <FieldFrame label={LABEL} error={error} wanted={wanted}>
        <Dial value={rating} min={DIAL_FROM} max={max} onChange={set}>
          <TextInput
            aria-label={LABEL}
            aria-invalid={Boolean(error)}
            accessibilityHint={error}
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            allowFontScaling={false}
            maxLength={LINE_LIMIT}
            placeholder="?"
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            value={values.rating}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[
              styles.number,
              { color: colors.ink, borderColor: error ? colors.bad : colors.outline },
            ]}
          />
        </Dial>
        <Row style={styles.verdict}>
          <IconButton
            label="One point less"
            icon={MinusIcon}
            filled
            instant
            disabled={!rating}
            onPress={() => set(Number(rating) - 1)}
          />
          <Stack grow>
            {rating === null ? (
              <Text variant="small" tone="muted" center>
                Slide, tap or type
              </Text>
            ) : (
              <LiveText variant="title" center>
                {rangeOf(rating).word}
              </LiveText>
            )}
          </Stack>
          <IconButton
            label="One point more"
            icon={PlusIcon}
            filled
            instant
            disabled={rating === null || rating === max}
            onPress={() => set(Number(rating) + 1)}
          />
        </Row>
      </FieldFrame>
      <Ranges rating={rating} onPick={set} />
      {/* Only once this rating is given, so that the last one does not lead it. */}
      <View style={styles.lastTime}>
        {dram && rating !== null && <LastTime dram={dram} noteId={noteId} day={values.date} />}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 124,
    height: 76,
    padding: 0,
    borderBottomWidth: 1,
    fontFamily: type.display.fontFamily,
    fontSize: 54,
    textAlign: 'center',
  },
  verdict: { alignSelf: 'center', width: '100%', maxWidth: 360 },
  // Its room is kept, or a dialog would grow and move the dial under the finger.
  lastTime: { minHeight: type.label.lineHeight, marginVertical: -space.xs },
  half: { flexGrow: 1, maxWidth: '100%' },
  range: { flexGrow: 1, minWidth: 50, gap: 2 },
  caption: { fontSize: 13, lineHeight: 18 },
});
