import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../layout';
import { Text } from '../Text';
import { space, TOUCH, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { SERIES_LOOKS } from './series';

/**
 * The line and marker of a chart's series, by its position.
 * @param {{index: number, off?: boolean}} props
 */
function SeriesMark({ index, off }) {
  const { tone, dash, marker } = SERIES_LOOKS[index];
  const color = useColors()[off ? 'outline' : tone];
  return (
    <Svg aria-hidden width={36} height={12} style={styles.mark}>
      <Path d="M0 6H36" stroke={color} strokeWidth={2} strokeDasharray={dash} />
      <Path d={`M18 6${marker}`} fill={color} />
    </Svg>
  );
}

/**
 * Names a chart's series, and switches each off and on.
 * @param {{names: string[], off: number[], onToggle: (index: number) => void}} props
 */
export function Legend({ names, off, onToggle }) {
  const colors = useColors();
  return (
    <Row wrap gap="xs" style={styles.legend}>
      {names.map((name, index) => {
        const hidden = off.includes(index);
        return (
          <Touchable
            key={index}
            instant
            role="checkbox"
            aria-label={`Show ${name}`}
            aria-checked={!hidden}
            onPress={() => onToggle(index)}
            style={[styles.entry, { borderColor: colors.line }]}
          >
            <SeriesMark index={index} off={hidden} />
            <Text
              variant={hidden ? 'small' : 'label'}
              tone={hidden ? 'muted' : 'ink'}
              style={hidden && styles.off}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderRadius: TOUCH / 2,
  },
  mark: { flexShrink: 0 },
  off: { textDecorationLine: 'line-through' },
});
