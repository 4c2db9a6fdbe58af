import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors, usePaint } from './theme';
import { Touchable } from './Touchable';

/** @import { Icon } from './icons' */
/** @import { Tone } from './theme' */

export const BUTTON_HEIGHT = 50;

/** @satisfies {Record<string, {fill?: Tone, tone: Tone}>} */
const VARIANTS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentSoft', tone: 'accent' },
  quiet: { fill: undefined, tone: 'accent' },
  danger: { fill: 'badSoft', tone: 'bad' },
  quietDanger: { fill: undefined, tone: 'bad' },
};

/**
 * @typedef {object} ButtonProps
 * @property {string} label
 * @property {() => void} onPress
 * @property {string} [about] Tells a screen reader which of several like buttons this is.
 * @property {keyof typeof VARIANTS} [variant]
 * @property {Icon} [icon]
 * @property {boolean} [grow]
 * @property {boolean} [disabled]
 * @property {boolean} [busy] Its work is under way, so it spins and takes no press.
 * @property {boolean} [instant] Counts every tap, however quick, as a stepper must.
 */

/** @param {ButtonProps} props */
export function Button({
  label,
  about,
  variant = 'primary',
  icon: Glyph,
  grow,
  onPress,
  disabled,
  busy,
  instant,
}) {
  const colors = useColors();
  const paint = usePaint();
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={about ? `${label}: ${about}` : label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      disabled={disabled}
      instant={instant}
      style={[styles.button, fill ? paint.fill[fill] : styles.quiet, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        Glyph && <Glyph size={20} color={colors[tone]} style={styles.glyph} />
      )}
      <Text variant="strong" tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'instant'> & {icon: Icon, filled?: boolean}} props */
export function IconButton({ label, icon: Glyph, filled, onPress, disabled, instant }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      instant={instant}
      style={[styles.icon, filled && [styles.filled, { backgroundColor: colors.accentSoft }]]}
    >
      <Glyph size={22} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  quiet: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  glyph: { flexShrink: 0 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  filled: { width: 56, height: 56, borderRadius: radius.round },
});
