import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/frames/Screen';
import { Pane } from '../../components/layout';
import { usePaint } from '../../components/theme';
import { findRecord } from '../../redux/common/collections';

/** @import { ReactNode } from 'react' */

/** The tab rail, a list as wide as the narrowest phone, and a little more for the detail. */
const LEAST_WIDTH = 760;

/** Whether the window has room for {@link ListAndDetail}. */
export const useHasRoomForDetail = () => useWindowDimensions().width >= LEAST_WIDTH;

/**
 * The record that stands beside a list, and the way to choose another by its id. It is always one
 * that the list holds, so no button acts on a record that a filter or a search has dropped.
 * @template {{id: string}} T
 * @param {T[]} listed
 * @returns {[shown: T | undefined, choose: (id: string) => void]} None on a phone.
 */
export function useDetail(listed) {
  const [id, choose] = useState(/** @type {string | null} */ (null));
  const shown = useHasRoomForDetail() ? (findRecord(listed, id) ?? listed.at(0)) : undefined;
  // Kept, so that the detail does not turn to another record when an edit moves this one.
  if (shown && shown.id !== id) choose(shown.id);
  return [shown, choose];
}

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
      <Pane>{detail || <Screen>{null}</Screen>}</Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', minWidth: 320, maxWidth: 460 },
  rule: { width: 1 },
});
