import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { useGutter } from './Screen';
import { space, useIsWide } from './theme';

/** @import { ReactElement, ReactNode } from 'react' */

/** FlashList lays out every item that it is given, so a long list is handed over as it scrolls. */
const PAGE = 100;
const HALF_GAP = space.xs;
/** Holding the first row in place would hide a record that is added above it. */
const NO_ANCHORING = { disabled: true };
const keyOf = (/** @type {{id: string}} */ { id }) => id;

/**
 * A screen-high list of cards, in two columns on a tablet.
 * @template {{id: string}} T
 * @param {object} props
 * @param {T[]} props.items
 * @param {(item: T) => ReactElement} props.render Keep it stable, or every row renders again.
 * @param {ReactNode} [props.header]
 * @param {ReactNode} [props.footer]
 * @param {ReactNode} [props.action] Floats over the bottom corner.
 */
export function List({ items, render, header, footer, action }) {
  const columns = useIsWide() ? 2 : 1;
  const gutter = useGutter();
  const [shown, setShown] = useState(PAGE);
  const [actionHeight, setActionHeight] = useState(0);
  const renderItem = useCallback(
    (/** @type {{item: T}} */ { item }) => <View style={styles.cell}>{render(item)}</View>,
    [render],
  );

  return (
    <View style={styles.list}>
      <FlashList
        data={items.length > shown ? items.slice(0, shown) : items}
        onEndReached={() => items.length > shown && setShown(shown * 2)}
        onEndReachedThreshold={4}
        keyExtractor={keyOf}
        renderItem={renderItem}
        numColumns={columns}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{
          paddingHorizontal: gutter - HALF_GAP,
          paddingBottom: space.xl + (action ? actionHeight : 0),
        }}
        ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
        ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      />
      {action && (
        <View
          onLayout={({ nativeEvent }) => setActionHeight(nativeEvent.layout.height)}
          style={[styles.action, { paddingHorizontal: gutter }]}
        >
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cell: { flexGrow: 1, padding: HALF_GAP },
  header: { padding: HALF_GAP, paddingBottom: space.sm },
  footer: { padding: HALF_GAP, paddingTop: space.md },
  action: {
    position: 'absolute',
    right: 0,
    bottom: space.md,
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
});
