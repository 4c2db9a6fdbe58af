import { StyleSheet, View } from 'react-native';
import { radius, usePaint } from '../theme';

/**
 * How full a bottle is. The figure always stands beside it, so screen readers skip the bar.
 * @param {{percent: number, low?: boolean, height?: number}} props
 */
export function LevelBar({ percent, low, height }) {
  const { fill } = usePaint();
  return (
    <View aria-hidden style={[styles.track, fill.line, height ? { height } : null]}>
      <View style={[styles.level, low ? fill.bad : fill.spirit, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexGrow: 1, minWidth: 40, height: 6, borderRadius: radius.round },
  level: { borderRadius: radius.round },
});
