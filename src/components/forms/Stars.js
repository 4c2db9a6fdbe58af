import { StyleSheet, View } from 'react-native';
import { StarIcon } from '../icons';
import { useColors } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

const SCORES = [1, 2, 3, 4, 5];

/**
 * A score out of five. Without `onChange` it is small, and only shown.
 * @param {import('./FieldFrame').FieldFrameProps & {value: number | null,
 *   onChange?: (value: number) => void}} props
 */
export function Stars({ value, onChange, ...frame }) {
  const { accent, outline } = useColors();
  /** @type {(score: number, size: number) => import('react').ReactElement} */
  const star = (score, size) => {
    const lit = score <= (value ?? 0);
    return (
      <StarIcon
        key={score}
        size={size}
        color={lit ? accent : outline}
        fill={lit ? accent : 'none'}
      />
    );
  };

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${frame.label} ${value ? `${value} of 5` : 'not given'}`}
        style={styles.shown}
      >
        {SCORES.map((score) => star(score, 16))}
      </View>
    );
  }
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.row}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            instant
            role="radio"
            aria-label={`${frame.label} ${score} of 5`}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={styles.star}
          >
            {star(score, 30)}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  shown: { flexDirection: 'row', gap: 2 },
  row: { flexDirection: 'row' },
  star: { alignItems: 'center', justifyContent: 'center', width: 48, height: 48 },
});
