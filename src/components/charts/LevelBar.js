import { View } from 'react-native';
import { useColors } from '../theme';

/**
 * How full a bottle is. The figure always stands beside it, so screen readers skip the bar.
 * @param {{percent: number, low?: boolean, height?: number}} props
 */
export function LevelBar({ percent, low, height = 6 }) {
  const colors = useColors();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View aria-hidden style={[shape, { flexGrow: 1, minWidth: 48, backgroundColor: colors.line }]}>
      <View
        style={[shape, { width: `${percent}%`, backgroundColor: low ? colors.bad : colors.spirit }]}
      />
    </View>
  );
}
