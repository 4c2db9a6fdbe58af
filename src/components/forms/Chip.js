import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { space, TOUCH, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/** @import { ReactNode } from 'react' */

/** The gap between chips, as a share of the narrowest row. */
const GAP_PCT = 3.2;

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {string} [props.name] For screen readers, where the label says too little.
 * @param {'button' | 'checkbox' | 'radio' | 'tab'} [props.role]
 * @param {boolean} [props.selected]
 * @param {number} [props.perRow] Shares a wrapping row evenly, unless its text needs more.
 * @param {ReactNode} [props.before] Lines the content up at the start, as in a list.
 * @param {ReactNode} [props.after]
 */
export function Chip({
  label,
  name,
  role = 'button',
  selected = false,
  perRow,
  before,
  after,
  onPress,
}) {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      onPress={() => onPress()}
      style={[
        styles.chip,
        perRow ? { flexGrow: 1, minWidth: `${(100 + GAP_PCT) / perRow - GAP_PCT}%` } : null,
        Boolean(before) && styles.start,
        selected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.rim },
      ]}
    >
      {before}
      <Text variant="label" tone={selected ? 'onAccent' : 'ink'}>
        {label}
      </Text>
      {after}
    </Touchable>
  );
}

/**
 * One of a few options, each a single tap away.
 * @template {string | number} T
 * @param {object} props
 * @param {string} props.label
 * @param {readonly T[]} props.options
 * @param {T | null} props.value
 * @param {(value: T) => void} props.onChange
 * @param {(value: T) => string} [props.titleOf]
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {object} [props.wanted]
 */
export function Choice({ label, options, value, onChange, titleOf = String, hint, error, wanted }) {
  const perRow = typeof options[0] === 'number' ? options.length : Math.min(3, options.length);
  return (
    <FieldFrame label={hint ? `${label}: ${hint}` : label} error={error} wanted={wanted}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            perRow={perRow}
            label={titleOf(option)}
            name={typeof option === 'number' ? `${label} ${option}` : undefined}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: TOUCH / 2,
    borderWidth: 1.5,
  },

  start: { justifyContent: 'flex-start', paddingLeft: space.sm },
});
