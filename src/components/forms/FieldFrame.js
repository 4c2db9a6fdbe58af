import { StyleSheet, View } from 'react-native';
import { LiveText } from '../LiveText';
import { useScrollIntoView } from '../scrolling';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';

/** @import { ReactNode } from 'react' */

/**
 * @typedef {object} FieldFrameProps
 * @property {string} label
 * @property {string} [hint]
 * @property {string} [error]
 * @property {object} [wanted] Each new object brings the field into view, as does mounting with one.
 */

/**
 * A field's label above it, and its error or hint below.
 * @param {FieldFrameProps & {children: ReactNode}} props
 */
export function FieldFrame({ label, hint, error, wanted, children }) {
  const frame = useScrollIntoView(wanted);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <LiveText variant="label" tone="bad" role="alert">
          {error}
        </LiveText>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * The style of the box in which a value is entered.
 * @param {string} [error]
 */
export function useFieldBox(error) {
  const { surface, outline, bad } = useColors();
  return { ...box, backgroundColor: surface, borderColor: error ? bad : outline };
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });

const box = {
  minHeight: 50,
  paddingHorizontal: space.md,
  borderRadius: radius.field,
  borderWidth: 1,
};
