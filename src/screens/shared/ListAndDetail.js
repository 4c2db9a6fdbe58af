import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pane } from '../../components/layout';
import { usePaint } from '../../components/theme';

/** @import { ReactNode } from 'react' */

/** The tab rail, a list as wide as the narrowest phone, and a little more for the detail. */
const LEAST_WIDTH = 760;

/** Whether the window has room for {@link ListAndDetail}. */
export const useHasRoomForDetail = () => useWindowDimensions().width >= LEAST_WIDTH;

/**
 * A list with its chosen record beside it, each laid out as on a phone.
 * @param {{list: ReactNode, detail: ReactNode}} props
 */
export function ListAndDetail({ list, detail }) {
  const { fill } = usePaint();
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <Pane>{list}</Pane>
      </View>
      <View style={[styles.rule, fill.line]} />
      <Pane>{detail}</Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', minWidth: 320, maxWidth: 460 },
  rule: { width: 1 },
});
