import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { contourPath } from '../../../../components/Contours';
import { LiveText } from '../../../../components/LiveText';
import { Text } from '../../../../components/Text';
import { radius, space, useColors, useIsDark, usePaint } from '../../../../components/theme';

const MARK = 64;
const HILL_SIZE = 520;
const HILL = contourPath([46, 64, 86, 112, 142, 176, 214]);

const TONES = /** @type {const} */ ({
  light: { ground: 'accent', ink: 'onAccent' },
  dark: { ground: 'accentSoft', ink: 'ink' },
});

/**
 * News for the whole table, large enough to be read across it: a mark on a summit, and a few words.
 * @param {{mark: import('react').ReactNode, title: string, text?: string}} props
 */
export function Banner({ mark, title, text }) {
  const colors = useColors();
  const { fill } = usePaint();
  // In a dark room, so large a patch of the accent would dazzle.
  const { ground, ink } = useIsDark() ? TONES.dark : TONES.light;
  const half = HILL_SIZE / 2;
  return (
    <View style={[styles.banner, fill[ground]]}>
      <View aria-hidden style={styles.hill}>
        <Svg
          width={HILL_SIZE}
          height={HILL_SIZE}
          viewBox={`${-half} ${-half} ${HILL_SIZE} ${HILL_SIZE}`}
        >
          <Path d={HILL} fill="none" stroke={colors[ink]} strokeOpacity={0.16} strokeWidth={1.25} />
        </Svg>
      </View>
      <View style={[styles.mark, fill.onAccent]}>{mark}</View>
      <LiveText variant="title" tone={ink} role="heading" aria-level={2} center>
        {title}
      </LiveText>
      {text ? (
        <Text tone={ink} center>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  hill: {
    position: 'absolute',
    top: space.xl + (MARK - HILL_SIZE) / 2,
    left: '50%',
    marginLeft: -HILL_SIZE / 2,
  },
  mark: {
    minWidth: MARK,
    minHeight: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.round,
  },
});
